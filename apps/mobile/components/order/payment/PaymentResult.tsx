import type { Order } from '@sesafar/contract';
import { MINUTE_MS, type PaymentMethod, SECOND_MS } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldCountdown } from '@/components/order/orders/HoldCountdown';
import { AccountNeeded } from '@/components/order/refunds/AccountNeeded';
import { RefundRow } from '@/components/order/refunds/RefundRow';
import { Button, CardList, FactRow, LoadedQuery, Notice, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { usePayOrder } from '@/hooks/order/use-orders';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange } from '@/lib/dates';
import { describeError } from '@/lib/describe-error';
import { paymentOutcome } from '@/lib/order/order-money';
import { describeProgress } from '@/lib/order/order-words';
import { PayAgain } from './PayAgain';
import { ResultCard } from './ResultCard';

/** The server asks the gateway about an open attempt every half minute, so by now a lost callback has been made up for. */
const PATIENCE_MS = 45 * SECOND_MS;

/** A browser comes back from the gateway by launching the app anew, and draws its saved copy of the order first. */
const launchedAtMs = Date.now();

function useWaitedLong(paying: boolean): boolean {
  const [waitedLong, setWaitedLong] = useState(false);
  useEffect(() => {
    if (paying) return;
    const timer = setTimeout(() => setWaitedLong(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setWaitedLong(false);
    };
  }, [paying]);
  return waitedLong;
}

export function PaymentResult({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['payment', 'orders', 'checkout', 'tracker']);
  const { open } = useLocalSearchParams<{ open?: string }>();
  const { returnTo } = useServices().paymentPage;
  const nowMs = useServerNow(MINUTE_MS);
  const paying = usePayOrder();
  const pay = (paymentMethod: PaymentMethod): void => paying.mutate({ id: order.id, paymentMethod, returnTo });
  const canPay = order.allowedActions.includes('pay');

  const openGateway = useEffectEvent(() => {
    // Out of the link first, or Back from the gateway's page would open it again.
    router.setParams({ open: undefined });
    if (canPay) pay('gateway');
  });
  useEffect(() => {
    if (open) openGateway();
  }, [open]);

  const outdated = (use(LoadedQuery)?.dataUpdatedAt ?? 0) < launchedAtMs;
  const outcome = paymentOutcome(order, { error: paying.error, outdated, waitedLong: useWaitedLong(paying.isPending) });
  const settled = outcome === 'paid' || outcome === 'ended';
  return (
    <ResultCard order={order} outcome={outcome}>
      {!settled && <HoldCountdown centred order={order} />}
      <CardList variant="pale">
        <FactRow label={t('orders:order')} value={order.code} />
        <FactRow label={t('tracker:details.dates')} value={formatDateRange(order.startDate, order.endDate)} />
        {outcome === 'paid' && <FactRow label={t('checkout:travellers')} value={order.travellerIds.length} />}
        {order.refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      </CardList>
      <Text variant="small" tone="muted" align="center">
        {settled ? describeProgress(order, nowMs) : t(`advice.${outcome}`)}
      </Text>
      {order.refunds.map((refund) => (
        <AccountNeeded key={refund.id} refund={refund} />
      ))}
      {paying.error && !settled && outcome !== 'timedOut' && <Notice tone="wrong" body={describeError(paying.error)} />}
      {canPay && <PayAgain order={order} busy={paying.isPending} onPay={pay} />}
      <Button
        variant={canPay ? 'outline' : 'primary'}
        label={t('track')}
        onPress={() => router.dismissTo(`/orders/${order.id}`)}
      />
      {settled && <Button variant="outline" label={t('home')} onPress={() => router.dismissTo('/')} />}
    </ResultCard>
  );
}
