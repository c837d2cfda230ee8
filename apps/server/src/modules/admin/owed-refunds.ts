import { and, eq, getTableColumns, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { orders, refunds, users, type Database } from '@sesafar/database';
import { DAY_MS, later, strayReasons } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { contactOf } from './contact';

export const isStray = inArray(refunds.reason, strayReasons);
export const isStuck = (now: Date): SQL | undefined =>
  and(eq(refunds.state, 'pending'), lte(refunds.createdAt, later(now, -DAY_MS)));

function selectRefunds(db: Database) {
  return db
    .select({
      ...getTableColumns(refunds),
      payer: contactOf(users),
      payerSuspended: sql<boolean>`${users.status} = 'suspended'`,
      orderCode: orders.code,
    })
    .from(refunds)
    .innerJoin(users, eq(users.id, refunds.payerId))
    .leftJoin(orders, eq(orders.id, refunds.orderId));
}

export function listOwedRefunds(
  { db, clock }: Services,
  _admin: Viewer,
  { view, ...page }: Parsed<'listOwedRefunds'>,
): Promise<Answer<'listOwedRefunds'>> {
  const which =
    view === 'stray'
      ? { where: isStray }
      : { where: view === 'stuck' ? isStuck(clock.now()) : eq(refunds.state, view), oldestFirst: true };
  return selectPage(selectRefunds(db), { by: [refunds.id], ...which }, page);
}

export async function readOwedRefund(db: Database, id: string): Promise<Answer<'getOwedRefund'>> {
  return found(await selectRefunds(db).where(eq(refunds.id, id)));
}
