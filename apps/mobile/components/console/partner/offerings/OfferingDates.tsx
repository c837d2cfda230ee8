import type { Offering } from '@sesafar/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDatesSheet } from '@/components/console/partner/departures/AddDatesSheet';
import { DepartureCard } from '@/components/console/partner/departures/DepartureCard';
import { Button, Loaded, Notice, Section } from '@/components/ui';
import { useDepartures } from '@/hooks/console/partner/use-partner-console';
import { whenOnline } from '@/lib/when-online';

const DATES_SHOWN = 6;

export function OfferingDates({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'departures']);
  const [adding, setAdding] = useState(false);
  const inQuota = `/partner/quota?offering=${offering.id}`;
  return (
    <Section
      title={t('dates')}
      action={{ icon: 'add', label: t('departures:add.action'), onPress: whenOnline(() => setAdding(true)) }}
    >
      <Loaded query={useDepartures({ offeringId: offering.id, limit: DATES_SHOWN })}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && <Notice tone="waiting" body={t('needsDate')} />}
            {items.map((departure) => (
              <DepartureCard
                key={departure.id}
                untitled
                departure={departure}
                onPress={() => router.push(`${inQuota}&id=${departure.id}`)}
              />
            ))}
            {nextCursor ? <Button variant="link" label={t('allDates')} onPress={() => router.push(inQuota)} /> : null}
          </>
        )}
      </Loaded>
      {adding && <AddDatesSheet offerings={[offering]} onClose={() => setAdding(false)} />}
    </Section>
  );
}
