import { z } from 'zod';
import {
  actors,
  cancelRequestStates,
  categories,
  documentTypes,
  endReasons,
  MAX_PRICE_IDR,
  MAX_QUANTITY,
  orderActions,
  orderRelations,
  orderStatuses,
  paymentMethods,
  units,
} from '@sesafar/rules';
import { documentProblem } from './documents';
import { count, id, instant, optionalText, rupiah } from './fields';
import { payment, refund } from './money';
import { identity } from './people';

export const orderAmount = rupiah(0, MAX_PRICE_IDR * MAX_QUANTITY);

export const checkout = z.object({
  offeringId: id,
  slotId: id,
  travellerIds: z
    .array(id)
    .min(1)
    .max(MAX_QUANTITY)
    .refine((ids) => new Set(ids).size === ids.length, 'Names a traveller twice'),
  quantity: count(1, MAX_QUANTITY),
  paymentMethod: z.enum(paymentMethods),
  notes: optionalText(1000).default(''),
  /** The pilgrim whom a family member books for. */
  pilgrimId: id.optional(),
  /** The total that the booker saw. `price_changed` gives the new one as `details.totalIdr`. */
  expectedTotalIdr: orderAmount.optional(),
  /** Of the slot as the booker saw it. If it has changed, nothing is booked. */
  termsVersion: z.string().trim().max(100).optional(),
  /** Whether the booker lets the partner have the travellers' passport details. Left out, it is yes where documents are required. */
  sharesDetails: z.boolean().optional(),
});
export type Checkout = z.output<typeof checkout>;

export const checkoutTraveller = z.object({
  id: z.string(),
  name: z.string(),
  kinship: z.string(),
  /** The booker manages the documents of `self` and `care`, and never those of `family`. */
  tie: z.enum(['self', 'care', 'family']),
  problems: z.array(documentProblem),
  /** They are on another active per-person order for this slot. */
  alreadyBooked: z.boolean(),
});
export type CheckoutTraveller = z.output<typeof checkoutTraveller>;

const timelineEntry = z.object({
  status: z.enum(orderStatuses),
  at: instant,
  by: z.enum(actors),
  /** Of a family member who acted. It is kept from the partner, and a payer's from those who only follow. */
  byName: z.string().optional(),
  /** Why it ended, where nobody chose to end it. */
  reason: z.enum(endReasons).optional(),
  note: z.string(),
});
export type TimelineEntry = z.output<typeof timelineEntry>;

const cancelRequest = z.object({
  id: z.string(),
  state: z.enum(cancelRequestStates),
  /** This and the answer are empty except for the pilgrim, whoever asked, and admins. */
  reason: z.string(),
  answer: z.string(),
  createdAt: instant,
  decidedAt: instant.nullable(),
});

const orderTraveller = z.object({
  id: z.string(),
  /** As booked. */
  name: z.string(),
  /** A change that the partner or an admin has yet to accept. Only they and whoever made it get this. */
  change: z.object({ booked: identity, now: identity }).optional(),
});

export const order = z.object({
  id: z.string(),
  code: z.string(),
  userId: z.string(),
  pilgrimName: z.string(),
  bookerId: z.string(),
  partnerId: z.string(),
  partnerName: z.string(),
  offeringId: z.string(),
  slotId: z.string(),
  category: z.enum(categories),
  unit: z.enum(units),
  title: z.string(),
  /** The key of the offering's first photo. */
  photo: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string(),
  requiredDocs: z.array(z.enum(documentTypes)),
  policyNote: z.string(),
  travellerIds: z.array(z.string()),
  travellers: z.array(orderTraveller),
  /** Who agreed to give the partner the travellers' passport details, and when. */
  detailsShared: timelineEntry.pick({ at: true, by: true, byName: true }).optional(),
  documentProblems: z.array(documentProblem),
  priceIdr: z.number(),
  quantity: z.number(),
  totalIdr: z.number(),
  paymentMethod: z.enum(paymentMethods),
  status: z.enum(orderStatuses),
  timeline: z.array(timelineEntry),
  notes: z.string(),
  partnerNote: z.string(),
  /** Oldest first. Those who only follow or fulfil the order get none but their own. */
  payments: z.array(payment),
  refunds: z.array(refund),
  refundInProgress: z.boolean(),
  /** The latest request to cancel after confirmation. */
  cancelRequest: cancelRequest.nullable(),
  review: z.object({ stars: z.number(), text: z.string() }).nullable(),
  expiresAt: instant,
  /** When a paid order is rejected if its partner has not answered. */
  answerBy: instant.nullable(),
  createdAt: instant,
  relation: z.enum(orderRelations),
  allowedActions: z.array(z.enum(orderActions)),
});
export type Order = z.output<typeof order>;

export const orderReview = z.object({ stars: z.int().min(1).max(5), text: optionalText(1000).default('') });
