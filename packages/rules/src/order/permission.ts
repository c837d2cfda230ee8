import { dayInRiyadh } from '../calendar';
import { slotIsWindow, type SlotDates } from '../sales';
import { findTransition, isCommitted, transitions, type Actor, type Move, type OrderRelation } from '../transitions';
import type { Category, OrderStatus } from '../vocabulary';
import { notNow, type OrderRefusal } from './command';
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
  cancelRequested?: boolean;
  reviewed?: boolean;
}

export function stateOf(order: OrderRecord): OrderState {
  const { status, category, startDate, endDate, expiresAt, review } = order;
  const cancelRequested = openRequestOf(order) !== undefined;
  return { status, category, startDate, endDate, expiresAt, cancelRequested, reviewed: review !== null };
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
  return findTransition(order.status, move, by) && isTimely(move, order, by, now) ? undefined : notNow(order);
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
  if (action === 'request_cancel') return refusal?.code === 'already_decided' ? 'done' : refusal;
  const repeated = refusal?.code === 'invalid_transition' && order.events.some(({ kind }) => kind === action);
  return repeated ? 'done' : refusal;
}
