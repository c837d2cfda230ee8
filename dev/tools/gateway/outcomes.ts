import { randomUUID } from 'node:crypto';
import type { PaymentState } from '@sesafar/rules';
import { reportOf, type Callback, type Channel, type SandboxCharge } from './charges';

export const outcomes = [
  'success',
  'failure',
  'timeout',
  'success_twice',
  'success_silent',
  'success_late',
  'wrong_amount',
  'resend',
] as const;
export type Outcome = (typeof outcomes)[number];

interface Effect {
  from: PaymentState[];
  to: PaymentState;
  /** How often its callback is sent. */
  deliveries: number;
  takes?: (askedIdr: number) => number;
}

const MISCOUNT_IDR = 1000;
const miscount = (askedIdr: number): number => askedIdr + (askedIdr > MISCOUNT_IDR ? -MISCOUNT_IDR : MISCOUNT_IDR);

const effects: Record<Exclude<Outcome, 'resend'>, Effect> = {
  success: { from: ['open'], to: 'succeeded', deliveries: 1 },
  failure: { from: ['open'], to: 'failed', deliveries: 1 },
  timeout: { from: ['open'], to: 'open', deliveries: 0 },
  success_twice: { from: ['open'], to: 'succeeded', deliveries: 2 },
  success_silent: { from: ['open'], to: 'succeeded', deliveries: 0 },
  success_late: { from: ['open', 'failed', 'expired'], to: 'succeeded', deliveries: 1 },
  wrong_amount: { from: ['open'], to: 'succeeded', deliveries: 1, takes: miscount },
};

export function isPossible(charge: SandboxCharge, outcome: Outcome): boolean {
  return outcome === 'resend' ? charge.callbacks.length > 0 : effects[outcome].from.includes(charge.state);
}

/** Changes the charge and gives the callbacks to send. An outcome that is no longer possible does nothing. */
export function applyOutcome(charge: SandboxCharge, outcome: Outcome, channel: Channel): Callback[] {
  if (outcome === 'resend') return charge.callbacks;
  if (!isPossible(charge, outcome)) return [];

  const { to, deliveries, takes } = effects[outcome];
  charge.state = to;
  charge.channel = channel;
  if (takes) charge.amountIdr = takes(charge.amountIdr);
  const callback = { id: `msg_${randomUUID()}`, report: reportOf(charge) };
  if (deliveries > 0) charge.callbacks.push(callback);
  return Array.from({ length: deliveries }, () => callback);
}

/** A key that was seen before gets its first answer again. */
export function applyRefund(charge: SandboxCharge, key: string, amountIdr: number): 'sent' | 'refused' | 'pending' {
  if (charge.stuck) return 'pending';
  const earlier = charge.refunds.find((refund) => refund.key === key);
  if (earlier) return earlier.state;

  const sentIdr = charge.refunds.reduce((sum, refund) => sum + (refund.state === 'sent' ? refund.amountIdr : 0), 0);
  const refundable = charge.state === 'succeeded' && charge.channel !== 'bank_transfer';
  const state = refundable && sentIdr + amountIdr <= charge.amountIdr ? 'sent' : 'refused';
  charge.refunds.push({ key, amountIdr, state });
  return state;
}
