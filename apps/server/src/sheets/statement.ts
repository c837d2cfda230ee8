import { type SalesMonth } from '@sesafar/contract';
import { dayInJakarta, monthOf, type Language } from '@sesafar/rules';
import { words } from '../locales';
import { spreadsheet, table } from './spreadsheet';

interface Entry {
  at: string;
  amountIdr: number;
  code: string;
  title: string;
  startDate: string;
}

interface Statement {
  /** A list of entries, oldest first. */
  entriesJson: string;
  monthsShown: string[];
  language: Language;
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
export function statementSheet({ entriesJson, monthsShown, language }: Statement): Promise<Buffer> {
  const { statement: say, order } = words[language].partnerConsole;
  const lines = (JSON.parse(entriesJson) as Entry[]).map((entry) => ({
    ...entry,
    date: dayInJakarta(new Date(entry.at)),
  }));
  const months = monthsShown.map((month) =>
    addUp(
      month,
      lines.filter(({ date }) => monthOf(date) === month),
    ),
  );
  return spreadsheet(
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
