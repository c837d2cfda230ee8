import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { TrackerSkeleton } from '@/components/tracker/Tracker';
import { TrackerPage } from '@/components/tracker/TrackerPage';
import { Loaded } from '@/components/ui';
import { useOrder } from '@/hooks/use-orders';

function TrackedOrder(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded
      query={useOrder(id)}
      page={{ title: t('order'), back: '/orders', width: 'wide' }}
      skeleton={<TrackerSkeleton />}
    >
      {(order) => <TrackerPage order={order} />}
    </Loaded>
  );
}

export default function OrderScreen(): ReactElement {
  return (
    <RequireAccount>
      <TrackedOrder />
    </RequireAccount>
  );
}
