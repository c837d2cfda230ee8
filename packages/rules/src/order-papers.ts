import { isCommitted, type OrderRelation } from './transitions';
import type { OrderStatus } from './vocabulary';

export const MAX_ORDER_FILES = 20;

interface Viewed {
  status: OrderStatus;
  relation: OrderRelation;
  /** The viewer is one of its travellers. */
  travels?: boolean;
  travellerIds?: string[];
  withdrawn?: unknown[];
}

/** A voucher stands from confirmation on, and is void once its order is cancelled. Whoever travels has it. */
export function hasVoucher({ status, relation, travels = false }: Viewed): boolean {
  return (isCommitted(status) || status === 'completed') && (relation !== 'family' || travels);
}

/** An attached ticket or visa may show a passport number, so a family member sees it only if nobody else travels. */
export function seesOrderFiles(order: Viewed): boolean {
  const { relation, travels = false, travellerIds, withdrawn = [] } = order;
  const isMember = relation === 'booker' || relation === 'family';
  return hasVoucher(order) && (!isMember || (travels && travellerIds?.length === 1 && withdrawn.length === 0));
}

export function attachesOrderFiles(order: Viewed): boolean {
  return hasVoucher(order) && (order.relation === 'partner' || order.relation === 'admin');
}
