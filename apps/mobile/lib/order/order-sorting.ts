import type { Order } from '@sesafar/contract';
import { slotIsWindow } from '@sesafar/rules';

export function isFollowed(order: Order): boolean {
  return order.relation === 'family';
}

export function ownFirst(a: Order, b: Order): number {
  return Number(isFollowed(a)) - Number(isFollowed(b));
}

/** One's own before the family's, then what must be paid, then what falls due first. */
export function byUrgency(a: Order, b: Order): number {
  const unpaid = (order: Order): number => Number(order.status === 'awaiting_payment');
  const due = (order: Order): string => (slotIsWindow(order.category) ? order.endDate : order.startDate);
  return ownFirst(a, b) || unpaid(b) - unpaid(a) || due(a).localeCompare(due(b));
}
