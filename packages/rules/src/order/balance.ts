import { MIN_PART_IDR } from '../limits';
import { isActive } from '../transitions';
import { strayReasons, type OrderStatus, type RefundReason } from '../vocabulary';
import type { OrderRecord, PaymentRecord } from './record';

const BASIS_POINTS = 10_000;

const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

export const isStrayRefund = ({ reason }: { reason: RefundReason }): boolean =>
  strayReasons.some((stray) => stray === reason);

/** What the order still has of one payment. */
export function keptOf({ refunds }: OrderRecord, { id, applied, receivedIdr }: PaymentRecord): number {
  return applied ? receivedIdr - sum(refunds.map((each) => (each.paymentId === id ? each.amountIdr : 0))) : 0;
}

/** What the order has given back, sent yet or not. */
export function refundedIdr({ refunds }: OrderRecord): number {
  return sum(refunds.map((refund) => (isStrayRefund(refund) ? 0 : refund.amountIdr)));
}

/** What was paid for the order, less its refunds. */
export function keptIdr(order: OrderRecord): number {
  return sum(order.payments.map(({ applied, receivedIdr }) => (applied ? receivedIdr : 0))) - refundedIdr(order);
}

export function owesRefund({ refunds }: OrderRecord): boolean {
  return refunds.some((refund) => !isStrayRefund(refund) && refund.state !== 'sent');
}

export function balanceOf(order: OrderRecord): number {
  const { status, totalIdr, feesIdr, creditsIdr } = order;
  return isActive(status) ? Math.max(0, totalIdr + feesIdr - creditsIdr - keptIdr(order)) : 0;
}

export function commissionOf(order: OrderRecord): number {
  return Math.floor((keptIdr(order) * order.commissionBp) / BASIS_POINTS);
}

interface Owing {
  status: OrderStatus;
  quantity: number;
  depositIdr: number | null;
  balanceIdr: number;
}

/** What a payment that names no amount is for: a hold's deposit, or else all that is left. */
export function dueNowIdr({ status, quantity, depositIdr, balanceIdr }: Owing): number {
  return status === 'awaiting_payment' && depositIdr ? depositIdr * quantity : balanceIdr;
}

export type AmountProblem = 'not_whole' | 'too_much' | 'too_little';

/** Why the order cannot take a payment, or a link, of this amount. */
export function amountProblem(order: Owing, amountIdr: number): AmountProblem | undefined {
  if (amountIdr === order.balanceIdr || amountIdr === dueNowIdr(order)) return undefined;
  if (order.status === 'awaiting_payment') return 'not_whole';
  if (amountIdr > order.balanceIdr) return 'too_much';
  return amountIdr < MIN_PART_IDR ? 'too_little' : undefined;
}
