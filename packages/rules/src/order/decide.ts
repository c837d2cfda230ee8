import { isActive } from '../transitions';
import { balanceOf } from './balance';
import { declineCancel, requestCancel } from './cancel-request';
import { addEvent, amend, endOpenAttempts, move, type Deciding, type OrderChange } from './change';
import { notNow, type OrderAct, type OrderCommand, type OrderRefusal } from './command';
import { reschedule, reviseTerms } from './departure';
import { chase, extend, nextChase, remindDue } from './dues';
import { complete, endEarly } from './end';
import { sendLink, withdrawLink } from './links';
import { payFromWallet, receive } from './pay';
import { checkAction, checkPayment, orderActions } from './permission';
import { place } from './place';
import { openRequestOf, type OrderRecord } from './record';
import { credit, sendRefund } from './refund';
import { acceptTraveller, changeTraveller } from './travellers';
import { withdraw } from './withdraw';

function writeNote(change: Deciding, note: string): OrderRefusal | undefined {
  const { order, by } = change;
  if (by !== 'partner' || !order.paidAt) return { code: 'forbidden' };
  if (!isActive(order.status)) return notNow(order);
  if (note === order.partnerNote) return undefined;
  amend(change, { partnerNote: note });
  addEvent(change, 'write_note', { note });
  return undefined;
}

/** Reminds whoever must act next, once, and not after their time is up. */
function remind(change: Deciding): undefined {
  const { remindAt, answerBy, expiresAt } = change.order;
  if (!remindAt || remindAt > change.now) return;
  amend(change, { remindAt: null });
  if ((answerBy ?? expiresAt) > change.now) addEvent(change, 'remind');
}

function carryOut(change: Deciding, act: OrderAct): OrderRefusal | undefined {
  switch (act.kind) {
    case 'place':
      return place(change, act.facts, act.agreed);
    case 'pay':
      return payFromWallet(change, act.walletIdr, act);
    case 'receive':
      // Money that has already left the payer counts for as long as the hold has not been ended.
      return change.order.balanceIdr > 0 ? receive(change, act.payment) : notNow(change.order);
    case 'accept':
    case 'start':
      return void move(change, act.kind, { note: act.note });
    case 'complete':
      return complete(change, act.note);
    case 'cancel':
    case 'reject':
      return endEarly(change, act);
    case 'send_refund':
      return sendRefund(change, act.refundId, act.transferRef);
    case 'request_cancel':
      return requestCancel(change, act);
    case 'withdraw':
      return withdraw(change, act);
    case 'credit':
      return credit(change, act.amountIdr, act.note);
    case 'send_link':
      return sendLink(change, act.linkId, act.amountIdr);
    case 'withdraw_link':
      return withdrawLink(change, act.linkId);
    case 'chase':
      return chase(change);
    case 'remind_due':
      return remindDue(change);
    case 'extend':
      return extend(change, act);
    case 'reschedule':
      return reschedule(change, act);
    case 'revise_terms':
      return reviseTerms(change, act);
    case 'decline_cancel':
      return declineCancel(change, act.note);
    case 'write_note':
      return writeNote(change, act.note);
    case 'change_traveller':
      return changeTraveller(change, act.travellerId, act.before);
    case 'accept_traveller':
      return acceptTraveller(change, act.travellerId, act.seen);
    case 'remind':
      return remind(change);
    case 'review':
      return void addEvent(change, 'review');
  }
}

function check(order: OrderRecord, command: OrderCommand, now: Date): OrderRefusal | 'done' | undefined {
  const { kind, by } = command;
  if (kind === 'pay') return checkPayment(order, command, by, now);
  const answered = 'requestId' in command && by === 'admin' && command.requestId;
  if (answered && answered !== openRequestOf(order)?.id) return { code: 'already_decided' };
  const action = orderActions.find((offered) => offered === kind);
  return action && checkAction(action, order, by, now);
}

/** Brings up to date what follows from the rest of a changed order. */
function settleUp(change: Deciding): void {
  amend(change, { balanceIdr: balanceOf(change.order) });
  const { order, now } = change;
  // A reminder whose time has come is left for `chase` to send.
  if (!order.chaseAt || order.chaseAt > now) amend(change, { chaseAt: nextChase(order, now) });
  if (order.balanceIdr === 0) endOpenAttempts(change);
}

export type Decision<Order extends OrderRecord> = { refusal: OrderRefusal } | OrderChange<Order>;

/** Every rule of what can happen to an order. It reads nothing but its arguments, and changes none of them. */
export function decide<Order extends OrderRecord>(
  order: Order,
  command: OrderCommand,
  now: Date,
  newId: () => string,
): Decision<Order> {
  const { by, byUserId } = command;
  const change: Deciding & { order: Order } = { order, events: [], seats: 0, transfers: [], by, byUserId, now, newId };
  const outcome = check(order, command, now) ?? carryOut(change, command);
  if (outcome && outcome !== 'done') return { refusal: outcome };
  if (change.order !== order) settleUp(change);
  const { events, seats, transfers } = change;
  return { order: change.order, events, seats, transfers };
}
