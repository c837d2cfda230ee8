import type { Order } from '@sesafar/contract';
import { formatRupiah, isActive, orderSteps } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { CardList, FactRow, ListRow, Text } from '@/components/ui';
import { useOrderTerms } from '@/hooks/order/use-orders';
import { formatDateRange, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeChoice, describePriceLine, describeQuantity } from '@/lib/order/order-words';
import { actorName } from '@/lib/order/timeline-steps';

/** What was bought, for whom and on what terms, as it stood at checkout. */
export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'details' });
  const { t: booked } = useTranslation('tracker', { keyPrefix: 'booked' });
  // Fetched now, so that they open at once, and offline.
  useOrderTerms(order.id);
  const shared = order.detailsShared;
  const passages = [
    [t('notes'), order.notes],
    [t('policy'), order.policyNote],
    [t('shared'), shared && t('agreed', { actor: actorName(order, shared), when: formatMoment(shared.at) })],
  ] as const;

  const stands = orderSteps.includes(order.status);
  return (
    <CardList>
      <ListRow
        leading={<OrderPicture order={order} />}
        title={order.title}
        subtitle={dotted(describeQuantity(order), describeChoice(order))}
      />
      <ListRow
        icon="document-text"
        title={booked('title')}
        subtitle={booked('hint')}
        onPress={() => router.push(`/orders/${order.id}/booked`)}
      />
      {isActive(order.status) && order.relation !== 'partner' && order.relation !== 'admin' && (
        <ListRow icon="calendar" title={t('trip')} onPress={() => router.push(`/schedule?trip=${order.id}`)} />
      )}
      <FactRow label={t('dates')} value={formatDateRange(order.startDate, order.endDate)} />
      <FactRow label={describePriceLine(order)} value={formatRupiah(order.totalIdr)} />
      {stands && order.feesIdr > 0 && <FactRow label={t('fees')} value={formatRupiah(order.feesIdr)} />}
      {stands && order.creditsIdr > 0 && <FactRow label={t('credits')} value={formatRupiah(-order.creditsIdr)} />}
      {!stands && order.refundedIdr > 0 && <FactRow label={t('refunded')} value={formatRupiah(order.refundedIdr)} />}
      {order.paidIdr > 0 && order.paidIdr !== order.totalIdr && (
        <FactRow label={t(stands ? 'paid' : 'fees')} value={formatRupiah(order.paidIdr)} />
      )}
      {passages
        .filter(([, words]) => words)
        .map(([title, words]) => (
          <ListRow
            key={title}
            title={title}
            subtitle={
              <Text variant="small" tone="muted">
                {words}
              </Text>
            }
          />
        ))}
    </CardList>
  );
}
