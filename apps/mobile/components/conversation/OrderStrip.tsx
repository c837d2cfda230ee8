import type { Conversation } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferingPicture } from '@/components/catalog/OfferingPicture';
import { StatusTag } from '@/components/orders/StatusTag';
import { Column, ContentWidth, Divider, ListRow } from '@/components/ui';
import { useOrder } from '@/hooks/use-orders';
import { formatDateRange } from '@/lib/dates';

function Strip({ id, code, title }: { id: string; code: string; title: string }): ReactElement {
  const { data, isError } = useOrder(id);
  const order = isError ? undefined : data;
  const forTeam =
    order?.relation === 'admin'
      ? [formatDateRange(order.startDate, order.endDate), formatRupiah(order.totalIdr), order.partnerName]
      : [];
  return (
    <Column gap="none" ground="white">
      <ContentWidth paddingX="lg">
        <ListRow
          title={title}
          subtitle={[code, ...forTeam].join(' · ')}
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
          onPress={() => router.push(`/orders/${id}`)}
        />
      </ContentWidth>
      <Divider />
    </Column>
  );
}

/** The order that a chat or a ticket is about, with its status as it is now. */
export function OrderStrip({ about: { orderId, order } }: { about: Conversation }): ReactElement | null {
  return orderId && order ? <Strip id={orderId} {...order} /> : null;
}
