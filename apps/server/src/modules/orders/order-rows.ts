import { eq, getTableColumns } from 'drizzle-orm';
import { arg, args, orders, statement } from '@sesafar/database';
import { found } from '../../http/records';
import type { Transaction } from '../../transaction';

export type OrderRow = typeof orders.$inferSelect;

const everyColumn = Object.keys(getTableColumns(orders)) as (keyof OrderRow)[];
const isThisOrder = eq(orders.id, arg('id'));

const selectForUpdate = statement((db) => db.select().from(orders).where(isThisOrder).for('no key update'));

export const insertOrder = statement((db) => db.insert(orders).values(args(...everyColumn)));
export const updateOrder = statement((db) =>
  db
    .update(orders)
    .set(args('status', 'paymentMethod', 'answerBy', 'remindAt'))
    .where(isThisOrder),
);

/** Locks are taken in this order: users, travellers, order, payment, refund, wallet, slot. */
export async function lockOrder(tx: Transaction, id: string): Promise<OrderRow> {
  return found(await selectForUpdate(tx, { id }));
}
