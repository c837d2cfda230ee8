import { sql } from 'drizzle-orm';
import { boolean, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { BankAccount } from '@sesafar/contract';
import { moment, primaryId } from '../columns';
import { partnerRef } from './staff';

export const partnerBankAccounts = pgTable('partner_bank_accounts', {
  partnerId: partnerRef().primaryKey(),
  bankName: text().notNull(),
  accountNo: text().notNull(),
  accountName: text().notNull(),
  changedAt: moment().notNull(),
});

/** A bank transfer to a partner. Its amount and its time are in the ledger, where its id is the cause. */
export const payouts = pgTable(
  'payouts',
  {
    id: primaryId(),
    partnerId: partnerRef().notNull(),
    transferRef: text().notNull(),
    /** It was more than was payable. */
    advance: boolean().notNull(),
    /** Null where the partner had named none. */
    bankAccount: jsonb().$type<BankAccount>(),
  },
  (t) => [uniqueIndex('one_payout_a_reference').on(t.partnerId, sql`lower(transfer_ref)`)],
);
