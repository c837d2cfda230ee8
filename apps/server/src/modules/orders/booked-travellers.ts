import { and, arrayContains, asc, eq, getTableColumns, inArray, or } from 'drizzle-orm';
import { orders, orderTravellers, type Database } from '@sesafar/database';
import { tabStatuses, type DocumentType } from '@sesafar/rules';
import type { OrderRow } from './load-order';

/** The active orders that a traveller is on: those that need this document, or all. */
export function activeOrdersOf(db: Database, traveller: { id: string }, needing?: DocumentType): Promise<OrderRow[]> {
  return db
    .select(getTableColumns(orders))
    .from(orderTravellers)
    .innerJoin(orders, eq(orders.id, orderTravellers.orderId))
    .where(
      and(
        eq(orderTravellers.travellerId, traveller.id),
        inArray(orders.status, tabStatuses.active),
        eq(orderTravellers.state, 'going'),
        needing && or(arrayContains(orders.requiredDocs, [needing]), arrayContains(orders.laterDocs, [needing])),
      ),
    )
    .orderBy(asc(orders.id));
}

/** For a traveller who is removed. Past orders and their receipts go on naming who travelled. */
export async function keepOnlyBookedName(db: Database, travellerId: string): Promise<void> {
  await db
    .update(orderTravellers)
    .set({ gender: null, birthDate: null })
    .where(eq(orderTravellers.travellerId, travellerId));
}
