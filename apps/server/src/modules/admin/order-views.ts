import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { OrderView, Paged, PageQuery } from '@sesafar/contract';
import { cancelRequests, documentFlags, orders, partners } from '@sesafar/database';
import { committedStatuses, dayInRiyadh, tabStatuses } from '@sesafar/rules';
import { mapPage, readPage, selectPage } from '../../http/paging';
import type { Services } from '../../services';
import { newestOrders } from '../orders/list-orders';
import { isBalanceOverdue } from '../orders/owing';

type ReadView = (services: Services, page: PageQuery) => Promise<Paged<{ id: string }>>;

export const isUnfinished = inArray(orders.status, committedStatuses);
export const isOpenRequest = eq(cancelRequests.state, 'open');
const isSuspended = eq(partners.state, 'suspended');
export const flagsActiveOrder = sql`(select status from ${orders} where id = order_id) in ${tabStatuses.active}`;

/** Its last day has passed, and nobody has completed it. */
export const isOverdue = (now: Date): SQL | undefined => and(isUnfinished, lt(orders.endDate, dayInRiyadh(now)));

/** Each view as a condition on `orders`, for when it is sorted or narrowed to some days. */
export const inView = (now: Date): Record<OrderView, SQL | undefined> => ({
  cancel_requests: sql`${orders.id} in (select order_id from ${cancelRequests} where ${isOpenRequest})`,
  balance_overdue: isBalanceOverdue(now),
  document_trouble: sql`${orders.id} in (select order_id from ${documentFlags} where ${flagsActiveOrder})`,
  overdue: isOverdue(now),
  suspended_partner: sql`${isUnfinished} and partner_id = any(array(select id from ${partners} where ${isSuspended}))`,
});

const itsOrder = ({ orderId }: { orderId: string }): { id: string } => ({ id: orderId });

export const readView: Record<OrderView, ReadView> = {
  async cancel_requests({ db }, page) {
    const open = { by: [cancelRequests.id], where: isOpenRequest, oldestFirst: true };
    return mapPage(await selectPage(db.select().from(cancelRequests), open, page), itsOrder);
  },

  balance_overdue({ db, clock }, page) {
    const { id, balanceDueDate } = orders;
    const late = { by: [balanceDueDate, id], where: isBalanceOverdue(clock.now()), oldestFirst: true };
    return selectPage(db.select({ id, balanceDueDate }).from(orders), late, page);
  },

  async document_trouble({ db }, page) {
    const { orderId } = documentFlags;
    const flagged = { by: [orderId], where: flagsActiveOrder, oldestFirst: true };
    return mapPage(await selectPage(db.selectDistinct({ orderId }).from(documentFlags), flagged, page), itsOrder);
  },

  overdue({ db, clock }, page) {
    const { id, endDate } = orders;
    const overdue = { by: [endDate, id], where: isOverdue(clock.now()), oldestFirst: true };
    return selectPage(db.select({ id, endDate }).from(orders), overdue, page);
  },

  async suspended_partner({ db }, page) {
    const ids = (await db.select({ id: partners.id }).from(partners).where(isSuspended)).map(({ id }) => id);
    return readPage(
      (window) => newestOrders(db, orders.partnerId, ids, { ...window, statuses: committedStatuses }),
      { by: [orders.id] },
      page,
    );
  },
};

export async function dropEndedFlags({ db }: Services): Promise<void> {
  await db.delete(documentFlags).where(sql`not ${flagsActiveOrder}`);
}
