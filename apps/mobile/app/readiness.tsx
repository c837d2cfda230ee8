import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { ScheduleButton } from '@/components/order/orders/ScheduleButton';
import { ReadinessBanner } from '@/components/trip/readiness/ReadinessBanner';
import { TravellerChecklist } from '@/components/trip/readiness/TravellerChecklist';
import { EmptyState, Grid, Loaded } from '@/components/ui';
import { useReadiness } from '@/hooks/use-trips';

function Readiness(): ReactElement {
  const { t } = useTranslation('readiness');
  const query = useReadiness();
  const travellerCount = query.data?.checklists.length ?? 1;
  return (
    <AccountPage
      title={t('title')}
      query={query}
      width={travellerCount > 1 ? 'wide' : 'reading'}
      actions={<ScheduleButton />}
    >
      <Loaded query={query}>
        {(readiness) =>
          readiness ? (
            <>
              <ReadinessBanner readiness={readiness} />
              <Grid gap="xl" minItemWidth={widths.listPane} maxColumns={travellerCount}>
                {readiness.checklists.map((checklist) => (
                  <TravellerChecklist key={checklist.traveller.id} checklist={checklist} readiness={readiness} />
                ))}
              </Grid>
            </>
          ) : (
            <EmptyState
              icon="checkmark-done"
              title={t('none.title')}
              body={t('none.body')}
              action={{ label: t('none.action'), onPress: () => router.dismissTo('/services?category=package') }}
            />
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
