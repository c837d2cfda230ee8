import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './people';

/**
 * A target has one unused code for each device that it knows, and one for all others. A code that has signed a device
 * in stays until it lapses, with that session's id as its `deviceHash`.
 */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    target: text().notNull(),
    deviceHash: text().notNull().default(''),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    sentAt: moment().notNull(),
  },
  (t) => [primaryKey({ columns: [t.target, t.deviceHash] })],
);

/** The devices from which an account has signed in. */
export const knownDevices = pgTable(
  'known_devices',
  { userId: userRef().notNull(), deviceHash: text().notNull(), usedAt: moment().notNull() },
  (t) => [primaryKey({ columns: [t.userId, t.deviceHash] })],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /** The generation of the newest refresh token. */
    generation: integer().notNull().default(0),
    deviceName: text().notNull().default(''),
    deviceHash: text(),
    createdAt: moment().notNull().defaultNow(),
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

/** The last tokens of sessions that were ended, so that their devices can be told so. They lead to no account. */
export const endedTokens = pgTable('ended_tokens', { tokenHash: text().primaryKey(), endedAt: moment().notNull() });
