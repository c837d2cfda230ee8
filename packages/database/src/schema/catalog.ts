import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { OfferingFacts } from '@sesafar/contract';
import {
  categories,
  cities,
  DEFAULT_DUE_DAYS,
  documentTypes,
  offeringStatuses,
  partnerStates,
  units,
  type FeeTier,
  type RoomUpgrade,
} from '@sesafar/rules';
import { idr, moment, primaryId } from '../columns';
import { userRef } from './people';

export const partners = pgTable('partners', {
  id: primaryId(),
  userId: userRef().notNull().unique('one_partner_a_user'),
  category: text({ enum: categories }).notNull(),
  companyName: text().notNull(),
  licenseNo: text().notNull(),
  about: text().notNull().default(''),
  state: text({ enum: partnerStates }).notNull().default('pending'),
  /** The reason for the latest decision. */
  note: text().notNull().default(''),
  appliedAt: moment().notNull(),
  verified: boolean()
    .notNull()
    .generatedAlwaysAs(sql`state = 'approved'`),
  verifiedAt: moment(),
  /** The number that pilgrims call. Without one they get the owner's. */
  phone: text(),
  /** In place of the operator's, in hundredths of a percent. */
  commissionBp: integer(),
});

/** What an offering promises, beyond the title, price and documents that an order holds itself. */
const promises = () => ({
  city: text({ enum: cities }).notNull(),
  facts: jsonb().$type<OfferingFacts>().notNull().default({}),
  inclusions: text().array().notNull().default([]),
  exclusions: text().array().notNull().default([]),
  policyNote: text().notNull().default(''),
  lat: doublePrecision(),
  lng: doublePrecision(),
  distanceMetres: integer(),
});

/** Promises as they once stood. A row never changes, and its id is a hash of the rest, so orders share one copy. */
export const offeringTerms = pgTable('offering_terms', { id: uuid().primaryKey(), ...promises() });

export const offerings = pgTable(
  'offerings',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    category: text({ enum: categories }).notNull(),
    unit: text({ enum: units }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    priceIdr: idr().notNull(),
    photos: uuid().array().notNull().default([]),
    /** The ThumbHash of each photo. */
    placeholders: text().array().notNull().default([]),
    ...promises(),
    /** The copy of them that an order placed now would keep. A new draft has none. */
    termsId: uuid().references(() => offeringTerms.id),
    requiredDocs: text({ enum: documentTypes }).array().notNull(),
    laterDocs: text({ enum: documentTypes }).array().notNull().default([]),
    docsDueDays: integer().notNull().default(DEFAULT_DUE_DAYS),
    roomUpgrades: jsonb().$type<RoomUpgrade[]>().notNull().default([]),
    daily: boolean().notNull().default(false),
    depositIdr: idr(),
    balanceDueDays: integer().notNull().default(DEFAULT_DUE_DAYS),
    cancelFees: jsonb().$type<FeeTier[]>().notNull().default([]),
    rating: doublePrecision().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    status: text({ enum: offeringStatuses }).notNull().default('draft'),
    createdAt: moment().notNull(),
    /** When it was first published. Until then only its partner sees it. */
    publishedAt: moment(),
    /** Why an admin took it down. It cannot be published until an admin clears this. */
    takedownReason: text(),
    /** A price under the reference price that an admin has looked into. */
    acceptedPriceIdr: idr(),
  },
  (t) => [
    index('offerings_by_partner').on(t.partnerId, t.id),
    index('offerings_taken_down')
      .on(t.id)
      .where(sql`takedown_reason is not null`),
    check('taken_down_stays_down', sql`takedown_reason is null or status = 'archived'`),
  ],
);

export const slots = pgTable(
  'slots',
  {
    id: primaryId(),
    offeringId: uuid()
      .notNull()
      .references(() => offerings.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    quota: integer().notNull(),
    booked: integer().notNull().default(0),
    salesCloseAt: moment().notNull(),
    /** The partner closed sales early. */
    closed: boolean().notNull().default(false),
    /** The partner deleted it. It stays, closed, for the ended orders that point to it. */
    removed: boolean().notNull().default(false),
    extraIdr: idr().notNull().default(0),
    /** Null unless it is a season. It counts the changes to its days' prices. */
    daysVersion: integer(),
    /** The facts that this departure has in place of its offering's, and the terms that those make. */
    revision: jsonb().$type<OfferingFacts>(),
    termsId: uuid().references(() => offeringTerms.id),
  },
  (t) => [
    index('slots_by_offering').on(t.offeringId, t.startDate),
    index('slots_by_end').on(t.offeringId, t.endDate),
    // No index holds `booked`, so taking a seat touches none.
    index('slots_by_start')
      .on(t.startDate, t.offeringId, t.salesCloseAt, t.endDate)
      .where(sql`not closed`),
    check('booked_within_quota', sql`booked between 0 and quota`),
  ],
);

/** Every day of a season. They change only under their slot's lock. */
export const slotDays = pgTable(
  'slot_days',
  {
    slotId: uuid()
      .notNull()
      .references(() => slots.id),
    day: date().notNull(),
    /** What the partner lowered it to. `quota` is the lesser of this and the season's. */
    ownQuota: integer(),
    quota: integer().notNull(),
    booked: integer().notNull().default(0),
    extraIdr: idr().notNull().default(0),
  },
  (t) => [primaryKey({ columns: [t.slotId, t.day] }), check('day_within_quota', sql`booked between 0 and quota`)],
);

export const savedOfferings = pgTable(
  'saved_offerings',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    offeringId: uuid()
      .notNull()
      .references(() => offerings.id),
  },
  (t) => [unique('saved_once').on(t.userId, t.offeringId)],
);

/** Holds one row at most, and none until an admin changes a default. */
export const operatorSettings = pgTable(
  'operator_settings',
  {
    single: boolean().primaryKey().default(true),
    referencePriceIdr: idr(),
    /** In hundredths of a percent. */
    commissionBp: integer(),
  },
  () => [check('one_row_of_settings', sql`single`)],
);
