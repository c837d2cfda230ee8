import { eq, getTableColumns, type SQLWrapper } from 'drizzle-orm';
import { arg, args, orders, statement, timelineEntries, together, type Database } from '@sesafar/database';
import { found } from '../../http/records';
import type { Transaction } from '../../transaction';

export type OrderRow = typeof orders.$inferSelect;

const everyColumn = Object.keys(getTableColumns(orders)) as (keyof OrderRow)[];
const isThisOrder = eq(orders.id, arg('id'));

const selectForUpdate = statement((db) => db.select().from(orders).where(isThisOrder).for('no key update'));

const appendTimeline = (db: Database): SQLWrapper =>
  db.insert(timelineEntries).values({ orderId: arg('id'), ...args('status', 'at', 'by', 'byUserId', 'note') });

// Each of these takes the order and its timeline entry in one object.
export const insertOrder = together((db) => [db.insert(orders).values(args(...everyColumn)), appendTimeline(db)]);
export const updateOrder = together((db) => [
  db
    .update(orders)
    .set(args('status', 'paymentMethod', 'answerBy', 'remindAt'))
    .where(isThisOrder),
  appendTimeline(db),
]);

/** Locks are taken in this order: users, travellers, order, payment, refund, wallet, slot. */
export async function lockOrder(tx: Transaction, id: string): Promise<OrderRow> {
  return found(await selectForUpdate(tx, { id }));
}
