import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { AccountPage } from '@/components/dashboard/AccountPage';
import { OrderPicture } from '@/components/orders/OrderPicture';
import { AccountNeeded } from '@/components/refunds/AccountNeeded';
import { RefundRow } from '@/components/refunds/RefundRow';
import { CardList, Column, EmptyState, ListRow, PagedList } from '@/components/ui';
import { PayerReceipt } from '@/components/vouchers/PayerReceipts';
import { useOrder } from '@/hooks/use-orders';
import { useReceiptInstead, useRefunds } from '@/hooks/use-refunds';
import { dotted } from '@/lib/figures';

function RefundedOrder({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { data: order, error } = useOrder(id);
  const receipt = useReceiptInstead(id, error);
  if (receipt) return <PayerReceipt receipt={receipt} />;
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
              {refund.orderId ? <RefundedOrder id={refund.orderId} /> : null}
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
