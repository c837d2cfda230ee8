import { bigint, index, integer, jsonb, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** All that is remembered of a request: which record it made or added to, and how many it added. */
export interface Made {
  id: string;
  count?: number;
}

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    route: text().notNull(),
    key: text().notNull(),
    inputHash: text().notNull(),
    result: jsonb().$type<Made>(),
    createdAt: moment().notNull().defaultNow(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.route, t.key] }), index('idempotency_keys_by_age').on(t.createdAt)],
);

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
