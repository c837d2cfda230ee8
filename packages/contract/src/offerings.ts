import { z } from 'zod';
import { categories, cities, documentTypes, offeringStatuses, units } from '@sesafar/rules';
import { instant } from './fields';
import type { OfferingFacts } from './offering-facts';
import { partnerSummary } from './partners';
import { saleTerms } from './sale-terms';

export const pictureSizes = ['card', 'full'] as const;
export type PictureSize = (typeof pictureSizes)[number];

const slotSeats = z.object({
  id: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  quota: z.number(),
  booked: z.number(),
});

const facts = z.looseObject({}) as z.ZodType<OfferingFacts, OfferingFacts>;

export const slot = slotSeats.extend({
  /** On top of the offering's price. In a season it counts for each day. */
  extraIdr: z.number(),
  /** Of a season: the days from today on that are booked, or have their own quota or extra. Its `booked` is its fullest day's. */
  days: z.array(z.object({ date: z.string(), quota: z.number(), booked: z.number(), extraIdr: z.number() })).optional(),
  /** Of a season: what its emptiest day from today on has left. */
  mostLeft: z.number().optional(),
  /** The hotels or itinerary that this departure has in place of the offering's. */
  revision: facts.optional(),
  /** Sales are open, though it may be full. False once they close, and on an offering that has left the catalog. */
  onSale: z.boolean(),
  /** Changes with the slot's dates, the price and all else that an order keeps. A checkout sends it back. */
  termsVersion: z.string(),
});
export type Slot = z.output<typeof slot>;

const essentials = {
  id: z.string(),
  partnerId: z.string(),
  category: z.enum(categories),
  title: z.string(),
  city: z.enum(cities),
  priceIdr: z.number(),
  unit: z.enum(units),
  status: z.enum(offeringStatuses),
  /** The mean of the reviews to one decimal, or 0 while `reviewCount` is 0. */
  rating: z.number(),
  reviewCount: z.number(),
  /** Checked against `categoryFacts` when they were saved. */
  facts,
  /** In a straight line from the offering's position to `mosqueOf(city)`. */
  distanceMetres: z.number().nullable(),
  /** The operator's reference price, only on a package that costs less than it. */
  belowReferenceIdr: z.number().nullable(),
};

/**
 * An offering in a list. Its `facts` leave out the itinerary. Its `priceIdr` is that of `stay`, or else of `nextSlot`: in
 * a season, its cheapest free day's.
 */
export const offeringCard = z.object({
  ...essentials,
  partnerName: z.string(),
  /** The key of the first photo. */
  photo: z.string().nullable(),
  /** That photo's ThumbHash, in base64. */
  placeholder: z.string().nullable(),
  ...saleTerms.pick({ roomUpgrades: true, daily: true }).shape,
  /** What one night or day comes to. Only of a daily offering, and of a hotel's fixed block. */
  dayPriceIdr: z.number().nullable(),
  /** Only while a deposit can still be had for that slot or stay. */
  depositIdr: z.number().nullable(),
  /** The stay that `checkIn` asked for. */
  stay: slotSeats.pick({ startDate: true, endDate: true }).nullable(),
  /**
   * Of the slots that pass the filters, the first with a seat, or else the first. Sorted by `cheapest`, the cheapest
   * comes first. Null only on a saved offering that is no longer on sale.
   */
  nextSlot: slotSeats
    .extend({
      /** Of a season: how many can take the whole `stay`, or else what its emptiest day has left. */
      mostLeft: z.number().optional(),
    })
    .nullable(),
  /** How many slots pass the filters, `nextSlot` included. */
  slotCount: z.number(),
});
export type OfferingCard = z.output<typeof offeringCard>;

export const offering = z.object({
  ...essentials,
  partner: partnerSummary,
  description: z.string(),
  /** File keys, for `getOfferingPhoto`. */
  photos: z.array(z.string()),
  /** The ThumbHash of each photo, in the same order. */
  placeholders: z.array(z.string()),
  /** By date. Only the offering's partner gets those whose sales have closed. */
  slots: z.array(slot),
  requiredDocs: z.array(z.enum(documentTypes)),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  inclusions: z.array(z.string()),
  exclusions: z.array(z.string()),
  policyNote: z.string(),
  ...saleTerms.shape,
});
export type Offering = z.output<typeof offering>;

/** What an offering promised when an order was placed, beyond what the order itself holds. */
const promises = offering.pick({
  city: true,
  facts: true,
  inclusions: true,
  exclusions: true,
  policyNote: true,
  lat: true,
  lng: true,
  distanceMetres: true,
});
export const orderTerms = promises.extend({
  /** The facts as they were bought, once the partner has changed the departure's hotels or itinerary. */
  promisedFacts: facts.optional(),
});
export type OrderTerms = z.output<typeof orderTerms>;

export const review = z.object({
  id: z.string(),
  offeringId: z.string(),
  offeringTitle: z.string(),
  /** A first name and an initial. Empty once the account is deleted. */
  authorName: z.string(),
  stars: z.number(),
  text: z.string(),
  createdAt: instant,
});
export type Review = z.output<typeof review>;
