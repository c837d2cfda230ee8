import { isBuyer } from './order';
import { isCommitted, type OrderRelation } from './transitions';
import type { OrderStatus } from './vocabulary';

export const MAX_ORDER_FILES = 20;

interface Viewed {
  status: OrderStatus;
  relation: OrderRelation;
}

/** A voucher stands from confirmation on, and is void once its order is cancelled. */
export function hasVoucher({ status, relation }: Viewed): boolean {
  return (isCommitted(status) || status === 'completed') && relation !== 'family';
}

/** An attached ticket or visa may show a passport number, so no family member sees it, not even the one who booked. */
export function seesOrderFiles(order: Viewed): boolean {
  return hasVoucher(order) && order.relation !== 'booker';
}

export function attachesOrderFiles(order: Viewed): boolean {
  return hasVoucher(order) && !isBuyer(order.relation);
}
