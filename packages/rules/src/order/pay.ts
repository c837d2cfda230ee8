import { later } from '../calendar';
import { HOLD_MINUTES, MAX_ORDER_PAYMENTS, MIN_PART_IDR, MINUTE_MS } from '../limits';
import { formatRupiah } from '../rupiah';
import { amountProblem, balanceOf, dueNowIdr, type AmountProblem } from './balance';
import { addEvent, amend, move, withRecord, type Deciding } from './change';
import { invalidInput, type OrderRefusal, type PaymentWish } from './command';
import { linkAmountIdr, linkStateOf } from './link-state';
import { newAttempt, succeeded, type PaymentTerms } from './payment-records';
import type { OrderRecord, PaymentRecord } from './record';
import { refundPayment } from './refund';
import { addTransfer } from './transfers';

const amountAdvice: Record<AmountProblem, string> = {
  not_whole: 'A hold takes only the whole deposit or the whole total',
  too_much: 'Cannot be more than is left to pay',
  too_little: `Pay at least ${formatRupiah(MIN_PART_IDR)}, or all that is left`,
};

export function whyNotAmount(order: OrderRecord, amountIdr: number): OrderRefusal | undefined {
  const problem = amountProblem(order, amountIdr);
  return problem && invalidInput('amountIdr', amountAdvice[problem]);
}

/** What a payment of this order would be for and how long it may take, or why there can be none. */
export function paymentTermsOf(
  order: OrderRecord,
  payerId: string,
  { linkId, ...wish }: PaymentWish,
  now: Date,
): PaymentTerms | OrderRefusal {
  const link = order.links.find(({ id }) => id === linkId);
  const state = link && linkStateOf(order, link, now);
  if (state && state !== 'open') return { code: 'link_ended', details: { state } };
  const amountIdr = link ? linkAmountIdr(order, link) : (wish.amountIdr ?? dueNowIdr(order));
  const refusal = link ? undefined : whyNotAmount(order, amountIdr);
  if (refusal) return refusal;
  if (order.payments.length >= MAX_ORDER_PAYMENTS && amountIdr < order.balanceIdr)
    return { code: 'limit_reached', details: { limit: MAX_ORDER_PAYMENTS } };
  const expiresAt = order.paidAt ? later(now, HOLD_MINUTES * MINUTE_MS) : order.expiresAt;
  return { orderId: order.id, payerId, linkId, amountIdr, expiresAt };
}

/** Whatever it brings beyond the balance is owed back at once. */
export function receive(change: Deciding, received: PaymentRecord): undefined {
  const payment = { ...received, applied: true };
  const { id, method, receivedIdr } = payment;
  const amountIdr = Math.min(receivedIdr, balanceOf(change.order));
  amend(change, { payments: withRecord(change.order.payments, payment) });
  addTransfer(change, { kind: 'payment', causeId: id, from: method, to: 'order', amountIdr: receivedIdr }, payment);
  const data = { paymentId: id, amountIdr };
  if (change.order.paidAt) addEvent(change, 'pay_part', { data });
  else {
    amend(change, { paymentMethod: method });
    move(change, 'pay', { data });
  }
  if (receivedIdr > amountIdr)
    refundPayment(change, payment, { id: change.newId(), amountIdr: receivedIdr - amountIdr, reason: 'excess' });
}

export function payFromWallet(change: Deciding, walletIdr: number, wish: PaymentWish = {}): OrderRefusal | undefined {
  const { order, byUserId, now, newId } = change;
  if (!byUserId) return { code: 'forbidden' };
  const terms = paymentTermsOf(order, byUserId, wish, now);
  if ('code' in terms) return terms;
  const shortIdr = terms.amountIdr - walletIdr;
  if (shortIdr > 0) return { code: 'insufficient_balance', details: { shortIdr } };
  return receive(change, { ...succeeded(newAttempt(newId(), terms, now), terms.amountIdr, now), method: 'wallet' });
}
