import { findTransition, isActive, orderSteps } from '../transitions';
import type { RefundReason } from '../vocabulary';
import { commissionOf, keptIdr, keptOf, owesRefund } from './balance';
import { addEvent, amend, move, withRecord, type Deciding } from './change';
import { invalidInput, type OrderRefusal } from './command';
import { newRefund, sentRefund } from './payment-records';
import type { PaymentRecord, RefundRecord } from './record';
import { addTransfer } from './transfers';

export function markRefundedOnceSent(change: Deciding): void {
  const { order } = change;
  if (!findTransition(order.status, 'refund', 'system') || owesRefund(order)) return;
  if (order.refunds.some(({ reason }) => reason === 'order_ended'))
    move(change, 'refund', { by: 'system', byUserId: null });
}

/** A wallet has it at once. The gateway is asked after the commit. */
export function refundPayment(
  change: Deciding,
  payment: PaymentRecord,
  owed: Pick<RefundRecord, 'id' | 'amountIdr' | 'reason'>,
): void {
  const { order, now } = change;
  const toWallet = payment.method === 'wallet';
  const refund = newRefund(payment, owed, now);
  amend(change, { refunds: [...order.refunds, toWallet ? { ...refund, state: 'sent', sentAt: now } : refund] });
  const to = toWallet ? 'wallet' : 'refunds';
  addTransfer(change, { kind: 'refund', causeId: owed.id, from: 'order', to, amountIdr: owed.amountIdr }, payment);
  addEvent(change, toWallet ? 'send_refund' : 'owe_refund', { data: { refundId: owed.id } });
}

/** How much of an amount each payment gives back, the newest first. */
function partsOf({ order }: Deciding, amountIdr: number): [payment: PaymentRecord, amountIdr: number][] {
  const newestFirst = [...order.payments].reverse().sort((a, b) => Number(b.settledAt) - Number(a.settledAt));
  let leftIdr = amountIdr;
  return newestFirst.flatMap((payment): [PaymentRecord, number][] => {
    const partIdr = Math.min(leftIdr, keptOf(order, payment));
    leftIdr -= partIdr;
    return partIdr > 0 ? [[payment, partIdr]] : [];
  });
}

export function giveBack(change: Deciding, totalIdr: number, reason: RefundReason): void {
  for (const [payment, amountIdr] of partsOf(change, totalIdr))
    refundPayment(change, payment, { id: change.newId(), amountIdr, reason });
}

/** An ended order has passed its money on, so the partner and the operator each return their part. */
function takeBackAndRefund(change: Deciding, totalIdr: number): void {
  const reason = orderSteps.includes(change.order.status) ? 'credit' : 'order_ended';
  for (const [payment, amountIdr] of partsOf(change, totalIdr)) {
    const [causeId, commissionIdr] = [change.newId(), commissionOf(change.order)];
    addTransfer(change, { kind: 'share_back', causeId, from: 'partner', to: 'order', amountIdr }, payment);
    refundPayment(change, payment, { id: causeId, amountIdr, reason });
    const undoneIdr = commissionIdr - commissionOf(change.order);
    addTransfer(change, { kind: 'commission_back', causeId, from: 'commission', to: 'partner', amountIdr: undoneIdr });
  }
  markRefundedOnceSent(change);
}

/** An admin's refund of a part. It makes no debt. */
export function credit(change: Deciding, amountIdr: number, note: string): OrderRefusal | undefined {
  const { order, by } = change;
  if (by !== 'admin') return { code: 'forbidden' };
  if (amountIdr > keptIdr(order)) return invalidInput('amountIdr', 'Cannot be more than the order keeps');
  amend(change, { creditsIdr: order.creditsIdr + amountIdr });
  addEvent(change, 'credit', { note, data: { amountIdr } });
  if (isActive(order.status)) giveBack(change, amountIdr, 'credit');
  else takeBackAndRefund(change, amountIdr);
  return undefined;
}

export function sendRefund(change: Deciding, refundId: string, transferRef?: string): OrderRefusal | undefined {
  const owed = change.order.refunds.find(({ id }) => id === refundId);
  if (!owed) return { code: 'not_found' };
  if (owed.state === 'sent') return { code: 'already_decided' };
  const { refund, transfer } = sentRefund(owed, change.now, transferRef);
  amend(change, { refunds: withRecord(change.order.refunds, refund) });
  change.transfers.push(transfer);
  addEvent(change, 'send_refund', { data: { refundId } });
  markRefundedOnceSent(change);
  return undefined;
}
