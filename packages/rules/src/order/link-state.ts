import type { PaymentLinkState } from '../vocabulary';
import { stateOf, whyNot } from './permission';
import type { OrderRecord, PaymentLinkRecord } from './record';

export const isLinkUsed = ({ payments }: OrderRecord, id: string): boolean =>
  payments.some(({ linkId, applied }) => applied && linkId === id);

export function linkStateOf(order: OrderRecord, link: PaymentLinkRecord, now: Date): PaymentLinkState {
  if (isLinkUsed(order, link.id)) return 'paid';
  if (link.withdrawnAt) return 'withdrawn';
  if (link.expiresAt <= now) return 'expired';
  return whyNot('pay', stateOf(order), 'payer', now) ? 'closed' : 'open';
}

/** A link never asks for more than is left, should others have paid since it was sent. */
export function linkAmountIdr({ balanceIdr, payments }: OrderRecord, { id, amountIdr }: PaymentLinkRecord): number {
  const paid = payments.find(({ linkId, applied }) => applied && linkId === id);
  return paid?.amountIdr ?? Math.min(amountIdr, balanceIdr || amountIdr);
}
