import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Paged, PageQuery, Parsed } from '@sesafar/contract';
import { orders, type Database } from '@sesafar/database';
import { orderStatuses, tabStatuses, type OrderStatus } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage, selectPage, type PageWindow } from '../../http/paging';
import type { Services } from '../../services';
import { newestOrders, presentPage } from '../orders/list-orders';
import { isOwing } from '../orders/owing';
import { newestWithin, searchOrders } from '../orders/search-orders';
import { partnerIdOf } from './company';

type Query = Parsed<'listIncomingOrders'>;
type Found = Paged<{ id: string }>;

function mostUrgent(db: Database, which: SQL | undefined, page: PageQuery): Promise<Found> {
  const { id, answerBy } = orders;
  const unanswered = { by: [answerBy, id], where: and(which, sql`${orders.status} = 'paid'`), oldestFirst: true };
  return selectPage(db.select({ id, answerBy }).from(orders), unanswered, page);
}

function soonestDue(db: Database, where: SQL | undefined, page: PageQuery): Promise<Found> {
  const { id, balanceDueDate } = orders;
  return selectPage(
    db.select({ id, balanceDueDate }).from(orders),
    { by: [balanceDueDate, id], where, oldestFirst: true },
    page,
  );
}

function statusesIn(state: Query['state']): readonly OrderStatus[] {
  if (state === 'owing') return tabStatuses.active;
  if (state === 'cancelled') return tabStatuses.cancelled;
  return state ? [state] : orderStatuses;
}

function findIncoming(db: Database, partnerId: string, { state, slotId, q, ...page }: Query): Promise<Found> {
  const which = and(
    eq(orders.partnerId, partnerId),
    isNotNull(orders.paidAt),
    slotId ? eq(orders.slotId, slotId) : undefined,
    state === 'owing' ? isOwing : undefined,
  );
  if (state === 'paid' && !q) return mostUrgent(db, which, page);

  if (state === 'owing' && !q) return soonestDue(db, which, page);

  const statuses = statusesIn(state);
  function newest(window: PageWindow): Promise<{ id: string }[]> {
    const within = { ...window, where: and(window.where, inArray(orders.status, statuses)) };
    if (q) return searchOrders(db, q, within);
    if (slotId) return newestWithin(db, within);
    return newestOrders(db, orders.partnerId, [partnerId], { ...window, statuses });
  }
  return readPage(newest, { by: [orders.id], where: which }, page);
}

export async function listIncomingOrders(
  services: Services,
  partner: Viewer,
  query: Query,
): Promise<Answer<'listIncomingOrders'>> {
  return presentPage(services, partner, await findIncoming(services.db, partnerIdOf(partner), query));
}
