import { date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { cities, tripEntryKinds } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { userRef } from './people';

export const tripEntries = pgTable(
  'trip_entries',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    kind: text({ enum: tripEntryKinds }).notNull(),
    title: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    time: text(),
    city: text({ enum: cities }),
    note: text().notNull(),
    /** A calendar takes a change to an event only if this has risen. */
    revision: integer().notNull().default(0),
    /** A removed entry keeps its dates and none of its words, so that the calendar file can call it off. */
    removedAt: moment(),
  },
  (t) => [index('trip_entries_by_user').on(t.userId, t.endDate)],
);
