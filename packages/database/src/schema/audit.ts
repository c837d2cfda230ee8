import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './people';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: primaryId(),
    actorId: userRef().notNull(),
    /** The name of the route that was called. */
    action: text().notNull(),
    subjectId: text(),
    note: text().notNull().default(''),
    at: moment().notNull(),
  },
  (t) => [index('audit_by_actor').on(t.actorId, t.id), index('audit_by_subject').on(t.subjectId, t.id)],
);
