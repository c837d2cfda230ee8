import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { BankAccount } from '@sesafar/contract';
import { paymentMethods, paymentStates, refundReasons, refundStates } from '@sesafar/rules';
import { idr, moment, primaryId } from '../columns';
import { orderRef } from './orders';
import { userRef } from './people';

/** Its id is random, since knowing it is all that a holder needs. */
export const paymentLinks = pgTable(
  'payment_links',
  {
    id: uuid().primaryKey(),
    orderId: orderRef().notNull(),
    amountIdr: idr().notNull(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
    withdrawnAt: moment(),
  },
  (t) => [index('payment_links_by_order').on(t.orderId)],
);

/** One attempt to pay. Its id is the charge's reference at the gateway. Without an order it is a top-up. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    orderId: orderRef(),
    payerId: userRef().notNull(),
    method: text({ enum: paymentMethods }).notNull(),
    linkId: uuid().references(() => paymentLinks.id),
    channel: text(),
    state: text({ enum: paymentStates }).notNull().default('open'),
    amountIdr: idr().notNull(),
    receivedIdr: idr().notNull().default(0),
    applied: boolean().notNull().default(false),
    /** It paid for an order before the ledger existed, so its partner is never owed it. */
    settledOutside: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
    /** When to ask the gateway about it next. */
    checkAt: moment(),
    settledAt: moment(),
  },
  (t) => [
    index('payments_by_order').on(t.orderId),
    index('payments_to_check')
      .on(t.checkAt)
      .where(sql`check_at is not null`),
    index('payments_by_payer').on(t.payerId),
  ],
);

/** Its id is the key under which the gateway is asked, however often. */
export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    orderId: orderRef(),
    payerId: userRef().notNull(),
    method: text({ enum: paymentMethods }).notNull(),
    amountIdr: idr().notNull(),
    reason: text({ enum: refundReasons }).notNull(),
    state: text({ enum: refundStates }).notNull().default('pending'),
    bankAccount: jsonb().$type<BankAccount>(),
    transferRef: text(),
    createdAt: moment().notNull(),
    retryAt: moment().notNull(),
    sentAt: moment(),
  },
  (t) => [
    index('refunds_by_order').on(t.orderId),
    index('refunds_by_payer').on(t.payerId, t.id),
    index('refunds_owed')
      .on(t.state, t.retryAt)
      .where(sql`state <> 'sent'`),
    index('refunds_by_hand')
      .on(t.state, t.id)
      .where(sql`state in ('needs_account', 'to_transfer')`),
    index('stray_refunds')
      .on(t.id)
      .where(sql`reason in ('late', 'duplicate', 'wrong_amount')`),
    check('refund_is_positive', sql`amount_idr > 0`),
  ],
);

/** The running balance of a wallet's account in the ledger, by which PostgreSQL refuses an overdraft. */
export const wallets = pgTable('wallets', { userId: userRef().primaryKey(), balanceIdr: idr().notNull() }, () => [
  check('balance_not_negative', sql`balance_idr >= 0`),
]);
