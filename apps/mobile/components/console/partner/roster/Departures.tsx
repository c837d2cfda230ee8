import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import { DepartureCard } from '@/components/console/partner/departures/DepartureCard';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ChoiceChips, EmptyState, PagedList } from '@/components/ui';
import { useDepartures } from '@/hooks/console/partner/use-partner-console';

export function Departures(): ReactElement {
  const { t } = useTranslation(['partner', 'departures', 'roster']);
  const [when, setWhen] = useLinkedChoice('when', ['booked', 'past']);
  const query = useDepartures({ past: when === 'past', booked: when === 'booked' });
  const emptyWords = ({ coming: 'departures:empty', booked: 'roster:empty', past: 'departures:emptyPast' } as const)[
    when ?? 'coming'
  ];
  const addDates = {
    icon: 'add',
    label: t('departures:add.action'),
    onPress: () => router.push('/partner/quota'),
  } as const;
  const header = (
    <>
      <ConsoleHeading title={t('sections.departures')} />
      <ChoiceChips
        label={t('departures:when')}
        options={[
          { value: undefined, label: t('departures:current') },
          { value: 'booked' as const, label: t('roster:withPilgrims') },
          { value: 'past' as const, label: t('departures:past') },
        ]}
        value={when}
        onChange={setWhen}
      />
    </>
  );
  return (
    <ConsolePage title={t('sections.departures')} query={query} scroll={false}>
      <PagedList
        query={query}
        header={header}
        minItemWidth={2 * widths.tile}
        empty={
          <EmptyState
            icon="airplane"
            {...t(emptyWords, { returnObjects: true })}
            action={when ? undefined : addDates}
          />
        }
        renderItem={(departure) => (
          <DepartureCard departure={departure} onPress={() => router.push(`/partner/departures/${departure.id}`)} />
        )}
      />
    </ConsolePage>
  );
}
