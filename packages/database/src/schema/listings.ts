import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { categories, cities } from '@sesafar/rules';
import { idr, moment } from '../columns';
import { offerings } from './catalog';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// By default a GIN index leaves new entries in a list that every search has to read through.
const INDEX_AT_ONCE = { fastupdate: 'off' };

/** What the catalog filters, sorts and searches by: a row for each published offering, derived from it by `relist`. */
export const listings = pgTable(
  'listings',
  {
    offeringId: uuid()
      .primaryKey()
      .references(() => offerings.id),
    partnerId: uuid().notNull(),
    /** When sales close on its last slot. */
    onSaleUntil: moment(),
    priceIdr: idr().notNull(),
    rating: doublePrecision().notNull(),
    reviewCount: integer().notNull(),
    category: text({ enum: categories }).notNull(),
    cities: text({ enum: cities }).array().notNull(),
    /** In lower case. */
    departureCity: text(),
    days: smallint(),
    directFlight: boolean(),
    stars: smallint(),
    distanceMetres: integer(),
    words: tsvector().notNull(),
  },
  (t) => [
    // Holds every column but `words`, so that counting what passes the filters never reads the table.
    index('listings_by_price').on(
      t.category,
      t.priceIdr,
      t.offeringId,
      t.partnerId,
      t.onSaleUntil,
      t.cities,
      t.rating,
      t.reviewCount,
      t.departureCity,
      t.days,
      t.directFlight,
      t.stars,
      t.distanceMetres,
    ),
    index('all_listings_by_price').on(t.priceIdr, t.offeringId, t.partnerId, t.onSaleUntil),
    index('all_listings_by_rating').on(t.rating, t.reviewCount, t.offeringId),
    index('listings_by_partner').on(t.partnerId),
    index('listings_by_word').using('gin', t.words).with(INDEX_AT_ONCE),
  ],
);

/** Every word that was ever listed, so that a mistyped one can be traced back to it. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().primaryKey(),
    /** The word itself, and the word without each of its letters in turn. */
    slips: text().array().notNull(),
  },
  (t) => [index('search_words_by_slip').using('gin', t.slips).with(INDEX_AT_ONCE)],
);
