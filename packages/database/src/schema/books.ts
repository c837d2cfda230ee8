import { sql } from 'drizzle-orm';
import { bigint, boolean, check, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerAccounts, transferKinds } from '@sesafar/rules';
import { idr, moment } from '../columns';

/** One row, which says how far the books are. */
export const books = pgTable(
  'books',
  {
    single: boolean().primaryKey().default(true),
    /** The two tables of sums hold the ledger up to this `seq`. */
    summedSeq: bigint({ mode: 'number' }).notNull().default(0),
    /** No new transfer is dated before this. */
    openFrom: moment(),
    /** Follows `openFrom`, once the transfers that were under way when it moved have ended. */
    closedBefore: moment(),
  },
  () => [check('one_row_of_books', sql`single`)],
);

export const monthSums = pgTable(
  'month_sums',
  {
    /** `YYYY-MM`, in Jakarta. */
    month: text().notNull(),
    kind: text({ enum: transferKinds }).notNull(),
    fromAccount: text({ enum: ledgerAccounts }).notNull(),
    toAccount: text({ enum: ledgerAccounts }).notNull(),
    settledOutside: boolean().notNull(),
    amountIdr: idr().notNull(),
  },
  (t) => [
    primaryKey({
      name: 'one_sum_a_movement',
      columns: [t.month, t.kind, t.fromAccount, t.toAccount, t.settledOutside],
    }),
  ],
);

export const partnerSums = pgTable('partner_sums', {
  partnerId: uuid().primaryKey(),
  heldIdr: idr().notNull(),
  payableIdr: idr().notNull(),
  paidOutIdr: idr().notNull(),
});
