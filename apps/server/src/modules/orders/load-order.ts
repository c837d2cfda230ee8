import { asc, eq, sql, type SQL } from 'drizzle-orm';
import {
  cancelRequests,
  idList,
  orderEvents,
  orders,
  orderTravellers,
  paymentLinks,
  payments,
  refunds,
  sqlStatement,
  statement,
  type Args,
  type Database,
} from '@sesafar/database';
import { firstName, type OrderEvent, type OrderRecord, type PaymentRecord } from '@sesafar/rules';
import { found } from '../../http/records';
import type { Transaction } from '../../transaction';
import { followersOf } from '../family/ties';
import { staffIdsOf } from '../people/company-accounts';

export type OrderRow = typeof orders.$inferSelect;

/** All that an order is decided on and shown from. */
export interface WholeOrder extends OrderRecord, Omit<OrderRow, keyof OrderRecord> {
  /** A draft has no phone numbers, and a payment that this transaction made has no payer's name. */
  payments: (PaymentRecord & { payerName?: string })[];
  /** `clerkName` is who acted for the partner. An event that this transaction made has none. */
  events: (OrderEvent & { clerkName?: string | null })[];
  pilgrim: { name: string; phone?: string | null };
  booker: { name: string };
  partner: { userId: string; staffIds: string[]; companyName: string; reachedOn?: string | null };
  offering: { photos: string[] };
  terms: { policyNote: string };
}

/** An order that this transaction alone can change, with the family members who will hear of it. */
export interface LockedOrder extends WholeOrder {
  followerIds: string[];
}

/** A pilgrim who travels is named as booked. */
export function pilgrimNameOf({ userId, pilgrim, travellers }: WholeOrder): string {
  return travellers.find(({ travellerId }) => travellerId === userId)?.name || pilgrim.name;
}

/** All that a link's holder is told of who travels. */
export const pilgrimFirstNameOf = (order: WholeOrder): string => firstName(pilgrimNameOf(order));

const wholeOrders = (db: Database, where: SQL) =>
  db.query.orders.findMany({
    where,
    with: {
      pilgrim: { columns: { name: true, phone: true } },
      booker: { columns: { name: true } },
      partner: {
        columns: { userId: true, companyName: true },
        extras: ({ id, phone, userId }) => ({
          staffIds: staffIdsOf(id).as('staff_ids'),
          reachedOn: sql<string | null>`coalesce(${phone}, (select phone from users where id = ${userId}))`.as(
            'reached_on',
          ),
        }),
      },
      offering: { columns: { photos: true } },
      terms: { columns: { policyNote: true } },
      travellers: {
        orderBy: asc(orderTravellers.position),
        with: {
          person: {
            columns: { id: true, userId: true, name: true, gender: true, birthDate: true },
            with: {
              documents: { columns: { type: true, state: true, expiryDate: true, issuedDate: true, passportNo: true } },
            },
          },
        },
      },
      events: {
        columns: { orderId: false, seq: false },
        orderBy: asc(orderEvents.seq),
        extras: {
          clerkName: sql<string | null>`(select name from users where "by" = 'partner' and id = by_user_id)`.as(
            'clerk_name',
          ),
        },
      },
      payments: {
        orderBy: asc(payments.id),
        extras: { payerName: sql<string>`(select name from users where id = payer_id)`.as('payer_name') },
      },
      links: { orderBy: asc(paymentLinks.createdAt) },
      refunds: { orderBy: asc(refunds.id) },
      cancelRequests: { orderBy: asc(cancelRequests.id) },
      review: { columns: { stars: true, text: true } },
    },
  });

const selectOne = statement((db, { id }: Args<{ id: string }>) => wholeOrders(db, eq(orders.id, id)));
const selectMany = statement((db, { ids }: Args<{ ids: string[] }>) =>
  wholeOrders(db, sql`${orders.id} = any(${idList(ids)})`),
);

export async function loadOrder(db: Database, id: string): Promise<WholeOrder> {
  return found(await selectOne(db, { id }));
}

/** In no particular order. */
export function loadOrders(db: Database, ids: string[]): Promise<WholeOrder[]> {
  return selectMany(db, { ids });
}

const takeLock = sqlStatement<{ id: string }>(({ id }) => sql`select from orders where id = ${id} for no key update`);

// A payer names a refund's bank account under that refund's lock alone.
const lockItsParts = sqlStatement<{ id: string }, Pick<LockedOrder, 'followerIds'>>(
  ({ id }) => sql`
    select array(${followersOf(sql`orders.user_id`)})::text[] as "followerIds",
      array(select 1 from refunds where order_id = orders.id order by id for no key update) as locked
    from orders where id = ${id}`,
);

/** Locks are taken in this order: users, travellers, order, refund, wallet, slot. */
export async function lockOrder(tx: Transaction, id: string): Promise<LockedOrder> {
  // One round trip. The read is a statement of its own, so that it sees whatever committed while the locks were awaited.
  const [, parts, order] = await Promise.all([takeLock(tx, { id }), lockItsParts(tx, { id }), loadOrder(tx, id)]);
  return { ...order, followerIds: found(parts).followerIds };
}
