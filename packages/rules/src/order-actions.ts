import { dayInRiyadh } from './calendar';
import { slotIsWindow, type SlotDates } from './sales';
import { findTransition, isCommitted, type Actor, type Move, type OrderRelation } from './transitions';
import type { Category, OrderStatus } from './vocabulary';

const offeredMoves = ['pay', 'cancel', 'accept', 'reject', 'start', 'complete'] as const satisfies readonly Move[];
export type OfferedMove = (typeof offeredMoves)[number];

export const orderActions = [...offeredMoves, 'request_cancel', 'review'] as const;
export type OrderAction = (typeof orderActions)[number];

export interface OrderStanding extends SlotDates {
  status: OrderStatus;
  category: Category;
  expiresAt: Date;
  cancelRequested?: boolean;
  reviewed?: boolean;
}

export function isBuyer(relation: Actor): boolean {
  return relation === 'pilgrim' || relation === 'booker';
}

/** Completing an order would end its request to cancel, which only an admin may do. */
export function waitsForCancelDecision(move: OfferedMove, order: OrderStanding, relation: OrderRelation): boolean {
  return move === 'complete' && relation === 'partner' && order.cancelRequested === true;
}

function isTimely(move: OfferedMove, order: OrderStanding, relation: OrderRelation, now: Date): boolean {
  if (move === 'pay') return now < order.expiresAt;
  if (waitsForCancelDecision(move, order, relation)) return false;
  if (relation !== 'partner' || slotIsWindow(order.category)) return true;
  if (move === 'start') return dayInRiyadh(now) >= order.startDate;
  return move !== 'complete' || dayInRiyadh(now) >= order.endDate;
}

export function allowedActions(order: OrderStanding, relation: OrderRelation, now: Date): OrderAction[] {
  const actions: OrderAction[] = offeredMoves.filter(
    (move) => findTransition(order.status, move, relation) && isTimely(move, order, relation, now),
  );
  if (isBuyer(relation) && isCommitted(order.status) && !order.cancelRequested) actions.push('request_cancel');
  if (isBuyer(relation) && order.status === 'completed' && !order.reviewed) actions.push('review');
  return actions;
}
