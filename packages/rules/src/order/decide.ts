import { findTransition, isActive } from '../transitions';
import { addEvent, amend, move, type Deciding, type OrderChange } from './change';
import { notNow, type OrderAct, type OrderCommand, type OrderRefusal } from './command';
import { complete, declineCancel, endEarly, requestCancel } from './end';
import { payFromWallet, receive, sendRefund } from './money';
import { checkAction, orderActions } from './permission';
import { place } from './place';
import type { OrderRecord } from './record';
import { acceptTraveller, changeTraveller } from './travellers';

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
      return payFromWallet(change, act.walletIdr);
    case 'receive':
      // Money that has already left the payer counts for as long as the hold has not been ended.
      return findTransition(change.order.status, 'pay', change.by)
        ? receive(change, act.payment)
        : notNow(change.order);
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
      return requestCancel(change, act.note);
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

export type Decision<Order extends OrderRecord> = { refusal: OrderRefusal } | OrderChange<Order>;

/** Every rule of what can happen to an order. It reads nothing but its arguments, and changes none of them. */
export function decide<Order extends OrderRecord>(
  order: Order,
  command: OrderCommand,
  now: Date,
  newId: () => string,
): Decision<Order> {
  const { kind, by, byUserId } = command;
  const change: Deciding & { order: Order } = { order, events: [], seats: 0, transfers: [], by, byUserId, now, newId };
  const action = orderActions.find((offered) => offered === kind);
  const outcome = (action && checkAction(action, order, by, now)) ?? carryOut(change, command);
  if (outcome && outcome !== 'done') return { refusal: outcome };
  const { events, seats, transfers } = change;
  return { order: change.order, events, seats, transfers };
}
