import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { userRef } from './people';

export const files = pgTable(
  'files',
  {
    key: uuid().primaryKey(),
    ownerId: userRef().notNull(),
    mediaType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** Null until the file is attached, and never changed after. */
    purpose: text({
      enum: ['document', 'offering_photo', 'cover', 'voucher', 'chat', 'letter', 'ticket', 'visa', 'shared_copy'],
    }),
    /** The ThumbHash of a picture that was also stored in the sizes for public display. */
    placeholder: text(),
    createdAt: moment().notNull(),
  },
  (t) => [
    index('files_by_owner').on(t.ownerId),
    index('files_unattached')
      .on(t.createdAt)
      .where(sql`purpose is null`),
  ],
);

/** One row, by which a server can tell whether its secret is the one that encrypted the files. */
export const fileSecretCheck = pgTable('file_secret_check', {
  single: boolean().primaryKey().default(true),
  fingerprint: text().notNull(),
});
