import type { Offering } from '@sesafar/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@sesafar/rules';
import { AddDatesSheet } from '@/components/console/partner/departures/AddDatesSheet';
import { DepartureCard } from '@/components/console/partner/departures/DepartureCard';
import { Button, Loaded, Notice, Section } from '@/components/ui';
import { useDepartures } from '@/hooks/console/partner/use-partner-console';
import { useServerNow } from '@/hooks/use-server-now';
import { openSlotsOf } from '@/lib/console/partner/offering-preview';
import { whenOnline } from '@/lib/when-online';

const DATES_SHOWN = 6;

export function OfferingDates({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'departures']);
  const [adding, setAdding] = useState(false);
  const undated = openSlotsOf(offering, useServerNow(MINUTE_MS)).length === 0;
  const inQuota = `/partner/quota?offering=${offering.id}`;
  return (
    <Section
      title={t('dates')}
      action={{ icon: 'add', label: t('departures:add.action'), onPress: whenOnline(() => setAdding(true)) }}
    >
      <Loaded query={useDepartures({ offeringId: offering.id, limit: DATES_SHOWN })}>
        {({ items, nextCursor }) => (
          <>
            {undated && <Notice tone="waiting" body={t('needsDate')} />}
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
