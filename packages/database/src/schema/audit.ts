import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AuditDetails } from '@sesafar/contract';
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
    /** Whose account, document, order or money the subject is. It outlasts a document that is replaced. */
    aboutId: uuid(),
    details: jsonb().$type<AuditDetails>().notNull().default({}),
    note: text().notNull().default(''),
    at: moment().notNull(),
  },
  (t) => [
    index('audit_by_actor').on(t.actorId, t.id),
    index('audit_by_subject').on(t.subjectId, t.id),
    index('audit_by_person').on(t.aboutId, t.id),
  ],
);
