import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { offerings, partners } from './catalog';
import { orderRef } from './orders';
import { userRef } from './people';

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    orderId: orderRef().notNull().unique('one_review_an_order'),
    offeringId: uuid()
      .notNull()
      .references(() => offerings.id),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    userId: userRef().notNull(),
    stars: integer().notNull(),
    text: text().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (t) => [
    index('reviews_by_offering').on(t.offeringId, t.id),
    index('reviews_by_partner').on(t.partnerId, t.id),
    index('low_reviews')
      .on(t.id)
      .where(sql`stars <= 2`),
    index('hidden_reviews')
      .on(t.id)
      .where(sql`hidden`),
    check('one_to_five_stars', sql`stars between 1 and 5`),
  ],
);
