import type { Order, Payment } from '@sesafar/contract';
import { dueNowIdr, MINUTE_MS, orderSteps, type PaymentMethod } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadedQuery, NotLoaded, Notice } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { usePayOrder } from '@/hooks/order/use-orders';
import { useWaitedLong } from '@/hooks/order/use-payment-wait';
import { useServerNow } from '@/hooks/use-server-now';
import { describeError } from '@/lib/describe-error';
import { firstPayment, owesBalance } from '@/lib/order/order-money';
import { describeProgress } from '@/lib/order/order-words';
import { attemptOutcome, holdOutcome } from '@/lib/order/payment-outcome';
import { OrderResult } from './OrderResult';
import { PayAgain } from './PayAgain';
import { ResultSkeleton } from './ResultCard';

/** A browser comes back from the gateway by launching the app anew, and draws its saved copy of the order first. */
const launchedAtMs = Date.now();

function HoldResult({ order, outdated }: { order: Order; outdated: boolean }): ReactElement {
  const { t } = useTranslation('payment');
  const { open } = useLocalSearchParams<{ open?: string }>();
  const { returnTo } = useServices().paymentPage;
  const nowMs = useServerNow(MINUTE_MS);
  const { mutate, error, isPending } = usePayOrder();
  const held = order.status === 'awaiting_payment';
  const amountIdr = held ? dueNowIdr(order) : (firstPayment(order)?.amountIdr ?? (order.paidIdr || order.totalIdr));
  // Without its amount, a tap just after someone else paid the deposit would pay the whole balance.
  const pay = (paymentMethod: PaymentMethod): void => mutate({ id: order.id, paymentMethod, returnTo, amountIdr });
  const canPay = held && order.allowedActions.includes('pay');

  const openGateway = useEffectEvent(() => {
    // Out of the link first, or Back from the gateway's page would open it again.
    router.setParams({ open: undefined });
    if (canPay) pay('gateway');
  });
  useEffect(() => {
    if (open) openGateway();
  }, [open]);

  const outcome = holdOutcome(order, { error, outdated, waitedLong: useWaitedLong(isPending) });
  return (
    <OrderResult
      {...{ order, outcome, amountIdr }}
      heading={owesBalance(order) ? t('depositReceived') : undefined}
      advice={outcome === 'paid' || outcome === 'ended' ? describeProgress(order, nowMs) : t(`advice.${outcome}`)}
      retry={
        canPay && (
          <>
            {error && outcome !== 'timedOut' && <Notice tone="wrong" body={describeError(error)} />}
            <PayAgain
              amountIdr={amountIdr}
              tried={order.payments.length > 0}
              returnPath={`/orders/${order.id}/payment`}
              busy={isPending}
              onPay={pay}
            />
          </>
        )
      }
    />
  );
}

function PartResult({ order, part }: { order: Order; part: Payment }): ReactElement {
  const { t } = useTranslation('payment');
  const nowMs = useServerNow(MINUTE_MS);
  const own = attemptOutcome(part, { waitedLong: useWaitedLong() });
  const outcome = orderSteps.includes(order.status) ? own : 'ended';
  const { amountIdr } = part;
  const told = outcome === 'paid' || outcome === 'ended' || outcome === 'unpaid';
  return (
    <OrderResult
      {...{ order, part, outcome, amountIdr }}
      heading={outcome === 'paid' && !owesBalance(order) ? t('paidInFull') : undefined}
      advice={told ? describeProgress(order, nowMs) : t(`partAdvice.${outcome}`)}
      retry={
        !told &&
        order.allowedActions.includes('pay') && (
          <Button
            label={t('retry')}
            onPress={() => router.replace(`/orders/${order.id}/balance?amount=${amountIdr}`)}
          />
        )
      }
    />
  );
}

/** Of the part that the link names as `payment`, or else of the hold. A top-up on the way to either leaves its own id there. */
export function PaymentResult({ order }: { order: Order }): ReactElement {
  const { payment: paymentId } = useLocalSearchParams<{ payment?: string }>();
  const query = use(LoadedQuery);
  const outdated = (query?.dataUpdatedAt ?? 0) < launchedAtMs;
  const mayBePart = paymentId !== undefined && order.status !== 'awaiting_payment';
  const part = order.payments.find(({ id }) => mayBePart && id === paymentId);
  if (part) return <PartResult order={order} part={part} />;
  if (query && mayBePart && outdated) return <NotLoaded query={query} skeleton={<ResultSkeleton />} />;
  return <HoldResult order={order} outdated={outdated} />;
}
