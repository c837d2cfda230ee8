import { dayInRiyadh } from '../calendar';
import { slotIsWindow, type SlotDates } from '../sales';
import {
  findTransition,
  isActive,
  isCommitted,
  transitions,
  type Actor,
  type Move,
  type OrderRelation,
} from '../transitions';
import type { Category, OrderStatus } from '../vocabulary';
import { notNow, type OrderRefusal, type PaymentWish } from './command';
import { openRequestOf, type OrderRecord } from './record';

const offeredMoves = ['pay', 'cancel', 'accept', 'reject', 'start', 'complete'] as const satisfies readonly Move[];
export type OfferedMove = (typeof offeredMoves)[number];

export const orderActions = [...offeredMoves, 'request_cancel', 'review'] as const;
export type OrderAction = (typeof orderActions)[number];

/** As much of an order as decides who may do what to it. */
export interface OrderState extends SlotDates {
  status: OrderStatus;
  category: Category;
  expiresAt: Date;
  balanceIdr: number;
  cancelRequested?: boolean;
  reviewed?: boolean;
}

export function stateOf(order: OrderRecord): OrderState {
  const { status, category, startDate, endDate, expiresAt, balanceIdr, review } = order;
  const cancelRequested = openRequestOf(order) !== undefined;
  return { status, category, startDate, endDate, expiresAt, balanceIdr, cancelRequested, reviewed: review !== null };
}

export function isBuyer(relation: Actor): boolean {
  return relation === 'pilgrim' || relation === 'booker';
}

function isTimely(move: OfferedMove, order: OrderState, by: Actor, now: Date): boolean {
  if (move === 'pay') return now < order.expiresAt;
  if (by !== 'partner' || slotIsWindow(order.category)) return true;
  if (move === 'start') return dayInRiyadh(now) >= order.startDate;
  return move !== 'complete' || dayInRiyadh(now) >= order.endDate;
}

function whyNotMove(move: OfferedMove, order: OrderState, by: Actor, now: Date): OrderRefusal | undefined {
  if (!transitions.some((row) => row.action === move && row.by.includes(by))) return { code: 'forbidden' };
  // Completing would end the request to cancel, which only an admin may do.
  if (move === 'complete' && by === 'partner' && order.cancelRequested) return { code: 'cancel_requested' };
  const { status, balanceIdr } = order;
  // Paying a part changes no status.
  if (move === 'pay' && status !== 'awaiting_payment' && balanceIdr > 0) return undefined;
  if (!findTransition(status, move, by)) return notNow(order);
  if (move === 'start' && balanceIdr > 0) return { code: 'balance_due', details: { balanceIdr } };
  return isTimely(move, order, by, now) ? undefined : notNow(order);
}

/** Whoever could cancel a paid order can take some of its travellers off it. */
export function whyNotWithdraw(order: Pick<OrderState, 'status'>, by: Actor): OrderRefusal | undefined {
  if (!isBuyer(by) && by !== 'admin') return { code: 'forbidden' };
  return order.status !== 'awaiting_payment' && findTransition(order.status, 'cancel', by) ? undefined : notNow(order);
}

/** For what the partner, or an admin in its place, does while an order is active. */
export function whyNotRun(order: OrderRecord, by: Actor): OrderRefusal | undefined {
  if (by !== 'admin' && !(by === 'partner' && order.paidAt)) return { code: 'forbidden' };
  return isActive(order.status) ? undefined : notNow(order);
}

/** The first thing that `decide` asks of an action, and all that `allowedActions` does. */
export function whyNot(action: OrderAction, order: OrderState, by: Actor, now: Date): OrderRefusal | undefined {
  if (action !== 'request_cancel' && action !== 'review') return whyNotMove(action, order, by, now);
  if (!isBuyer(by)) return { code: 'forbidden' };
  const [possible, done] =
    action === 'review'
      ? [order.status === 'completed', order.reviewed]
      : [isCommitted(order.status), order.cancelRequested];
  if (!possible) return notNow(order);
  return done ? { code: 'already_decided' } : undefined;
}

export function allowedActions(order: OrderState, relation: OrderRelation, now: Date): OrderAction[] {
  return orderActions.filter((action) => !whyNot(action, order, relation, now));
}

/** A second tap or a retry finds its work `done`, which is no fault. A second review might say something else. */
export function checkAction(
  action: OrderAction,
  order: OrderRecord,
  by: Actor,
  now: Date,
): OrderRefusal | 'done' | undefined {
  const refusal = whyNot(action, stateOf(order), by, now);
  // `requestCancel` tells a repeat from another request.
  if (action === 'request_cancel') return refusal?.code === 'already_decided' ? undefined : refusal;
  const repeated = refusal?.code === 'invalid_transition' && order.events.some(({ kind }) => kind === action);
  return repeated ? 'done' : refusal;
}

/** One that names an amount or a link must never seem to have gone through when nothing was taken. */
export function checkPayment(
  order: OrderRecord,
  { amountIdr, linkId }: PaymentWish,
  by: Actor,
  now: Date,
): OrderRefusal | 'done' | undefined {
  // The link's own state says why it cannot be paid.
  if (linkId) return undefined;
  return amountIdr === undefined ? checkAction('pay', order, by, now) : whyNot('pay', stateOf(order), by, now);
}
