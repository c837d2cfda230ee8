import type { Conversation } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { StatusTag } from '@/components/order/orders/StatusTag';
import { ListRow, useLargeText } from '@/components/ui';
import { useOrder } from '@/hooks/order/use-orders';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { ContextBar } from './ContextBar';

function Strip({ id, code, title }: { id: string; code: string; title: string }): ReactElement {
  const { data, isError } = useOrder(id);
  const order = isError ? undefined : data;
  const forTeam =
    order?.relation === 'admin'
      ? [formatDateRange(order.startDate, order.endDate), formatRupiah(order.totalIdr), order.partnerName]
      : [];
  const open = (): void => router.push(`/orders/${id}`);
  // Enlarged, the whole of it would leave no room for the messages.
  if (useLargeText())
    return (
      <ContextBar>
        <ListRow title={code} onPress={open} />
      </ContextBar>
    );
  return (
    <ContextBar>
      <ListRow
        title={title}
        subtitle={dotted(code, ...forTeam)}
        icon="receipt"
        leading={
          order && (
            <OfferingPicture
              offeringId={order.offeringId}
              category={order.category}
              photo={order.photo}
              size={sizes.disc}
            />
          )
        }
        trailing={order && <StatusTag order={order} />}
        chevron={false}
        onPress={open}
      />
    </ContextBar>
  );
}

/** The order that a chat or a ticket is about, with its status as it is now. */
export function OrderStrip({
  about: { orderId, order },
}: {
  about: Pick<Conversation, 'orderId' | 'order'>;
}): ReactElement | null {
  return orderId && order ? <Strip id={orderId} {...order} /> : null;
}
