import { z } from 'zod';
import { cities, documentTypes, MAX_PRICE_IDR, units } from '@sesafar/rules';
import { calendarDate, count, id, ifStated, line, optionalText, problem, rupiah, setOf } from './fields';
import { latitude, longitude, offeringFacts } from './offering-facts';
import { extraIdr, saleTermsForm } from './sale-terms';

export const MAX_OFFERING_PHOTOS = 10;
export const MAX_OFFERING_SLOTS = 200;
export const MAX_QUOTA = 100_000_000;

export const slotFields = z.object({
  startDate: calendarDate,
  endDate: calendarDate,
  quota: count(0, MAX_QUOTA),
  extraIdr: ifStated(extraIdr),
});

export const newSlot = slotFields.refine(
  ({ startDate, endDate }) => startDate <= endDate,
  problem('date_order', 'endDate'),
);
export type NewSlot = z.output<typeof newSlot>;

/** Some days of a season, both ends included. Their `quota` cannot be above the season's. */
export const seasonDays = z
  .object({ from: calendarDate, to: calendarDate, quota: ifStated(count(0, MAX_QUOTA)), extraIdr: ifStated(extraIdr) })
  .refine(({ from, to }) => from <= to, problem('date_order', 'to'));

const points = z.array(line(150)).max(30);

/** What a partner writes about an offering. Its category is the partner's own. */
export const offeringDetails = z.object({
  title: line(120),
  description: optionalText(5000),
  city: z.enum(cities),
  priceIdr: rupiah(1, MAX_PRICE_IDR),
  requiredDocs: setOf(documentTypes),
  /** One of the category's `categoryUnits`. */
  unit: z.enum(units).optional(),
  /** Keys of uploaded pictures, the cover first. */
  photos: z
    .array(id)
    .max(MAX_OFFERING_PHOTOS)
    .overwrite((keys) => [...new Set(keys)])
    .optional(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  facts: offeringFacts.optional(),
  inclusions: points.optional(),
  exclusions: points.optional(),
  policyNote: optionalText(2000).optional(),
  ...saleTermsForm.shape,
});
export type OfferingDetails = z.output<typeof offeringDetails>;
