import { z } from 'zod';
import { cities, documentTypes, MAX_PRICE_IDR, units } from '@sesafar/rules';
import { calendarDate, count, id, line, numeric, optionalText, problem, rupiah, setOf } from './fields';
import { offeringFacts } from './offering-facts';

export const MAX_OFFERING_PHOTOS = 10;
export const MAX_OFFERING_SLOTS = 200;
export const MAX_QUOTA = 100_000_000;

export const slotFields = z.object({ startDate: calendarDate, endDate: calendarDate, quota: count(0, MAX_QUOTA) });

export const newSlot = slotFields.refine(
  ({ startDate, endDate }) => startDate <= endDate,
  problem('date_order', 'endDate'),
);
export type NewSlot = z.output<typeof newSlot>;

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
  lat: numeric(z.number().min(-90).max(90)).nullish(),
  lng: numeric(z.number().min(-180).max(180)).nullish(),
  facts: offeringFacts.optional(),
  inclusions: points.optional(),
  exclusions: points.optional(),
  policyNote: optionalText(2000).optional(),
});
export type OfferingDetails = z.output<typeof offeringDetails>;
