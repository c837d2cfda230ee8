import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderScreen } from '@/components/orders/OrderScreen';
import { TrackerSkeleton } from '@/components/tracker/Tracker';
import { TrackerPage } from '@/components/tracker/TrackerPage';

export default function TrackerScreen(): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <OrderScreen page={{ title: t('order'), back: '/orders', width: 'wide' }} skeleton={<TrackerSkeleton />}>
      {(order) => <TrackerPage order={order} />}
    </OrderScreen>
  );
}
