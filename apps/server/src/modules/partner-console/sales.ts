import { and, asc, eq, gte, lt, min, sql, type SQL } from 'drizzle-orm';
import { Refusal, type SalesMonth, type SalesPeriod } from '@sesafar/contract';
import { onlyRow, orders, salesEntries, type Database } from '@sesafar/database';
import { dayInJakarta, monthOf, monthsLater, startInJakarta } from '@sesafar/rules';
import type { Answer, Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { spend } from '../../rate-limit';
import type { Services } from '../../services';
import { spreadsheet, table } from '../../spreadsheet';
import { partnerIdOf, SPREADSHEETS } from './company';

const MAX_STATEMENT_ENTRIES = 20_000;

const startOf = (month: string): Date => startInJakarta(`${month}-01`);
export const monthAt = (moment: Date): string => monthOf(dayInJakarta(moment));

function spanOf({ until, months }: SalesPeriod, now: Date): { first: string; last: string; all: string[] } {
  const last = until ?? monthAt(now);
  const first = monthsLater(last, 1 - months);
  return { first, last, all: Array.from({ length: months }, (_, index) => monthsLater(first, index)) };
}

function entriesOf(partner: Viewer, first: string, last: string): SQL | undefined {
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

function addUp(month: string, entries: { amountIdr: number }[]): SalesMonth {
  const total = (some: typeof entries): number => some.reduce((sum, { amountIdr }) => sum + amountIdr, 0);
  const paid = entries.filter(({ amountIdr }) => amountIdr > 0);
  return {
    month,
    orders: paid.length,
    paidIdr: total(paid),
    refundedIdr: total(paid) - total(entries),
    netIdr: total(entries),
  };
}

/** Its months are added up from its own lines, so the two sheets agree even while money comes in. */
export async function getSalesStatement(
  { db, clock }: Services,
  partner: Viewer,
  period: SalesPeriod,
): Promise<Download> {
  await spend(db, SPREADSHEETS, partner.id);
  const { first, last, all } = spanOf(period, clock.now());
  const { at, amountIdr } = salesEntries;
  const entries = await db
    .select({ at, amountIdr, code: orders.code, title: orders.title, startDate: orders.startDate })
    .from(salesEntries)
    .innerJoin(orders, eq(orders.id, salesEntries.orderId))
    .where(entriesOf(partner, first, last))
    .orderBy(asc(at))
    .limit(MAX_STATEMENT_ENTRIES + 1);
  if (entries.length > MAX_STATEMENT_ENTRIES) throw new Refusal('too_many_rows', { limit: MAX_STATEMENT_ENTRIES });

  const { statement: say, order } = words[partner.language].partnerConsole;
  const lines = entries.map((entry) => ({ ...entry, date: dayInJakarta(entry.at) }));
  const months = all.map((month) =>
    addUp(
      month,
      lines.filter(({ date }) => monthOf(date) === month),
    ),
  );
  return spreadsheet(
    [say.title, ...new Set([first, last])].join(' '),
    table(
      say.byMonth,
      [...months, addUp(say.total, lines)],
      [
        { heading: say.month, width: 12, cell: (row) => row.month },
        { heading: say.orders, width: 16, cell: (row) => row.orders },
        { heading: say.paid, width: 20, cell: (row) => ({ idr: row.paidIdr }) },
        { heading: say.refunded, width: 20, cell: (row) => ({ idr: row.refundedIdr }) },
        { heading: say.net, width: 20, cell: (row) => ({ idr: row.netIdr }) },
      ],
    ),
    table(say.entries, lines, [
      { heading: say.date, width: 14, cell: ({ date }) => ({ date }) },
      { heading: order, width: 16, cell: (line) => line.code },
      { heading: say.offering, width: 46, cell: (line) => line.title },
      { heading: say.startDate, width: 14, cell: (line) => ({ date: line.startDate }) },
      { heading: say.paid, width: 20, cell: (line) => (line.amountIdr > 0 ? { idr: line.amountIdr } : null) },
      { heading: say.refunded, width: 20, cell: (line) => (line.amountIdr < 0 ? { idr: -line.amountIdr } : null) },
    ]),
  );
}
