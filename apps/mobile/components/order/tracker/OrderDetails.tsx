import type { Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { Button, CardList, FactRow, ListRow, Text } from '@/components/ui';
import { formatDateRange } from '@/lib/dates';
import { describePriceLine } from '@/lib/order/order-words';

/** What was bought, for whom and on what terms, as it stood at checkout. */
export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'details' });
  const passages = [
    [t('notes'), order.notes],
    [t('policy'), order.policyNote],
  ] as const;
  return (
    <CardList>
      <ListRow
        leading={<OrderPicture order={order} />}
        title={order.title}
        subtitle={order.travellers.map(({ name }) => name).join(', ')}
        onPress={() => router.push(`/offerings/${order.offeringId}`)}
      />
      <FactRow label={t('dates')} value={formatDateRange(order.startDate, order.endDate)} />
      <FactRow
        label={t('partner')}
        value={
          <Button
            variant="link"
            label={order.partnerName}
            onPress={() => router.push(`/partners/${order.partnerId}`)}
          />
        }
      />
      <FactRow label={describePriceLine(order)} value={formatRupiah(order.totalIdr)} />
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
