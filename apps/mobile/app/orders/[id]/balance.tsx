import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayBalance } from '@/components/order/balance/PayBalance';
import { OrderScreen } from '@/components/order/orders/OrderScreen';
import { paymentLink } from '@/components/order/orders/PayButton';
import type { PageProps } from '@/components/ui';

export default function BalanceScreen(): ReactElement {
  const { t } = useTranslation('balance');
  const { id } = useLocalSearchParams<{ id: string }>();
  const page: PageProps = { title: t('title'), back: `/orders/${id}`, width: 'wide' };
  return (
    <OrderScreen page={page}>
      {(order) =>
        order.status === 'awaiting_payment' ? (
          <Redirect href={paymentLink(id, false)} />
        ) : (
          <PayBalance order={order} page={page} />
        )
      }
    </OrderScreen>
  );
}
