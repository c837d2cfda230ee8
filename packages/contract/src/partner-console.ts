import { z } from 'zod';
import {
  categories,
  documentStates,
  documentTypes,
  offeringStatuses,
  orderStatuses,
  roomSharings,
  units,
} from '@sesafar/rules';
import { count, instant, problem, text } from './fields';
import { MAX_QUOTA, slotFields } from './offering-forms';
import { slot } from './offerings';
import { order } from './orders';
import { identity } from './people';
import { refusals, type RefusalCode } from './refusals';

export const MAX_REPEAT_WEEKS = 52;
export const MAX_BULK_ORDERS = 100;
const MAX_SALES_MONTHS = 24;
/** The overview stops counting here, so that it costs the same however busy the partner is. */
export const MAX_COUNTED_ORDERS = 1000;

export const fulfilmentSteps = ['reject', 'accept', 'start', 'complete'] as const;
export type FulfilmentStep = (typeof fulfilmentSteps)[number];

/** `owing` is any order with a balance. `cancelled` takes in rejected and refunded orders too. */
export const incomingStates = ['paid', 'owing', 'confirmed', 'in_progress', 'completed', 'cancelled'] as const;
export type IncomingState = (typeof incomingStates)[number];

export const slotSeries = slotFields
  .extend({ quota: count(1, MAX_QUOTA), weeks: count(1, MAX_REPEAT_WEEKS).default(1) })
  .refine(({ startDate, endDate }) => startDate <= endDate, problem('date_order', 'endDate'));

export const ownOffering = z.object({
  id: z.string(),
  title: z.string(),
  category: z.enum(categories),
  unit: z.enum(units),
  priceIdr: z.number(),
  status: z.enum(offeringStatuses),
  photo: z.string().nullable(),
  takedownReason: z.string().nullable(),
  /** How many of its slots are still open for sale. */
  openSlots: z.number(),
});
export type OwnOffering = z.output<typeof ownOffering>;

/** A slot as its partner runs it. */
export const departure = slot.omit({ termsVersion: true, days: true, revision: true }).extend({
  daily: z.boolean(),
  offeringId: z.string(),
  title: z.string(),
  category: z.enum(categories),
  unit: z.enum(units),
  offeringStatus: z.enum(offeringStatuses),
  /** The partner closed sales early. */
  closed: z.boolean(),
  salesCloseAt: instant,
  /** The part of `booked` that still awaits payment. */
  held: z.number(),
  /** The part of `booked` that the partner sold in its own office. */
  office: z.number().optional(),
});
export type Departure = z.output<typeof departure>;

export const departureDetail = departure.extend({
  activeOrders: z.number(),
  /** What can be done for the whole departure now, each with the orders to send to `moveOrders`. */
  steps: z.array(
    z.object({ step: z.enum(fulfilmentSteps), orderIds: z.array(z.string()), pilgrimNames: z.array(z.string()) }),
  ),
});
export type DepartureDetail = z.output<typeof departureDetail>;

const manifestStates = [...documentStates, 'missing', 'expires_too_soon'] as const;
export type ManifestState = (typeof manifestStates)[number];

/** With the name, sex and birth date that were booked. */
export const manifestTraveller = identity.extend({
  id: z.string(),
  /** What they have been changed to since, until that is accepted. */
  changedTo: identity.optional(),
  nationality: z.string(),
  nik: z.string().nullable(),
  passportNo: z.string().nullable(),
  passportExpiry: z.string().nullable(),
  /** One for each document that the order requires. */
  documents: z.array(z.object({ type: z.enum(documentTypes), state: z.enum(manifestStates) })),
});
export type ManifestTraveller = z.output<typeof manifestTraveller>;

export const manifestOrder = z.object({
  id: z.string(),
  code: z.string(),
  status: z.enum(orderStatuses),
  quantity: z.number(),
  notes: z.string(),
  room: z.enum(roomSharings).nullable(),
  balanceIdr: z.number(),
  balanceDueDate: z.string().nullable(),
  /** In a season, each order has days of its own. */
  daily: z.boolean(),
  startDate: z.string(),
  endDate: z.string(),
  meeting: order.shape.meeting,
  travellers: z.array(manifestTraveller),
});
export type ManifestOrder = z.output<typeof manifestOrder>;

export const bulkReport = z.object({
  moved: z.array(z.string()),
  failed: z.array(
    z.object({
      id: z.string(),
      refusal: z.enum(Object.keys(refusals) as RefusalCode[]),
      /** Null if the order is not this partner's to see. */
      order: z.object({ code: z.string(), pilgrimName: z.string(), status: z.enum(orderStatuses) }).nullable(),
    }),
  ),
});
export type BulkReport = z.output<typeof bulkReport>;

export const newAnnouncement = z.object({ text: text(1000) });

export const announcement = z.object({ id: z.string(), text: z.string(), createdAt: instant });
export const sentAnnouncement = announcement.extend({ recipients: z.number() });

/** `months` months that end with `until` (`2027-03`), or with this one. */
export const salesPeriod = z.object({
  until: z
    .string()
    .trim()
    .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Write a month like 2027-03')
    .optional(),
  months: count(1, MAX_SALES_MONTHS).default(12),
});
export type SalesPeriod = z.output<typeof salesPeriod>;

/** A month in Jakarta's time. A refund counts in the month in which its order ended. */
export const salesMonth = z.object({
  month: z.string(),
  orders: z.number(),
  paidIdr: z.number(),
  refundedIdr: z.number(),
  netIdr: z.number(),
});
export type SalesMonth = z.output<typeof salesMonth>;
