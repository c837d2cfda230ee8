import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequence } from '../columns';
import { files } from './files';
import { orderRef } from './orders';

/** What a partner hands the pilgrim through an order: a ticket, a visa, a hotel's confirmation. */
export const orderFiles = pgTable(
  'order_files',
  {
    key: uuid()
      .primaryKey()
      .references(() => files.key, { onDelete: 'cascade' }),
    orderId: orderRef().notNull(),
    seq: sequence(),
    title: text().notNull(),
  },
  (t) => [index('order_files_by_order').on(t.orderId, t.seq)],
);
