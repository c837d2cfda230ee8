import { and, desc, eq, ilike, inArray, like, sql, type SQL } from 'drizzle-orm';
import { orders, orderTravellers, travellers, type Database } from '@sesafar/database';
import { parseOrderCode, tabStatuses } from '@sesafar/rules';

const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** No name holds a digit or starts like a code. */
const PART_OF_CODE = /\d|^sf\b/i;

function waysToMatch(db: Database, typed: string): (SQL | undefined)[] {
  const code = parseOrderCode(typed);
  if (PART_OF_CODE.test(typed)) {
    const part = containing(typed.toUpperCase().replace(/[\s-]/g, ''));
    return [code ? eq(orders.code, code) : like(sql`replace(${orders.code}, '-', '')`, part)];
  }
  // A pilgrim's own traveller has their id and their name.
  const named = db
    .select({ id: travellers.id })
    .from(travellers)
    .where(and(...typed.split(/\s+/).map((word) => ilike(travellers.name, containing(word)))));
  const carrying = db
    .select({ id: orderTravellers.orderId })
    .from(orderTravellers)
    .where(inArray(orderTravellers.travellerId, named));
  return [
    inArray(orders.userId, named),
    // A partner knows who travels only until the order ends.
    and(inArray(orders.id, carrying), inArray(orders.status, tabStatuses.active)),
    ...(code ? [eq(orders.code, code)] : []),
  ];
}

/** The newest orders with this code or part of one, or with these words in the name of their pilgrim or a traveller. */
export async function searchOrders(
  db: Database,
  typed: string,
  { where, limit }: { where: SQL | undefined; limit: number },
): Promise<{ id: string }[]> {
  const ids = new Set<string>();
  // Asked one by one, because under an `or` none of them could use its index.
  for (const match of waysToMatch(db, typed)) {
    const rows = await db
      .select({ id: orders.id })
      .from(orders)
      .where(and(match, where))
      .orderBy(desc(orders.id))
      .limit(limit);
    for (const { id } of rows) ids.add(id);
  }
  return [...ids]
    .sort()
    .reverse()
    .slice(0, limit)
    .map((id) => ({ id }));
}
