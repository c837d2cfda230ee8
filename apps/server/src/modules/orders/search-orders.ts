import { and, between, desc, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import {
  containing,
  hasWords,
  orderEvents,
  orders,
  orderTravellers,
  travellers,
  type Database,
} from '@sesafar/database';
import { bareCode, ORDER_CODE_LENGTH, orderCodesStarting, parseOrderCode, tabStatuses } from '@sesafar/rules';

interface Within {
  where: SQL | undefined;
  limit: number;
}

/** No name holds a digit or starts like a code. */
export const looksLikeCode = (typed: string): boolean => /\d|^sf\b/i.test(typed);

/** Half a code, as it is read out over the phone. Its four letters could as well be a name. */
export function waysToMatchHalfCode(typed: string): SQL[] {
  const half = bareCode(typed);
  const range = half.length === ORDER_CODE_LENGTH / 2 && orderCodesStarting(`SF${half}`);
  return range ? [between(orders.code, ...range), eq(sql`right(${orders.code}, 4)`, half)] : [];
}

function waysToMatch(db: Database, typed: string): (SQL | undefined)[] {
  const code = parseOrderCode(typed);
  if (looksLikeCode(typed)) {
    const part = containing(bareCode(typed));
    return [code ? eq(orders.code, code) : like(sql`replace(${orders.code}, '-', '')`, part)];
  }
  // A pilgrim's own traveller has their id and their name.
  const named = db.select({ id: travellers.id }).from(travellers).where(hasWords(travellers.name, typed));
  const carrying = db
    .select({ id: orderTravellers.orderId })
    .from(orderTravellers)
    .where(inArray(orderTravellers.travellerId, named));
  const renamedSince = db
    .select({ id: orderEvents.orderId })
    .from(orderEvents)
    .innerJoin(orderTravellers, eq(orderTravellers.orderId, orderEvents.orderId))
    .where(and(eq(orderEvents.kind, 'change_traveller'), hasWords(orderTravellers.name, typed)));
  return [
    inArray(orders.userId, named),
    // A partner knows who travels only until the order ends.
    ...[carrying, renamedSince].map((ids) => and(inArray(orders.id, ids), inArray(orders.status, tabStatuses.active))),
    ...(code ? [eq(orders.code, code)] : waysToMatchHalfCode(typed)),
  ];
}

/** The newest orders with this code or part of one, or with these words in the name of their pilgrim or a traveller. */
export function searchOrders(db: Database, typed: string, within: Within): Promise<{ id: string }[]> {
  return newestMatches(db, waysToMatch(db, typed), within);
}

export function newestWithin(db: Database, { where, limit }: Within): Promise<{ id: string }[]> {
  return db.select({ id: orders.id }).from(orders).where(where).orderBy(desc(orders.id)).limit(limit);
}

/** The newest orders that match in any of these ways. */
export async function newestMatches(
  db: Database,
  ways: (SQL | undefined)[],
  { where, limit }: Within,
): Promise<{ id: string }[]> {
  if (ways.length === 0) return [];
  // Each is a query of its own, because under an `or` none of them could use its index.
  const each = ways.map(
    (match) => sql`(select id from ${orders} where ${and(match, where) ?? sql`true`} order by id desc limit ${limit})`,
  );
  return (
    await db.execute<{ id: string }>(
      sql`select id from (${sql.join(each, sql` union `)}) as matches order by id desc limit ${limit}`,
    )
  ).rows;
}
