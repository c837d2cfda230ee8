import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment, sequence } from '../columns';
import { userRef } from './people';

export const notifications = pgTable(
  'notifications',
  {
    id: sequence(),
    userId: userRef().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    index('notifications_unread')
      .on(t.userId)
      .where(sql`not read`),
  ],
);
