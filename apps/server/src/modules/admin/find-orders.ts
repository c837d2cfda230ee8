import { and, between, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { OrderFilters, Paged, Parsed } from '@sesafar/contract';
import { orders, orderTravellers, users, type Database } from '@sesafar/database';
import { orderCodesStarting, orderStatuses, parseOrderCode, tabStatuses, type OrderStatus } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage, selectPage, type PageWindow } from '../../http/paging';
import { onDays, sortedAs } from '../../http/table-query';
import type { Services } from '../../services';
import { newestOrders, presentPage } from '../orders/list-orders';
import { looksLikeCode, newestMatches, searchOrders, waysToMatchHalfCode } from '../orders/search-orders';
import { looksLikeContact, matchAccounts, passportHolders } from './accounts';
import { inView, readView } from './order-views';

/** Part of a phone or an address that more accounts hold than this gives the orders of the newest. */
const MAX_ACCOUNTS_MATCHED = 100;

/** Sorting what a search found sorts this many of the newest. */
const MAX_MATCHES_SORTED = 1000;

const indexedByStatus = { startDate: orders.startDate, totalIdr: orders.totalIdr, balanceIdr: orders.balanceIdr };
const sortColumns = { code: orders.code, ...indexedByStatus };

type Query = Parsed<'findOrders'>;

function statusesOf(status: OrderFilters['status']): readonly OrderStatus[] {
  if (!status) return orderStatuses;
  return status === 'active' || status === 'cancelled' ? tabStatuses[status] : [status];
}

/** Digits alone may be either. */
async function byContactOrCode(db: Database, typed: string): Promise<SQL[]> {
  const code = parseOrderCode(typed);
  const range = orderCodesStarting(typed);
  const ways = code
    ? [eq(orders.code, code)]
    : range
      ? [between(orders.code, ...range), ...waysToMatchHalfCode(typed)]
      : [];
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

async function byPassport(db: Database, typed: string): Promise<SQL[]> {
  const travellerIds = (await passportHolders(db, typed)).map(({ travellerId }) => travellerId);
  const carrying = db
    .select({ id: orderTravellers.orderId })
    .from(orderTravellers)
    .where(inArray(orderTravellers.travellerId, travellerIds));
  return travellerIds.length > 0 ? [inArray(orders.id, carrying)] : [];
}

const ofOwners = ({ partnerId, userId }: OrderFilters): SQL | undefined =>
  and(partnerId ? eq(orders.partnerId, partnerId) : undefined, userId ? eq(orders.userId, userId) : undefined);

/** The newest orders that pass the filters, each by the index that suits them. */
export async function filterOrders(
  db: Database,
  { q, status, partnerId, userId }: OrderFilters,
  { where: bounds, limit }: { where: SQL | undefined; limit: number },
): Promise<{ id: string }[]> {
  const statuses = statusesOf(status);
  const where = and(bounds, ofOwners({ partnerId, userId }));
  if (q) {
    const within = { where: and(where, status && inArray(orders.status, statuses)), limit };
    return looksLikeContact(q) || looksLikeCode(q)
      ? newestMatches(db, [...(await byContactOrCode(db, q)), ...(await byPassport(db, q))], within)
      : searchOrders(db, q, within);
  }
  if (userId) return newestOrders(db, orders.userId, [userId], { statuses, where, limit });
  if (partnerId) return newestOrders(db, orders.partnerId, [partnerId], { statuses, where, limit });
  return newestMatches(db, status ? statuses.map((each) => eq(orders.status, each)) : [undefined], { where, limit });
}

/** The filters as one condition, for an order that none of their indexes gives. */
async function conditionOf({ db, clock }: Services, query: Query, placed: SQL | undefined): Promise<SQL | undefined> {
  const { view, q, status } = query;
  if (view) return and(inView(clock.now())[view], placed);
  if (!q) return and(ofOwners(query), status && inArray(orders.status, statusesOf(status)), placed);
  const matches = await filterOrders(db, query, { where: placed, limit: MAX_MATCHES_SORTED });
  return inArray(
    orders.id,
    matches.map(({ id }) => id),
  );
}

/** Of an order: it is on the page of its own status. So the page of them all is sorted from a few rows of each. */
function amongFirstOfEach(statuses: readonly OrderStatus[], { where, orderBy, limit }: PageWindow): SQL {
  const each = statuses.map(
    (status) => sql`(select id from ${orders} where ${and(eq(orders.status, status), where)}
      order by ${sql.join(orderBy, sql`, `)} limit ${limit})`,
  );
  return sql`${orders.id} in (${sql.join(each, sql` union all `)})`;
}

async function findIds(services: Services, query: Query): Promise<Paged<{ id: string }>> {
  const { view, sort } = query;
  const placed = onDays(orders.createdAt, query);
  const isOfEveryone = !view && !query.q && !ofOwners(query);
  const selection = services.db.select({ id: orders.id, createdAt: orders.createdAt, ...sortColumns }).from(orders);
  const order = sortedAs(query, orders.id, sortColumns);

  if (isOfEveryone && placed && (sort ?? 'date') === 'date') {
    const where = await conditionOf(services, query, placed);
    return selectPage(selection, { ...order, by: [orders.createdAt, orders.id], where }, query);
  }
  if (isOfEveryone && !placed && sort && sort in indexedByStatus) {
    const statuses = statusesOf(query.status);
    return readPage(
      (window) =>
        selection
          .where(amongFirstOfEach(statuses, window))
          .orderBy(...window.orderBy)
          .limit(window.limit),
      order,
      query,
    );
  }
  if (view && !sort && !placed) return readView[view](services, query);
  if (!view && !sort)
    return readPage((window) => filterOrders(services.db, query, window), { by: [orders.id], where: placed }, query);
  return selectPage(selection, { ...order, where: await conditionOf(services, query, placed) }, query);
}

export async function findOrders(
  services: Services,
  admin: Viewer,
  query: Parsed<'findOrders'>,
): Promise<Answer<'findOrders'>> {
  return presentPage(services, admin, await findIds(services, query));
}
