import { and, eq, gte, lt, min, sql, type SQL } from 'drizzle-orm';
import type { SalesMonth, SalesPeriod } from '@sesafar/contract';
import { onlyRow, salesEntries, type Database } from '@sesafar/database';
import { dayInJakarta, monthOf, monthsLater, startInJakarta } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { partnerIdOf } from './company';

const startOf = (month: string): Date => startInJakarta(`${month}-01`);
export const monthAt = (moment: Date): string => monthOf(dayInJakarta(moment));

export function spanOf({ until, months }: SalesPeriod, now: Date): { first: string; last: string; all: string[] } {
  const last = until ?? monthAt(now);
  const first = monthsLater(last, 1 - months);
  return { first, last, all: Array.from({ length: months }, (_, index) => monthsLater(first, index)) };
}

export function entriesOf(partner: Viewer, first: string, last: string): SQL | undefined {
  const { partnerId, at } = salesEntries;
  return and(eq(partnerId, partnerIdOf(partner)), gte(at, startOf(first)), lt(at, startOf(monthsLater(last, 1))));
}

export const salesSums = {
  orders: sql`count(*) filter (where amount_idr > 0)`.mapWith(Number),
  paidIdr: sql`coalesce(sum(amount_idr) filter (where amount_idr > 0), 0)`.mapWith(Number),
  refundedIdr: sql`coalesce(-sum(amount_idr) filter (where amount_idr < 0), 0)`.mapWith(Number),
};

export async function sumMonth(db: Database, partner: Viewer, month: string): Promise<SalesMonth> {
  const sums = onlyRow(
    await db
      .select(salesSums)
      .from(salesEntries)
      .where(entriesOf(partner, month, month)),
  );
  return { month, ...sums, netIdr: sums.paidIdr - sums.refundedIdr };
}

export async function getSales(
  { db, clock }: Services,
  partner: Viewer,
  period: SalesPeriod,
): Promise<Answer<'getSales'>> {
  const months = [];
  for (const month of spanOf(period, clock.now()).all) months.push(await sumMonth(db, partner, month));
  const { firstAt } = onlyRow(
    await db
      .select({ firstAt: min(salesEntries.at) })
      .from(salesEntries)
      .where(eq(salesEntries.partnerId, partnerIdOf(partner))),
  );
  return { months, firstMonth: firstAt && monthAt(firstAt) };
}
