import { asc, eq } from 'drizzle-orm';
import { Refusal, type SalesMonth, type SalesPeriod } from '@sesafar/contract';
import { orders, salesEntries } from '@sesafar/database';
import { dayInJakarta, monthOf } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { spend } from '../../rate-limit';
import type { Services } from '../../services';
import { spreadsheet, table } from '../../spreadsheet';
import { SPREADSHEETS } from './company';
import { entriesOf, spanOf } from './sales';

const MAX_STATEMENT_ENTRIES = 20_000;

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
