import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idr, moment, primaryId } from '../columns';
import { slots } from './catalog';
import { orderRef } from './orders';

/** A line of a partner's statement. It repeats a payment or a refund, so that a month is summed from one index. */
export const salesEntries = pgTable(
  'sales_entries',
  {
    orderId: orderRef().notNull(),
    partnerId: uuid().notNull(),
    at: moment().notNull(),
    /** Negative for a refund. */
    amountIdr: idr().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.amountIdr] }),
    index('sales_by_partner').on(t.partnerId, t.at, t.amountIdr),
  ],
);

export const announcements = pgTable(
  'announcements',
  {
    id: primaryId(),
    slotId: uuid()
      .notNull()
      .references(() => slots.id),
    text: text().notNull(),
    recipients: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [index('announcements_by_slot').on(t.slotId, t.id)],
);
