import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** One row for each way in which the app has crashed. Nothing in it leads to a person or a device. */
export const crashes = pgTable('crashes', {
  /** A hash of the report. */
  fingerprint: text().primaryKey(),
  kind: text().notNull(),
  platform: text().notNull(),
  appVersion: text().notNull(),
  name: text().notNull(),
  message: text().notNull(),
  stack: text().notNull(),
  count: integer().notNull(),
  firstAt: moment().notNull(),
  lastAt: moment().notNull(),
});
