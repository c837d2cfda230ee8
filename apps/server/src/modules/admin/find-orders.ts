import { and, between, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { OrderFilters, Paged, Parsed } from '@sesafar/contract';
import { orders, users, type Database } from '@sesafar/database';
import { orderCodesStarting, orderStatuses, parseOrderCode, tabStatuses, type OrderStatus } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage } from '../../http/paging';
import type { Services } from '../../services';
import { newestOrders, presentPage } from '../orders/list-orders';
import { looksLikeCode, newestMatches, searchOrders } from '../orders/search-orders';
import { looksLikeContact, matchAccounts } from './accounts';
import { readView } from './order-views';

/** Part of a phone or an address that more accounts hold than this gives the orders of the newest. */
const MAX_ACCOUNTS_MATCHED = 100;

function statusesOf(status: OrderFilters['status']): readonly OrderStatus[] {
  if (!status) return orderStatuses;
  return status === 'active' || status === 'cancelled' ? tabStatuses[status] : [status];
}

/** Digits alone may be either. */
async function byContactOrCode(db: Database, typed: string): Promise<SQL[]> {
  const code = parseOrderCode(typed);
  const range = orderCodesStarting(typed);
  const ways = code ? [eq(orders.code, code)] : range ? [between(orders.code, ...range)] : [];
  if (!looksLikeContact(typed)) return ways;
  const owners = await db
    .select({ id: users.id })
    .from(users)
    .where(await matchAccounts(db, typed))
    .orderBy(desc(users.id))
    .limit(MAX_ACCOUNTS_MATCHED);
  const ownerIds = owners.map(({ id }) => id);
  return [...ways, inArray(orders.userId, ownerIds)];
}

/** The newest orders that pass the filters, each by the index that suits them. */
export async function filterOrders(
  db: Database,
  { q, status, partnerId, userId }: OrderFilters,
  { where: bounds, limit }: { where: SQL | undefined; limit: number },
): Promise<{ id: string }[]> {
  const statuses = statusesOf(status);
  const where = and(
    bounds,
    partnerId ? eq(orders.partnerId, partnerId) : undefined,
    userId ? eq(orders.userId, userId) : undefined,
  );
  if (q) {
    const within = { where: and(where, status && inArray(orders.status, statuses)), limit };
    return looksLikeContact(q) || looksLikeCode(q)
      ? newestMatches(db, await byContactOrCode(db, q), within)
      : searchOrders(db, q, within);
  }
  if (userId) return newestOrders(db, orders.userId, [userId], { statuses, where, limit });
  if (partnerId) return newestOrders(db, orders.partnerId, [partnerId], { statuses, where, limit });
  return newestMatches(db, status ? statuses.map((each) => eq(orders.status, each)) : [undefined], { where, limit });
}

function findIds(services: Services, { view, ...query }: Parsed<'findOrders'>): Promise<Paged<{ id: string }>> {
  if (view) return readView[view](services, query);
  return readPage((window) => filterOrders(services.db, query, window), { by: [orders.id] }, query);
}

export async function findOrders(
  services: Services,
  admin: Viewer,
  query: Parsed<'findOrders'>,
): Promise<Answer<'findOrders'>> {
  return presentPage(services, admin, await findIds(services, query));
}
