import type { Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwedTag, TimeToAnswer } from '@/components/console/OrderItem';
import { OrderActions } from '@/components/order/orders/OrderActions';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { Card, Column, IconText, Row, Text, Touchable } from '@/components/ui';
import { formatDay, formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeQuantity } from '@/lib/order/order-words';

function documentsOf({
  documentProblems,
  documentTasks,
  requiredDocs,
  laterDocs,
}: Order): 'documentsLacking' | 'documentsToFollow' | 'documentsReady' | 'noDocuments' {
  if (documentProblems.length > 0) return 'documentsLacking';
  if (documentTasks.length > 0) return 'documentsToFollow';
  return requiredDocs.length + laterDocs.length > 0 ? 'documentsReady' : 'noDocuments';
}

/** A paid order with all that it takes to answer it on the spot. */
export function WaitingOrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'orders' });
  const lacking = order.documentProblems.length > 0;
  const days = order.daily ? formatDayRange(order.startDate, order.endDate) : formatDay(order.startDate);
  return (
    <Card variant="outlined" gap="md">
      <Touchable onPress={() => router.push(`/partner/orders?id=${order.id}`)}>
        <Row gap="md">
          <OrderPicture order={order} />
          <Column grow gap="xxs">
            <Text variant="label">{`${order.title}, ${days}`}</Text>
            <Text variant="caption" tone="muted">
              {dotted(order.pilgrimName, describeQuantity(order))}
            </Text>
            <Text variant="price">{formatRupiah(order.totalIdr)}</Text>
          </Column>
        </Row>
      </Touchable>
      <OwedTag order={order} />
      <Row wrap justify="between">
        <IconText icon={lacking ? 'alert-circle' : 'document-text-outline'} tone={lacking ? 'wrong' : 'muted'}>
          {t(documentsOf(order), { day: formatDay(order.docsDueDate ?? order.startDate) })}
        </IconText>
        {order.answerBy ? <TimeToAnswer answerBy={order.answerBy} /> : null}
      </Row>
      <OrderActions order={order} />
    </Card>
  );
}
