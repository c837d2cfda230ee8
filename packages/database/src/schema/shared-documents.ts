import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { documentTypes } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { documents } from './documents';
import { orderRef } from './orders';
import { travellers, userRef } from './people';

/** Leave to open a document, and no second file. The row outlasts that leave, so that its owner keeps the openings. */
export const sharedDocuments = pgTable(
  'shared_documents',
  {
    id: primaryId(),
    orderId: orderRef().notNull(),
    ownerId: userRef().notNull(),
    /** Null once it is taken back, replaced or deleted. */
    documentId: uuid().references(() => documents.id, { onDelete: 'set null' }),
    travellerId: uuid()
      .notNull()
      .references(() => travellers.id),
    type: text({ enum: documentTypes }).notNull(),
    sharedAt: moment().notNull(),
  },
  (t) => [
    index('shared_documents_by_order').on(t.orderId, t.id),
    index('shared_documents_by_owner').on(t.ownerId, t.id),
    uniqueIndex('one_copy_an_order')
      .on(t.documentId, t.orderId)
      .where(sql`document_id is not null`),
  ],
);

export const copyOpenings = pgTable(
  'copy_openings',
  {
    id: primaryId(),
    copyId: uuid()
      .notNull()
      .references(() => sharedDocuments.id, { onDelete: 'cascade' }),
    readerId: userRef().notNull(),
    at: moment().notNull(),
  },
  (t) => [index('openings_by_copy').on(t.copyId, t.id)],
);
