import { sizes } from '@sesafar/design-tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { DeparturePane } from '@/components/console/partner/departures/DeparturePane';
import { Column, NotLoaded, Skeleton, SkeletonRows } from '@/components/ui';
import { useDeparture } from '@/hooks/console/partner/use-partner-console';
import { useApiQuery } from '@/hooks/use-api';
import { RosterPage } from './RosterPage';

/** A departure's roster. A season has none, so it shows its orders, each with its own days. */
export function DepartureScreen(): ReactElement {
  const { t } = useTranslation('roster');
  const { id } = useLocalSearchParams<{ id: string }>();
  const departure = useDeparture(id);
  const roster = useApiQuery('getRoster', { id }, { staleTime: 0, enabled: departure.data?.daily === false });
  const refresh = (): Promise<unknown> => Promise.all([departure.refetch(), roster.refetch()]);
  const skeleton = (
    <Column padding="lg" gap="lg">
      <Skeleton width="40%" height={sizes.pill} />
      <Skeleton height={sizes.textArea} radius="control" />
      <SkeletonRows />
    </Column>
  );

  function content(): ReactElement {
    if (departure.data?.daily) return <DeparturePane id={id} />;
    if (!departure.data || !roster.data)
      return <NotLoaded query={departure.data ? roster : departure} skeleton={skeleton} />;
    return <RosterPage roster={{ ...roster.data, departure: departure.data }} onRefresh={refresh} />;
  }

  return (
    <ConsolePage title={t('departure')} back="/partner/departures" query={departure} scroll={false}>
      {content()}
    </ConsolePage>
  );
}
