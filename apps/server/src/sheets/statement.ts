import { type SalesMonth } from '@sesafar/contract';
import { dayInJakarta, type Language } from '@sesafar/rules';
import { words, type Words } from '../locales';
import { spreadsheet, table } from './spreadsheet';

interface Entry {
  at: string;
  kind: 'payment' | 'refund';
  purpose: keyof Words['finance']['purposes'];
  amountIdr: number;
  code: string;
  title: string;
  startDate: string;
}

interface Statement {
  /** A list of entries, oldest first. */
  entriesJson: string;
  /** The last is the total. */
  months: SalesMonth[];
  language: Language;
}

export function statementSheet({ entriesJson, months, language }: Statement): Promise<Buffer> {
  const { finance, partnerConsole } = words[language];
  const { statement: say, order } = partnerConsole;
  const lines = (JSON.parse(entriesJson) as Entry[]).map((entry) => ({
    ...entry,
    date: dayInJakarta(new Date(entry.at)),
  }));
  return spreadsheet(
    table(say.byMonth, months, [
      { heading: say.month, width: 12, cell: (row) => row.month },
      { heading: say.orders, width: 16, cell: (row) => row.orders },
      { heading: say.paid, width: 20, cell: (row) => ({ idr: row.paidIdr }) },
      { heading: say.refunded, width: 20, cell: (row) => ({ idr: row.refundedIdr }) },
      { heading: say.net, width: 20, cell: (row) => ({ idr: row.netIdr }) },
    ]),
    table(say.entries, lines, [
      { heading: say.date, width: 14, cell: ({ date }) => ({ date }) },
      { heading: order, width: 16, cell: (line) => line.code },
      { heading: say.offering, width: 46, cell: (line) => line.title },
      { heading: say.startDate, width: 14, cell: (line) => ({ date: line.startDate }) },
      { heading: finance.purpose, width: 30, cell: (line) => finance.purposes[line.purpose] },
      { heading: say.paid, width: 20, cell: (line) => (line.kind === 'payment' ? { idr: line.amountIdr } : null) },
      { heading: say.refunded, width: 20, cell: (line) => (line.kind === 'refund' ? { idr: line.amountIdr } : null) },
    ]),
  );
}
