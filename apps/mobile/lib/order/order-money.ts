import { isRefusal, type Order, type Payment, type Refund } from '@sesafar/contract';
import { orderSteps } from '@sesafar/rules';
import { ConnectionError } from '@/lib/connection-error';
import { i18n } from '@/lib/i18n';

const namedChannels = ['card', 'bank_transfer', 'qris'] as const;

/** "Bank transfer" where the gateway said how, else "Payment gateway" or "Wallet". */
export function describeMethod({ method, channel }: Pick<Payment, 'method' | 'channel'>): string {
  const named = namedChannels.find((name) => name === channel);
  return i18n.t(named ? `channels.${named}` : `methods.${method}`, { ns: 'payment' });
}

export function appliedPayment(order: Order): Payment | undefined {
  return order.payments.find((payment) => payment.applied);
}

/** The refund of the order itself, as against stray money that never paid for it. */
export function orderRefund(order: Order): Refund | undefined {
  return order.refunds.find((refund) => refund.reason === 'order_ended');
}

export type PaymentOutcome = 'paid' | 'unpaid' | 'waiting' | 'failed' | 'wrongAmount' | 'timedOut' | 'ended';

interface PaymentNews {
  /** Why the last try did not reach the gateway's page. */
  error: unknown;
  /** The order is a copy from before the payer left for that page. */
  outdated: boolean;
  waitedLong: boolean;
}

export function paymentOutcome(order: Order, { error, outdated, waitedLong }: PaymentNews): PaymentOutcome {
  if (order.status !== 'awaiting_payment') return orderSteps.includes(order.status) ? 'paid' : 'ended';
  if (isRefusal(error, 'gateway_unavailable') || (error instanceof ConnectionError && error.reason === 'timeout'))
    return 'timedOut';
  const outcomes = {
    open: waitedLong ? 'timedOut' : 'waiting',
    failed: 'failed',
    expired: 'timedOut',
    succeeded: 'wrongAmount',
  } as const;
  const attemptState = outdated ? 'open' : order.payments.at(-1)?.state;
  return attemptState ? outcomes[attemptState] : 'unpaid';
}
