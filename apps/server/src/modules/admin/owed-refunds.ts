import { and, eq, getTableColumns, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { orders, refunds, users, type Database } from '@sesafar/database';
import { DAY_MS, later, strayReasons } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import { onDays, sortedAs } from '../../http/table-query';
import type { Services } from '../../services';
import { contactOf } from './contact';

export const isStray = inArray(refunds.reason, strayReasons);
export const isStuck = (now: Date): SQL | undefined =>
  and(eq(refunds.state, 'pending'), lte(refunds.createdAt, later(now, -DAY_MS)));

function inView(view: Parsed<'listOwedRefunds'>['view'], now: Date): SQL | undefined {
  if (view === 'all') return undefined;
  if (view === 'stray') return isStray;
  return view === 'stuck' ? isStuck(now) : eq(refunds.state, view);
}

function selectRefunds(db: Database) {
  return db
    .select({
      ...getTableColumns(refunds),
      name: users.name,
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
  const isQueue = view !== 'stray' && view !== 'all';
  const where = and(inView(view, clock.now()), onDays(refunds.createdAt, page));
  const order = sortedAs(page, refunds.id, { name: users.name, amountIdr: refunds.amountIdr, state: refunds.state });
  return selectPage(selectRefunds(db), { oldestFirst: isQueue, ...order, where }, page);
}

export async function readOwedRefund(db: Database, id: string): Promise<Answer<'getOwedRefund'>> {
  return found(await selectRefunds(db).where(eq(refunds.id, id)));
}
