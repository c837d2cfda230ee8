import { isRefusal, type Order, type Payment } from '@sesafar/contract';
import { orderSteps } from '@sesafar/rules';
import { ConnectionError } from '@/lib/connection-error';

export type PaymentOutcome =
  'paid' | 'unpaid' | 'waiting' | 'stillWaiting' | 'failed' | 'wrongAmount' | 'timedOut' | 'ended';

interface PaymentNews {
  /** Why the last try did not reach the gateway's page. */
  error?: unknown;
  /** The answer is a copy from before the payer left for that page. */
  outdated?: boolean;
  waitedLong: boolean;
}

export function attemptOutcome(
  attempt: Payment | null | undefined,
  { error, outdated, waitedLong }: PaymentNews,
): Exclude<PaymentOutcome, 'ended'> {
  if (attempt?.applied) return 'paid';
  if (isRefusal(error, 'gateway_unavailable') || (error instanceof ConnectionError && error.reason === 'timeout'))
    return 'timedOut';
  const outcomes = {
    open: waitedLong ? 'stillWaiting' : 'waiting',
    failed: 'failed',
    expired: 'timedOut',
    succeeded: 'wrongAmount',
  } as const;
  const state = outdated ? 'open' : attempt?.state;
  return state ? outcomes[state] : 'unpaid';
}

export function holdOutcome({ status, payments }: Order, news: PaymentNews): PaymentOutcome {
  if (status !== 'awaiting_payment') return orderSteps.includes(status) ? 'paid' : 'ended';
  return attemptOutcome(payments.at(-1), news);
}
