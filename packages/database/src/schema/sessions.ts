import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './people';

/** The one unused code of each target. */
export const signInCodes = pgTable('sign_in_codes', {
  target: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  sentAt: moment().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /** The generation of the newest refresh token. */
    generation: integer().notNull().default(0),
    usedAt: moment().notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);

/** Older generations are kept so that their reuse is recognised. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
  },
  (t) => [index('refresh_tokens_by_session').on(t.sessionId)],
);
