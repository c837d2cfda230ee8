import { z } from 'zod';
import {
  categories,
  cities,
  daysBetween,
  findingNames,
  MAX_ENTRY_DAYS,
  orderRelations,
  orderStatuses,
  readinessAdvice,
  readinessSteps,
  tripEntryKinds,
  tripWarningKinds,
} from '@sesafar/rules';
import { calendarDate, clockTime, ifStated, instant, line, optionalText, problem } from './fields';

const dates = z.object({ startDate: z.string(), endDate: z.string() });
const named = z.object({ id: z.string(), name: z.string() });
const city = z.enum(cities);
const stated = z.string().optional();

export const tripEntryForm = z
  .object({
    kind: z.enum(tripEntryKinds),
    title: line(100),
    startDate: calendarDate,
    /** A hotel's check-out, or the day that a flight lands. */
    endDate: ifStated(calendarDate),
    time: ifStated(clockTime),
    city: ifStated(city),
    note: optionalText(200).default(''),
  })
  .refine(({ kind, endDate }) => kind !== 'hotel' || endDate, problem('required', 'endDate'))
  .refine(({ startDate, endDate = startDate }) => endDate >= startDate, problem('date_order', 'endDate'))
  .refine(({ kind, startDate, endDate }) => kind !== 'hotel' || endDate !== startDate, problem('no_night', 'endDate'))
  .refine(
    ({ startDate, endDate = startDate }) => daysBetween(startDate, endDate) <= MAX_ENTRY_DAYS,
    problem('too_many_days', 'endDate'),
  );

export const tripEntry = dates.extend({
  id: z.string(),
  kind: z.enum(tripEntryKinds),
  title: z.string(),
  time: z.string().nullable(),
  city: city.nullable(),
  note: z.string(),
});
export type TripEntry = z.output<typeof tripEntry>;

const datedStay = dates.extend({
  city: city.nullable(),
  name: z.string(),
  address: stated,
  arabicName: stated,
  lat: z.number().optional(),
  lng: z.number().optional(),
});

const tripOrder = dates.extend({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  partnerName: z.string(),
  category: z.enum(categories),
  status: z.enum(orderStatuses),
  relation: z.enum(orderRelations),
  orderedOn: z.string(),
  expiresAt: instant,
  totalIdr: z.number(),
  feesIdr: z.number(),
  creditsIdr: z.number(),
  balanceIdr: z.number(),
  balanceDueDate: z.string().nullable(),
  reviewed: z.boolean(),
  meeting: z.object({ place: stated, time: stated, flightNo: stated }).nullable(),
  travellers: z.array(named.extend({ rooms: z.array(z.string()).optional(), bus: z.number().nullish() })),
  city: city.nullable(),
  itinerary: z.array(z.object({ title: z.string(), description: stated })),
  stays: z.array(datedStay),
  visaIncluded: z.boolean(),
  readyBy: stated,
  visaUntil: stated,
});
export type TripOrder = z.output<typeof tripOrder>;

const check = z.object({
  step: z.enum(readinessSteps),
  finding: z.enum(findingNames),
  orderId: stated,
  validUntil: stated,
  lastsUntil: stated,
  rejectReason: stated,
  label: stated,
  dueDate: stated,
});

export const trip = z.object({
  /** That of its first order or entry. */
  id: z.string(),
  pilgrimId: z.string(),
  pilgrimName: z.string(),
  dates: dates.nullable(),
  orders: z.array(tripOrder),
  entries: z.array(tripEntry),
  warnings: z.array(
    dates.extend({
      kind: z.enum(tripWarningKinds),
      sourceIds: z.array(z.string()),
      from: city.optional(),
      to: city.optional(),
    }),
  ),
  checklists: z.array(
    z.object({ traveller: named, checks: z.array(check), left: z.number(), advice: z.array(z.enum(readinessAdvice)) }),
  ),
  done: z.number(),
  total: z.number(),
});
export type Trip = z.output<typeof trip>;
