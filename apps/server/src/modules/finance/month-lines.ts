import { bookLines, holders, type BookLine, type Holder, type MonthBooks, type Split } from '@sesafar/contract';
import type { monthSums } from '@sesafar/database';
import type { CalendarMonth, LedgerAccount } from '@sesafar/rules';

export type MonthSum = typeof monthSums.$inferSelect;

const holderOf: Partial<Record<LedgerAccount, Holder>> = {
  wallet: 'wallets',
  order: 'orders',
  refunds: 'refundsOwed',
  partner: 'partners',
  commission: 'operator',
};

function lineOf({ kind, fromAccount, toAccount }: MonthSum): BookLine {
  if (fromAccount === 'gateway') return 'moneyIn';
  if (kind === 'payment') return toAccount === 'bank' ? 'walletPayouts' : 'walletPayments';
  if (kind === 'commission' || kind === 'commission_back') return 'commission';
  if (kind === 'payout') return 'payouts';
  return kind === 'share' ? 'endedOrders' : 'refunds';
}

const nothing = (): Split => Object.fromEntries([...holders, 'total'].map((holder) => [holder, 0])) as Split;

/** A month's books, from the ledger's sums for it and for all months before it. */
export function monthLines(sums: MonthSum[], month: CalendarMonth): Pick<MonthBooks, 'lines' | 'outside'> {
  const lines = Object.fromEntries(bookLines.map((line) => [line, nothing()])) as MonthBooks['lines'];
  const outside = { gatewayInIdr: 0, gatewayOutIdr: 0, bankOutIdr: 0 };

  function add(sum: MonthSum, line: BookLine, holder: Holder, amountIdr: number): void {
    for (const split of [lines[sum.month === month ? line : 'opening'], lines.closing]) {
      split[holder] += amountIdr;
      split.total += amountIdr;
    }
  }

  function post(sum: MonthSum, account: LedgerAccount, amountIdr: number): void {
    const holder = holderOf[account];
    if (!holder) return;
    add(sum, lineOf(sum), holder, amountIdr);
    // Such money moved, but is never held or payable, so it leaves the books as it arrives.
    if (sum.settledOutside && (holder === 'orders' || holder === 'partners'))
      add(sum, 'settledOutside', holder, -amountIdr);
  }

  for (const sum of sums) {
    const { fromAccount, toAccount, amountIdr } = sum;
    post(sum, fromAccount, -amountIdr);
    post(sum, toAccount, amountIdr);
    if (sum.month !== month) continue;
    if (fromAccount === 'gateway') outside.gatewayInIdr += amountIdr;
    if (toAccount === 'gateway' || toAccount === 'bank') outside[`${toAccount}OutIdr`] += amountIdr;
  }
  return { lines, outside };
}
