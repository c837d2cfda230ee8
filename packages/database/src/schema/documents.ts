import { relations, sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { documentStates, documentTypes } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { files } from './files';
import { travellers, userRef } from './people';

/** Only current versions. Replacing a document deletes its row and file, so no old passport scan lingers. */
export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    travellerId: uuid()
      .notNull()
      .references(() => travellers.id),
    type: text({ enum: documentTypes }).notNull(),
    label: text(),
    fileKey: uuid()
      .notNull()
      .unique('one_document_a_file')
      .references(() => files.key),
    mediaType: text().notNull(),
    expiryDate: date(),
    passportNo: text(),
    issuedDate: date(),
    state: text({ enum: documentStates }).notNull().default('uploaded'),
    rejectReason: text(),
    /** The traveller's next departure, which is its place in the verification queue. */
    departsOn: date(),
    createdAt: moment().notNull(),
  },
  (t) => [
    index('documents_by_user').on(t.userId, t.id),
    index('documents_by_traveller').on(t.travellerId),
    index('passports_by_number')
      .on(t.passportNo)
      .where(sql`passport_no is not null`),
    index('documents_by_departure')
      .on(sql`coalesce(departs_on, 'infinity')`, t.id)
      .where(sql`state = 'uploaded'`),
    index('documents_by_wait')
      .on(t.createdAt)
      .where(sql`state = 'uploaded'`),
    uniqueIndex('one_document_a_type')
      .on(t.travellerId, t.type)
      .where(sql`type <> 'other'`),
  ],
);

export const documentRelations = relations(documents, ({ one }) => ({
  traveller: one(travellers, { fields: [documents.travellerId], references: [travellers.id] }),
}));

export const travellerRelations = relations(travellers, ({ many }) => ({ documents: many(documents) }));
