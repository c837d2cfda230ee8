import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ledgerAccounts, transferKinds } from '@sesafar/rules';
import { idr, moment, sequence } from '../columns';
import { orderRef } from './orders';
import { userRef } from './people';

/** Every movement of money, once and for good. `Transfer` in the rules says what each column holds. */
export const ledger = pgTable(
  'ledger',
  {
    id: uuid().notNull(),
    seq: sequence(),
    kind: text({ enum: transferKinds }).notNull(),
    causeId: uuid().notNull(),
    at: moment().notNull(),
    fromAccount: text({ enum: ledgerAccounts }).notNull(),
    toAccount: text({ enum: ledgerAccounts }).notNull(),
    amountIdr: idr().notNull(),
    orderId: orderRef(),
    partnerId: uuid(),
    settledOutside: boolean().notNull().default(false),
    laterPart: boolean().notNull().default(false),
    userId: userRef(),
    /** Of that user's wallet. */
    balanceAfter: idr(),
    label: text().notNull().default(''),
    gatewayRef: text(),
  },
  (t) => [
    primaryKey({ name: 'one_transfer_a_cause', columns: [t.causeId, t.kind] }),
    index('ledger_by_order')
      .on(t.orderId)
      .where(sql`order_id is not null`),
    index('ledger_in_order').on(t.seq),
    // Checkout writes to neither of these two.
    index('ledger_of_partner_accounts')
      .on(t.partnerId, t.seq)
      .where(sql`(from_account = 'partner' or to_account = 'partner') and not settled_outside`),
    index('later_parts')
      .on(t.at, t.partnerId)
      .where(sql`later_part`),
    // These two hold all that sales are summed from.
    index('ledger_by_time').on(t.at, t.kind, t.amountIdr, t.partnerId),
    index('ledger_by_partner')
      .on(t.partnerId, t.at, t.kind, t.amountIdr)
      .where(sql`partner_id is not null`),
    index('ledger_by_wallet')
      .on(t.userId, t.seq)
      .where(sql`user_id is not null`),
    index('ledger_by_wallet_and_kind')
      .on(t.userId, t.kind, t.seq)
      .where(sql`user_id is not null`),
    check('transfer_is_positive', sql`amount_idr > 0`),
    check('wallet_took_the_transfer', sql`(user_id is null) = (balance_after is null)`),
  ],
);
