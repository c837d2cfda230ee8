import { and, asc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { arg, orders, statement } from '@sesafar/database';
import { DAY_MS, later, MAX_UNPAID_HOLDS, MAX_UNPAID_HOLDS_A_DAY, MAX_UNPAID_SEATS } from '@sesafar/rules';
import { tooSoon } from '../../rate-limit';
import type { Transaction } from '../../transaction';

const neverPaidBy = (bookerId: string | SQL): SQL | undefined =>
  and(eq(orders.bookerId, bookerId), isNull(orders.answerBy));

export const isHeldBy = (bookerId: string): SQL | undefined =>
  and(neverPaidBy(bookerId), eq(orders.status, 'awaiting_payment'));

const selectUnpaid = statement((db) => {
  const { status, quantity, createdAt, expiresAt } = orders;
  return db
    .select({ status, quantity, createdAt, expiresAt })
    .from(orders)
    .where(and(neverPaidBy(arg('bookerId')), gt(createdAt, arg('since'))))
    .orderBy(asc(createdAt));
});

/** A hold costs nothing, so these keep one account from taking a departure off sale. The booker's lock is held. */
export async function refuseAnotherHold(tx: Transaction, bookerId: string, seats: number): Promise<void> {
  const since = later(tx.now, -DAY_MS);
  const unpaid = await selectUnpaid(tx, { bookerId, since });
  const live = unpaid.filter(({ status, expiresAt }) => status === 'awaiting_payment' && expiresAt > tx.now);
  if (live.length >= MAX_UNPAID_HOLDS) throw new Refusal('too_many_holds', { limit: MAX_UNPAID_HOLDS, of: 'holds' });
  if (live.reduce((sum, { quantity }) => sum + quantity, seats) > MAX_UNPAID_SEATS)
    throw new Refusal('too_many_holds', { limit: MAX_UNPAID_SEATS, of: 'seats' });
  const oldestCounted = unpaid.at(-MAX_UNPAID_HOLDS_A_DAY);
  if (oldestCounted) throw tooSoon(oldestCounted.createdAt.getTime() - since.getTime(), 'unpaid_holds');
}
