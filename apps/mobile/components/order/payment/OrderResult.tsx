import type { Order, Payment } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceProgress } from '@/components/order/balance/BalanceProgress';
import { BookAgainButton, holdExpired } from '@/components/order/orders/BookAgainButton';
import { HoldCountdown } from '@/components/order/orders/HoldCountdown';
import { AccountNeeded } from '@/components/order/refunds/AccountNeeded';
import { RefundRow } from '@/components/order/refunds/RefundRow';
import { Button, CardList, Column, FactRow, Text } from '@/components/ui';
import { formatDateRange } from '@/lib/dates';
import { owesBalance } from '@/lib/order/order-money';
import type { PaymentOutcome } from '@/lib/order/payment-outcome';
import { ResultCard } from './ResultCard';

interface OrderResultProps {
  order: Order;
  /** Where it is about a part of the balance. */
  part?: Payment;
  outcome: PaymentOutcome;
  heading: string | undefined;
  amountIdr: number;
  advice: string;
  /** The way to try again. */
  retry: ReactNode;
}

/** How a buyer's payment went, and where that leaves the order. */
export function OrderResult({ order, part, advice, retry, ...card }: OrderResultProps): ReactElement {
  const { t } = useTranslation(['payment', 'orders', 'checkout', 'tracker']);
  const refunds = order.refunds.filter(({ paymentId }) => !part || paymentId === part.id);
  const settled = card.outcome === 'paid' || card.outcome === 'ended';
  const again = holdExpired(order) ? <BookAgainButton order={order} /> : retry;
  return (
    <ResultCard {...card} subject={order.title} category={order.category}>
      {order.status === 'awaiting_payment' && <HoldCountdown centred order={order} />}
      <CardList variant="pale">
        <FactRow label={t('orders:order')} value={order.code} />
        {!part && (
          <FactRow label={t('tracker:details.dates')} value={formatDateRange(order.startDate, order.endDate)} />
        )}
        {owesBalance(order) ? (
          <Column paddingY="md">
            <BalanceProgress order={order} />
          </Column>
        ) : (
          card.outcome === 'paid' && <FactRow label={t('checkout:travellers')} value={order.travellerIds.length} />
        )}
        {refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      </CardList>
      <Text variant="small" tone="muted" align="center">
        {advice}
      </Text>
      {refunds.map((refund) => (
        <AccountNeeded key={refund.id} refund={refund} />
      ))}
      {again}
      <Button
        variant={again ? 'outline' : 'primary'}
        label={t('track')}
        onPress={() => router.dismissTo(`/orders/${order.id}`)}
      />
      {settled && <Button variant="outline" label={t('home')} onPress={() => router.dismissTo('/')} />}
    </ResultCard>
  );
}
