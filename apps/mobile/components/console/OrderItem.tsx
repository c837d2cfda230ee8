import type { Order } from '@sesafar/contract';
import { formatRupiah, HOUR_MS, isActive, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/order/orders/StatusTag';
import { Row, Tag, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDay, formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { isOverdue, owesBalance } from '@/lib/order/order-money';
import { describeQuantity } from '@/lib/order/order-words';
import { type Choosable, ItemCard } from './ItemCard';

const URGENT_HOURS = 6;

/** How long the partner has left to accept or reject a paid order. */
export function TimeToAnswer({ answerBy }: { answerBy: string }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'orders' });
  const leftMs = Math.max(0, Date.parse(answerBy) - useServerNow(MINUTE_MS));
  const hours = Math.floor(leftMs / HOUR_MS);
  const label = hours > 0 ? t('hoursLeft', { hours }) : t('minutesLeft', { minutes: Math.floor(leftMs / MINUTE_MS) });
  return <Tag icon="time-outline" label={label} tone={hours < URGENT_HOURS ? 'wrong' : 'waiting'} />;
}

export function OwedTag({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders', { keyPrefix: 'next' });
  const overdue = isOverdue(order.balanceDueDate, useServerNow(MINUTE_MS));
  if (!owesBalance(order)) return null;
  const owed = { amount: formatRupiah(order.balanceIdr), day: formatDay(order.balanceDueDate ?? order.startDate) };
  return <Tag tone={overdue ? 'wrong' : 'waiting'} label={t(overdue ? 'overdue' : 'balance', owed)} />;
}

export function OrderItem({ order, ...choice }: { order: Order } & Choosable): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'orders' });
  return (
    <ItemCard
      {...choice}
      title={dotted(order.pilgrimName, order.code)}
      caption={dotted(order.title, formatDayRange(order.startDate, order.endDate), describeQuantity(order))}
    >
      <Row wrap justify="between" paddingY="xxs">
        <Row wrap shrink gap="xs">
          <StatusTag order={order} />
          {order.status === 'paid' && order.answerBy ? <TimeToAnswer answerBy={order.answerBy} /> : null}
        </Row>
        <Text variant="label">{formatRupiah(order.totalIdr)}</Text>
      </Row>
      <OwedTag order={order} />
      {order.cancelRequest?.state === 'open' && <Tag tone="waiting" label={t('askedToCancel')} />}
      {isActive(order.status) && order.documentProblems.length > 0 && (
        <Tag tone="wrong" label={t('documentsLacking')} />
      )}
    </ItemCard>
  );
}
