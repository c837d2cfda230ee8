import { z } from 'zod';
import { asciiDigits, documentTypes, genders, languages, MAX_PRICE_IDR, roles } from '@sesafar/rules';
import { travelDocument } from './documents';
import { calendarDate, id, instant, line, rupiah } from './fields';
import { bankAccount, refund } from './money';
import { offering, review } from './offerings';
import { order } from './orders';
import { partner } from './partners';
import { commissionPercent } from './payouts';
import { user } from './people';
import { ownCompany } from './staff';
import { daysInOrder } from './table-query';

/** Counting stops here, so that a backlog cannot slow the console down. */
export const MAX_COUNTED_WAITING = 500;
export const MAX_EXPORTED_ORDERS = 20_000;
export const LONGEST_SEARCH = 100;

export const searchWords = line(LONGEST_SEARCH).overwrite(asciiDigits).optional();

export const orderViews = [
  'cancel_requests',
  'balance_overdue',
  'document_trouble',
  'overdue',
  'suspended_partner',
] as const;
export type OrderView = (typeof orderViews)[number];

/** A `stuck` refund has waited for the gateway for over a day. */
export const refundViews = ['to_transfer', 'stuck', 'needs_account', 'stray'] as const;
export type RefundView = (typeof refundViews)[number];

export const offeringViews = ['flagged', 'published', 'taken_down'] as const;
export type OfferingView = (typeof offeringViews)[number];

export const reviewViews = ['low', 'hidden'] as const;

/** A `stranded` wallet is disabled and still holds money. */
export const walletViews = ['wallet_enabled', 'stranded'] as const;
export const accountViews = [...roles, 'suspended'] as const;
export const peopleView = z.enum([...accountViews, ...walletViews, 'bookers']);
export type PeopleView = z.output<typeof peopleView>;

export const queueNames = [
  'documents',
  'chats',
  'tickets',
  'reports',
  'to_transfer',
  'stuck',
  'needs_account',
  ...orderViews,
  'applications',
  'company_changes',
  'payouts',
  'stray',
  'flagged',
  'stranded',
] as const;
export type QueueName = (typeof queueNames)[number];

// An answer that an earlier release saved on a device lacks the queues that came later.
export const queues = z.record(
  z.enum(queueNames),
  z.object({ count: z.number(), oldestAt: instant.nullable() }).default({ count: 0, oldestAt: null }),
);
export type Queues = z.output<typeof queues>;

/** `active` and `cancelled` are the pilgrim's tabs of those names. */
export const statusFilters = [
  'active',
  'awaiting_payment',
  'paid',
  'confirmed',
  'in_progress',
  'completed',
  'cancelled',
] as const;

export const orderFilters = z.object({
  /** A code or its start, a name, a passport number, or a phone or an e-mail address or part of one. */
  q: searchWords,
  status: z.enum(statusFilters).optional(),
  partnerId: id.optional(),
  userId: id.optional(),
});
export type OrderFilters = z.output<typeof orderFilters>;

/** The days on which the orders were placed, in Jakarta. */
export const orderExport = orderFilters.extend({ from: calendarDate, to: calendarDate }).check(daysInOrder);

export const payout = bankAccount.extend({ amountIdr: rupiah(1, Number.MAX_SAFE_INTEGER), transferRef: line(100) });

const contact = user.pick({ id: true, name: true, email: true, phone: true });
export type Contact = z.output<typeof contact>;

export const queuedDocument = travelDocument.extend({
  owner: contact.extend({ language: z.enum(languages) }),
  traveller: z.object({
    name: z.string(),
    birthDate: z.string().nullable(),
    gender: z.enum(genders).nullable(),
    nationality: z.string(),
  }),
  /** From the first start to the last end of the active orders that it is for. */
  trip: z.object({ startDate: z.string(), endDate: z.string() }).nullable(),
});
export type QueuedDocument = z.output<typeof queuedDocument>;

export const owedRefund = refund.extend({
  payer: contact,
  payerSuspended: z.boolean(),
  orderCode: z.string().nullable(),
});
export type OwedRefund = z.output<typeof owedRefund>;

export const account = user.extend({ balanceIdr: z.number(), partnerId: z.string().nullable() });
export type AccountRecord = z.output<typeof account>;

const orderBatch = z.object({
  count: z.number(),
  totalIdr: z.number(),
  /** The few that start soonest. */
  first: z.array(order.pick({ id: true, code: true, pilgrimName: true, startDate: true })),
});

export const partnerRecord = ownCompany.extend({
  owner: contact,
  /** The other partners and applicants that have its licence number, or the one that it asks for. */
  sameLicence: z.array(partner.pick({ id: true, companyName: true, state: true })),
});
export type PartnerRecord = z.output<typeof partnerRecord>;

export const suspensionEffects = z.object({ cancelled: orderBatch, refunded: orderBatch, takenOver: orderBatch });

export const moderatedOffering = offering
  .pick({
    id: true,
    partnerId: true,
    category: true,
    title: true,
    description: true,
    priceIdr: true,
    unit: true,
    status: true,
    belowReferenceIdr: true,
    photos: true,
  })
  .extend({
    partnerName: z.string(),
    /** It is under the reference price, and no admin has accepted that. */
    flagged: z.boolean(),
    takedownReason: z.string().nullable(),
  });
export type ModeratedOffering = z.output<typeof moderatedOffering>;

export const moderatedReview = review.extend({ userId: z.string(), orderId: z.string(), hidden: z.boolean() });
export type ModeratedReview = z.output<typeof moderatedReview>;

/** What an action's name does not say. */
export const auditDetails = z
  .object({
    /** An order's code, a company or a title, as it was then. */
    label: z.string(),
    /** The traveller or the company whose document, application or offering it is. `about` is only their account. */
    holderName: z.string(),
    publication: z.enum(['published', 'scheduled', 'withdrawn']),
    documentType: z.enum(documentTypes),
    expiryDate: z.string(),
    walletEnabled: z.boolean(),
    status: z.enum(['active', 'suspended']),
    amountIdr: z.number(),
    commissionPercent: z.number(),
    month: z.string(),
    rows: z.number(),
  })
  .partial();
export type AuditDetails = z.output<typeof auditDetails>;

export const auditEntry = z.object({
  id: z.string(),
  actor: contact,
  /** The name of the route that was called. */
  action: z.string(),
  subjectId: z.string().nullable(),
  /** Whose account, document, order or money it was. */
  about: contact.nullable(),
  details: auditDetails,
  note: z.string(),
  at: instant,
});
export type AuditEntry = z.output<typeof auditEntry>;

export const operatorSettings = z.object({
  /** A package that costs less carries a caution. */
  referencePriceIdr: rupiah(0, MAX_PRICE_IDR),
  /** Of new orders, unless their partner has its own. */
  commissionPercent,
});
export type OperatorSettings = z.output<typeof operatorSettings>;
