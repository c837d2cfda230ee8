import { z } from 'zod';
import {
  actors,
  cancelRequestStates,
  categories,
  documentTypes,
  dueMatters,
  endReasons,
  orderActions,
  orderRelations,
  orderStatuses,
  paymentMethods,
  roomSharings,
  units,
} from '@sesafar/rules';
import { documentProblem } from './documents';
import { instant, optionalText } from './fields';
import { payment, refund } from './money';
import { identity } from './people';
import { feeTiers } from './sale-terms';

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

export const historyKinds = [
  'pay_part',
  'request_cancel',
  'decline_cancel',
  'withdraw',
  'credit',
  'remind_due',
  'extend',
  'reschedule',
  'revise_terms',
  'accept_traveller',
] as const;

const dates = z.object({ startDate: z.string(), endDate: z.string() });

/** Something that happened to an order and changed no status. Each kind has the optional fields that it needs. */
const historyEntry = timelineEntry.pick({ at: true, by: true, byName: true, note: true }).extend({
  kind: z.enum(historyKinds),
  /** Of the travellers whom it concerns. */
  names: z.array(z.string()),
  /** What was paid or given back. */
  amountIdr: z.number().optional(),
  feeIdr: z.number().optional(),
  matter: z.enum(dueMatters).optional(),
  dueDate: z.string().optional(),
  from: dates.optional(),
  to: dates.optional(),
});
export type HistoryEntry = z.output<typeof historyEntry>;

const cancelRequest = z.object({
  id: z.string(),
  state: z.enum(cancelRequestStates),
  /** This and the answer are empty except for the pilgrim, whoever asked, and admins. */
  reason: z.string(),
  answer: z.string(),
  /** A doctor's letter came with it. False for anyone who may not read the reason. */
  hasLetter: z.boolean(),
  /** Who asks to leave. Null is everyone. */
  travellerIds: z.array(z.string()).nullable(),
  /** The fee that asking fixed. Null where there was no figure. */
  feeIdr: z.number().nullable(),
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
  laterDocs: z.array(z.enum(documentTypes)),
  docsDueDate: z.string().nullable(),
  policyNote: z.string(),
  cancelFees: feeTiers,
  /** Until then it cancels with no fee, because its departure was moved. */
  freeCancelUntil: instant.nullable(),
  room: z.enum(roomSharings).nullable(),
  /** Its dates are its own, within a season. */
  daily: z.boolean(),
  meeting: z
    .object({ place: z.string(), time: z.string(), phone: z.string(), flightNo: z.string() })
    .partial()
    .nullable(),
  /** This and `travellers` are those who still go. */
  travellerIds: z.array(z.string()),
  travellers: z.array(orderTraveller),
  withdrawn: z.array(orderTraveller),
  /** The viewer is one of `travellers`. */
  travels: z.boolean(),
  /** From `confirmed` until 14 days after the end, each side has the other's number, where there is one. */
  partnerPhone: z.string().nullable(),
  pilgrimPhone: z.string().nullable(),
  /** Who agreed to give the partner the travellers' passport details, and when. */
  detailsShared: timelineEntry.pick({ at: true, by: true, byName: true }).optional(),
  /** With required documents, and with later ones that are overdue. */
  documentProblems: z.array(documentProblem),
  /** The later documents that are still to be given by `docsDueDate`. */
  documentTasks: z.array(documentProblem),
  priceIdr: z.number(),
  quantity: z.number(),
  totalIdr: z.number(),
  /** For each unit. Null unless it was booked by deposit. */
  depositIdr: z.number().nullable(),
  /** Net of refunds. */
  paidIdr: z.number(),
  refundedIdr: z.number(),
  feesIdr: z.number(),
  /** The part of `refundedIdr` that admins gave back with nothing cancelled. It makes no debt. */
  creditsIdr: z.number(),
  balanceIdr: z.number(),
  balanceDueDate: z.string().nullable(),
  paymentMethod: z.enum(paymentMethods),
  status: z.enum(orderStatuses),
  timeline: z.array(timelineEntry),
  /** Oldest first. */
  history: z.array(historyEntry),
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
  /** Whoever may `pay` may also send a payment link. */
  allowedActions: z.array(z.enum(orderActions)),
  /** What else the viewer may do: take some travellers off, refund a part, and remind or give more time. */
  can: z.object({ withdraw: z.boolean(), refund: z.boolean(), chase: z.boolean() }),
});
export type Order = z.output<typeof order>;

export const orderReview = z.object({ stars: z.int().min(1).max(5), text: optionalText(1000).default('') });
