import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids grow with time, so "newest first" is `order by id desc` and an id is its own cursor. */
export const newId = (): string => v7();

// A `statement` would keep the first id that this made: give it `newId()` as a value.
export const primaryId = () => uuid().primaryKey().$defaultFn(newId);

/** Has no default, because the time comes from the server's clock and not the database's. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const idr = () => bigint({ mode: 'number' });

/** Counts up in the order of writing, even when the clocks of two servers disagree. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
