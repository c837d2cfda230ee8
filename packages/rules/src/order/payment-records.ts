import type { Transfer } from '../ledger';
import type { RefundReason } from '../vocabulary';
import { isLinkUsed } from './link-state';
import type { OrderRecord, PaymentRecord, RefundRecord } from './record';

export type PaymentTerms = Pick<PaymentRecord, 'orderId' | 'payerId' | 'amountIdr' | 'expiresAt'> & { linkId?: string };

export function newAttempt(id: string, terms: PaymentTerms, now: Date): PaymentRecord {
  return {
    id,
    ...terms,
    linkId: terms.linkId ?? null,
    method: 'gateway',
    channel: null,
    state: 'open',
    receivedIdr: 0,
    applied: false,
    settledOutside: false,
    createdAt: now,
    checkAt: null,
    settledAt: null,
  };
}

export function succeeded(attempt: PaymentRecord, receivedIdr: number, now: Date): PaymentRecord {
  return { ...attempt, state: 'succeeded', receivedIdr, checkAt: null, settledAt: now };
}

/** Why money that the gateway took for an attempt pays for nothing, and must go back. */
export function whyStray(attempt: PaymentRecord, receivedIdr: number, order?: OrderRecord): RefundReason | undefined {
  if (receivedIdr !== attempt.amountIdr) return 'wrong_amount';
  if (!order) return attempt.state === 'open' ? undefined : 'late';
  const link = order.links.find(({ id }) => id === attempt.linkId);
  if (link?.withdrawnAt) return 'late';
  if (link && isLinkUsed(order, link.id)) return 'duplicate';
  if (order.balanceIdr > 0) return undefined;
  return order.paidAt ? 'duplicate' : 'late';
}

/** It goes to whoever paid, the way that they paid. */
export function newRefund(
  { id: paymentId, orderId, payerId, method }: PaymentRecord,
  owed: Pick<RefundRecord, 'id' | 'amountIdr' | 'reason'>,
  now: Date,
): RefundRecord {
  const unsent = { state: 'pending', bankAccount: null, transferRef: null, sentAt: null } as const;
  return { ...owed, ...unsent, paymentId, orderId, payerId, method, createdAt: now, retryAt: now };
}

/** A gateway payment's refund once it has left: through the gateway or, with a `transferRef`, from the bank. */
export function sentRefund(
  refund: RefundRecord,
  now: Date,
  transferRef?: string,
): { refund: RefundRecord; transfer: Transfer } {
  const { id: causeId, amountIdr, paymentId } = refund;
  const way: Pick<Transfer, 'to' | 'label' | 'gatewayRef'> = transferRef
    ? { to: 'bank', label: transferRef }
    : { to: 'gateway', gatewayRef: paymentId };
  return {
    refund: { ...refund, state: 'sent', sentAt: now, transferRef: transferRef ?? null },
    transfer: { kind: 'refund_sent', causeId, from: 'refunds', amountIdr, ...way },
  };
}
