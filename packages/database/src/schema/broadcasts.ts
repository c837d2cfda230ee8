import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { broadcastAudiences, broadcastTargets } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { slots } from './catalog';
import { userRef } from './people';

export const broadcasts = pgTable(
  'broadcasts',
  {
    id: primaryId(),
    authorId: userRef().notNull(),
    audience: text({ enum: broadcastAudiences }).notNull(),
    slotId: uuid().references(() => slots.id),
    title: text().notNull(),
    body: text().notNull(),
    target: text({ enum: broadcastTargets }).notNull(),
    recipientCount: integer().notNull(),
    sentCount: integer().notNull().default(0),
    /** It goes out in the order of user ids, and has reached everyone up to this one. */
    lastUserId: uuid(),
    createdAt: moment().notNull(),
    finishedAt: moment(),
  },
  (t) => [
    index('broadcasts_under_way')
      .on(t.id)
      .where(sql`finished_at is null`),
  ],
);
