import type { Transfer } from '../ledger';
import { findTransition } from '../transitions';
import { addEvent, amend, move, withRecord, type Deciding } from './change';
import type { OrderRefusal } from './command';
import { newAttempt, newRefund, sentRefund, succeeded, type PaymentTerms } from './payment-records';
import type { OrderRecord, PaymentRecord } from './record';

const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

/** What the order still has of one payment. */
function keptOf({ refunds }: OrderRecord, { id, applied, receivedIdr }: PaymentRecord): number {
  return applied ? receivedIdr - sum(refunds.map((each) => (each.paymentId === id ? each.amountIdr : 0))) : 0;
}

/** What was paid for the order, less its refunds. */
export function keptIdr(order: OrderRecord): number {
  return sum(order.payments.map((payment) => keptOf(order, payment)));
}

export function owesRefund({ refunds }: OrderRecord): boolean {
  return refunds.some(({ reason, state }) => reason === 'order_ended' && state !== 'sent');
}

export function paymentTermsOf(order: OrderRecord, payerId: string): PaymentTerms {
  return { orderId: order.id, payerId, amountIdr: order.totalIdr, expiresAt: order.expiresAt };
}

/** Adds a transfer of this payment's money, into the order's account or out of it. */
function addTransfer(
  { order, transfers }: Deciding,
  { id, payerId, settledOutside }: PaymentRecord,
  transfer: Pick<Transfer, 'kind' | 'causeId' | 'from' | 'to' | 'amountIdr'>,
): void {
  const { from, to } = transfer;
  transfers.push({
    orderId: order.id,
    partnerId: order.partnerId,
    settledOutside,
    ...transfer,
    ...((from === 'wallet' || to === 'wallet') && { userId: payerId, label: order.title }),
    ...(from === 'gateway' && { gatewayRef: id }),
  });
}

export function receive(change: Deciding, payment: PaymentRecord): undefined {
  const { id, method, receivedIdr } = payment;
  amend(change, { paymentMethod: method, payments: withRecord(change.order.payments, { ...payment, applied: true }) });
  addTransfer(change, payment, { kind: 'payment', causeId: id, from: method, to: 'order', amountIdr: receivedIdr });
  move(change, 'pay', { data: { paymentId: id } });
}

export function payFromWallet(change: Deciding, walletIdr: number): OrderRefusal | undefined {
  const { order, byUserId, now, newId } = change;
  if (!byUserId) return { code: 'forbidden' };
  const attempt = newAttempt(newId(), paymentTermsOf(order, byUserId), now);
  const shortIdr = attempt.amountIdr - walletIdr;
  if (shortIdr > 0) return { code: 'insufficient_balance', details: { shortIdr } };
  return receive(change, { ...succeeded(attempt, attempt.amountIdr, now), method: 'wallet' });
}

function markRefundedOnceSent(change: Deciding): void {
  if (owesRefund(change.order) || !findTransition(change.order.status, 'refund', 'system')) return;
  move(change, 'refund', { by: 'system', byUserId: null });
}

/** A wallet has it at once. The gateway is asked after the commit. */
function refundPayment(change: Deciding, payment: PaymentRecord, amountIdr: number): void {
  const { order, now, newId } = change;
  const toWallet = payment.method === 'wallet';
  const refund = newRefund(payment, { id: newId(), amountIdr, reason: 'order_ended' }, now);
  amend(change, { refunds: [...order.refunds, toWallet ? { ...refund, state: 'sent', sentAt: now } : refund] });
  const to = toWallet ? 'wallet' : 'refunds';
  addTransfer(change, payment, { kind: 'refund', causeId: refund.id, from: 'order', to, amountIdr });
  addEvent(change, toWallet ? 'send_refund' : 'owe_refund', { data: { refundId: refund.id } });
}

/** The newest payments go back first. */
export function giveBack(change: Deciding, amountIdr: number): void {
  let leftIdr = amountIdr;
  for (const payment of [...change.order.payments].reverse()) {
    const partIdr = Math.min(leftIdr, keptOf(change.order, payment));
    if (partIdr > 0) refundPayment(change, payment, partIdr);
    leftIdr -= partIdr;
  }
  if (leftIdr < amountIdr) markRefundedOnceSent(change);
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

/** What an order keeps when it ends is its partner's. */
export function passOnKept(change: Deciding): void {
  for (const payment of change.order.payments) {
    const amountIdr = keptOf(change.order, payment);
    if (amountIdr > 0)
      addTransfer(change, payment, { kind: 'share', causeId: payment.id, from: 'order', to: 'partner', amountIdr });
  }
}
