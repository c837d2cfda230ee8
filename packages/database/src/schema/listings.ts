import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { categories, cities, DEFAULT_DUE_DAYS } from '@sesafar/rules';
import { idr, moment } from '../columns';
import { offerings } from './catalog';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// By default a GIN index leaves new entries in a list that every search has to read through.
const INDEX_AT_ONCE = { fastupdate: 'off' };

const offeringKey = () =>
  uuid()
    .primaryKey()
    .references(() => offerings.id);

/** What the catalog filters and sorts by: a row for each published offering, derived from it by `relist`. */
export const listings = pgTable(
  'listings',
  {
    offeringId: offeringKey(),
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
    accessible: boolean(),
    depositIdr: idr(),
    balanceDueDays: integer().notNull().default(DEFAULT_DUE_DAYS),
    /** Its `offering_words` without those that it only mentions: all that ranks a match, in a fifth of the bytes. */
    mainWords: tsvector().notNull().default(''),
    /**
     * The columns from here on sum up its slots on sale, and hold until then. A trigger puts this in the past when a
     * slot or a day sells out or gets a seat back. Null with no slot on sale.
     */
    freshUntil: moment(),
    nextSlotId: uuid(),
    nextDate: date(),
    nextPriceIdr: idr(),
    cheapestSlotId: uuid(),
    cheapestPriceIdr: idr(),
    /** Full slots count in these three. */
    slotCount: integer().notNull().default(0),
    lowestPriceIdr: idr(),
    highestPriceIdr: idr(),
  },
  (t) => [
    // These two hold all that browsing filters by, so that its count never reads the table.
    index('listings_by_price').on(t.category, t.cheapestPriceIdr, t.offeringId, t.partnerId, t.freshUntil, t.cities),
    index('all_listings_by_price').on(t.cheapestPriceIdr, t.offeringId, t.partnerId, t.freshUntil),
    index('listings_by_date').on(t.category, t.nextDate, t.offeringId),
    index('all_listings_by_date').on(t.nextDate, t.offeringId),
    index('all_listings_by_next_price').on(t.nextPriceIdr, t.offeringId),
    index('all_listings_by_rating').on(t.rating, t.reviewCount, t.offeringId),
    index('listings_by_partner').on(t.partnerId),
    index('listings_by_freshness').on(t.freshUntil),
  ],
);

/** Summed, `listed` is the number of such listings whose summary has a slot on sale. A trigger keeps it so. */
export const listingCounts = pgTable('listing_counts', {
  partnerId: uuid().notNull(),
  category: text({ enum: categories }).notNull(),
  cities: text({ enum: cities }).array().notNull(),
  listed: integer().notNull(),
});

/** For each offering that was ever published, what its card says whichever slot it shows. */
export const offeringCards = pgTable('offering_cards', {
  offeringId: offeringKey(),
  /** A JSON object without its braces, so that the slot's members can follow. */
  members: text().notNull(),
});

/** What each of them can be found by, weighted from A for what it is to D for what it only mentions. */
export const offeringWords = pgTable(
  'offering_words',
  { offeringId: offeringKey(), words: tsvector().notNull() },
  (t) => [index('offerings_by_word').using('gin', t.words).with(INDEX_AT_ONCE)],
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
