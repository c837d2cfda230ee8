import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { reportKinds, reportReasons, reportStates } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { offerings } from './catalog';
import { userRef } from './people';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userRef().notNull(),
    kind: text({ enum: reportKinds }).notNull(),
    /** The review, the offering, or the chat that holds the message. */
    subjectId: uuid().notNull(),
    /** The message's number, and 0 for anything else. */
    seq: integer().notNull(),
    /** The offering that the review or the chat is about. */
    offeringId: uuid()
      .notNull()
      .references(() => offerings.id),
    reason: text({ enum: reportReasons }).notNull(),
    note: text().notNull(),
    state: text({ enum: reportStates }).notNull().default('open'),
    createdAt: moment().notNull(),
    decidedAt: moment(),
  },
  (t) => [
    index('reports_by_state').on(t.state, t.id),
    index('reports_by_reporter').on(t.reporterId),
    uniqueIndex('one_open_report')
      .on(t.subjectId, t.seq, t.reporterId)
      .where(sql`state = 'open'`),
  ],
);
