import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { slots } from './catalog';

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
