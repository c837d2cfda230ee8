import { bookLines, holders, type BookLine, type MonthBooks } from '@sesafar/contract';
import { dayInJakarta, type Language } from '@sesafar/rules';
import { words } from '../locales';
import type { MonthSum } from '../modules/finance/month-lines';
import { spreadsheet, table, type Column } from './spreadsheet';

type Reference = 'code' | 'partnerName' | 'walletName' | 'gatewayRef' | 'refundKey' | 'bankRef';
type Entry = Omit<MonthSum, 'month'> & Record<Reference, string | null> & { at: string; seq: number };

interface Ledger extends Pick<MonthBooks, 'month' | 'lines'> {
  /** A list of entries, oldest first. */
  entriesJson: string;
  language: Language;
}

const timeInJakarta = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium', timeZone: 'Asia/Jakarta' });

export function ledgerSheet({ entriesJson, month, lines, language }: Ledger): Promise<Buffer> {
  const { finance: say, papers } = words[language];
  return spreadsheet(
    table(say.summary, bookLines, [
      { heading: month, width: 34, cell: (line) => say.lines[line] },
      ...[...holders, 'total' as const].map((holder): Column<BookLine> => ({
        heading: say.holders[holder],
        width: 22,
        cell: (line) => ({ idr: lines[line][holder] }),
      })),
    ]),
    table(say.ledger, JSON.parse(entriesJson) as Entry[], [
      { heading: say.number, width: 10, cell: ({ seq }) => seq },
      { heading: say.date, width: 14, cell: ({ at }) => ({ date: dayInJakarta(new Date(at)) }) },
      { heading: say.time, width: 12, cell: ({ at }) => timeInJakarta.format(new Date(at)) },
      {
        heading: say.purpose,
        width: 28,
        cell: ({ kind, fromAccount, toAccount }) =>
          fromAccount === 'wallet' && toAccount === 'bank' ? say.lines.walletPayouts : say.kinds[kind],
      },
      { heading: say.from, width: 18, cell: ({ fromAccount }) => say.accounts[fromAccount] },
      { heading: say.to, width: 18, cell: ({ toAccount }) => say.accounts[toAccount] },
      { heading: say.amount, width: 18, cell: ({ amountIdr }) => ({ idr: amountIdr }) },
      { heading: papers.code, width: 16, cell: ({ code }) => code },
      { heading: papers.partner, width: 28, cell: ({ partnerName }) => partnerName },
      { heading: say.walletOf, width: 28, cell: ({ walletName }) => walletName },
      { heading: say.gatewayRef, width: 38, cell: ({ gatewayRef }) => gatewayRef },
      { heading: say.refundKey, width: 38, cell: ({ refundKey }) => refundKey },
      { heading: say.bankRef, width: 24, cell: ({ bankRef }) => bankRef },
      { heading: say.lines.settledOutside, width: 28, cell: ({ settledOutside }) => (settledOutside ? say.yes : null) },
    ]),
  );
}
