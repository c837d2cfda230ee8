import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { ScheduleButton } from '@/components/order/orders/ScheduleButton';
import { TripReadiness } from '@/components/trip/readiness/TripReadiness';
import { BelowTheFold, Column, EmptyState, Loaded } from '@/components/ui';
import { useTrips } from '@/hooks/use-trips';
import { isAhead } from '@/lib/shown-trip';

function Readiness(): ReactElement {
  const { t } = useTranslation('readiness');
  const params = useLocalSearchParams<{ trip?: string }>();
  const query = useTrips();
  const trips = query.data?.filter(isAhead) ?? [];
  const first = trips.find(({ id }) => id === params.trip) ?? trips[0];
  const browse = { label: t('none.action'), onPress: () => router.dismissTo('/services?category=package') };
  return (
    <AccountPage
      title={t('title')}
      query={query}
      width={trips.some(({ checklists }) => checklists.length > 1) ? 'wide' : 'reading'}
      actions={<ScheduleButton />}
    >
      <Loaded query={query}>
        {() =>
          first ? (
            <Column gap="xxl">
              <TripReadiness key={first.id} trip={first} />
              <BelowTheFold>
                {trips.map((trip) => trip !== first && <TripReadiness key={trip.id} trip={trip} />)}
              </BelowTheFold>
            </Column>
          ) : (
            <EmptyState icon="checkmark-done" title={t('none.title')} body={t('none.body')} action={browse} />
          )
        }
      </Loaded>
    </AccountPage>
  );
}

export default function ReadinessScreen(): ReactElement {
  return (
    <RequireBooker>
      <Readiness />
    </RequireBooker>
  );
}
