import { z } from 'zod';

export const MAX_LEDGER_ROWS = 30_000;

/** Those to whom the money that the operator holds belongs. */
export const holders = ['wallets', 'orders', 'refundsOwed', 'partners', 'operator'] as const;
export type Holder = (typeof holders)[number];

/** For each holder, `opening` and the lines after it add up to `closing`. */
export const bookLines = [
  'opening',
  'moneyIn',
  'walletPayments',
  'refunds',
  'endedOrders',
  'commission',
  'payouts',
  'walletPayouts',
  'settledOutside',
  'closing',
] as const;
export type BookLine = (typeof bookLines)[number];

/** Rupiah, below 0 where they left that holder. The `total` of a line that only moves money between holders is 0. */
const split = z.record(z.enum([...holders, 'total']), z.number());
export type Split = z.output<typeof split>;

export const monthBooks = z.object({
  month: z.string(),
  /** Nothing in it can change any more. */
  closed: z.boolean(),
  firstMonth: z.string().nullable(),
  lines: z.record(z.enum(bookLines), split),
  /** What the gateway's and the bank's own statements should show for the month. */
  outside: z.object({ gatewayInIdr: z.number(), gatewayOutIdr: z.number(), bankOutIdr: z.number() }),
});
export type MonthBooks = z.output<typeof monthBooks>;
