import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { AccountNeeded } from '@/components/order/refunds/AccountNeeded';
import { RefundRow } from '@/components/order/refunds/RefundRow';
import { PayerReceipt } from '@/components/order/vouchers/PayerReceipts';
import { CardList, Column, EmptyState, ListRow, PagedList } from '@/components/ui';
import { useOrder } from '@/hooks/order/use-orders';
import { useReceiptsInstead, useRefunds } from '@/hooks/order/use-refunds';
import { dotted } from '@/lib/figures';
import { isWithdrawn } from '@/lib/query-client';

function RefundedOrder({ id, paymentId }: { id: string; paymentId: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { data: order, error } = useOrder(id);
  const receipt = useReceiptsInstead(id, error).find((each) => each.id === paymentId);
  if (receipt) return <PayerReceipt receipt={receipt} />;
  if (isWithdrawn(error)) return <ListRow icon="link" title={t('someoneElses')} />;
  return (
    <ListRow
      leading={order && <OrderPicture order={order} />}
      title={order?.title ?? t('order')}
      subtitle={order && dotted(order.code, order.partnerName)}
      onPress={() => router.push(`/orders/${id}`)}
    />
  );
}

function Refunds(): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'refunds' });
  const refunds = useRefunds();
  return (
    <AccountPage title={t('title')} scroll={false} query={refunds}>
      <PagedList
        query={refunds}
        empty={<EmptyState icon="arrow-undo-outline" title={t('empty.title')} body={t('empty.body')} />}
        renderItem={(refund) => (
          <Column key={refund.id} gap="sm">
            <CardList>
              {refund.orderId ? <RefundedOrder id={refund.orderId} paymentId={refund.paymentId} /> : null}
              <RefundRow refund={refund} />
            </CardList>
            <AccountNeeded refund={refund} />
          </Column>
        )}
      />
    </AccountPage>
  );
}

export default function RefundsScreen(): ReactElement {
  return (
    <RequireAccount>
      <Refunds />
    </RequireAccount>
  );
}
