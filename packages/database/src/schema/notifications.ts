import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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

/** Notifications that are also to go by e-mail or SMS, until a batch of them is handed to the job queue. */
export const outbox = pgTable('outbox', {
  notificationId: bigint({ mode: 'number' }).primaryKey(),
  userId: uuid().notNull(),
});
