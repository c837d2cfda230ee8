import { and, asc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id as recordId, type OrderView, type Paged, type PageQuery } from '@sesafar/contract';
import { cancelRequests, documentFlags, orders, partners } from '@sesafar/database';
import { dayInRiyadh, isCommitted, orderStatuses, tabStatuses } from '@sesafar/rules';
import { readCursor, readIdCursor, toPage } from '../../http/paging';
import type { Services } from '../../services';
import { newestOrders } from '../orders/list-orders';
import { pageById } from './lists';

type ReadView = (services: Services, page: PageQuery) => Promise<Paged<{ id: string }>>;

const committed = orderStatuses.filter(isCommitted);
const endKey = z.tuple([z.iso.date().startsWith('2'), recordId]);

export const isUnfinished = inArray(orders.status, committed);
export const isOpenRequest = eq(cancelRequests.state, 'open');
export const isSuspended = eq(partners.state, 'suspended');
export const flagsActiveOrder = sql`(select status from ${orders} where id = order_id) in ${tabStatuses.active}`;

/** Its last day has passed, and nobody has completed it. */
export const isOverdue = (now: Date): SQL | undefined => and(isUnfinished, lt(orders.endDate, dayInRiyadh(now)));

export const readView: Record<OrderView, ReadView> = {
  async cancel_requests({ db }, page) {
    const open = { id: cancelRequests.id, where: isOpenRequest, oldestFirst: true };
    const { items, nextCursor } = await pageById(db.select().from(cancelRequests), open, page);
    return { items: items.map(({ orderId }) => ({ id: orderId })), nextCursor };
  },

  document_trouble({ db }, page) {
    const id = documentFlags.orderId;
    return pageById(
      db.selectDistinct({ id }).from(documentFlags),
      { id, where: flagsActiveOrder, oldestFirst: true },
      page,
    );
  },

  async overdue({ db, clock }, { cursor, limit }) {
    const last = readCursor(cursor, endKey);
    const rows = await db
      .select({ id: orders.id, endDate: orders.endDate })
      .from(orders)
      .where(and(isOverdue(clock.now()), last && sql`(${orders.endDate}, ${orders.id}) > (${last[0]}, ${last[1]})`))
      .orderBy(asc(orders.endDate), asc(orders.id))
      .limit(limit + 1);
    return toPage(rows, limit, ({ endDate, id }) => [endDate, id]);
  },

  async suspended_partner({ db }, { cursor, limit }) {
    const before = readIdCursor(cursor);
    const ids = (await db.select({ id: partners.id }).from(partners).where(isSuspended)).map(({ id }) => id);
    const selection = { statuses: committed, where: before ? lt(orders.id, before) : undefined, limit: limit + 1 };
    return toPage(await newestOrders(db, orders.partnerId, ids, selection), limit, ({ id }) => id);
  },
};

export async function dropEndedFlags({ db }: Services): Promise<void> {
  await db.delete(documentFlags).where(sql`not ${flagsActiveOrder}`);
}
