import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Meeting } from '@sesafar/contract';
import {
  actors,
  cancelRequestStates,
  categories,
  documentTypes,
  endReasons,
  genders,
  orderEventKinds,
  orderStatuses,
  paymentMethods,
  roomSharings,
  travellerStates,
  units,
  type FeeTier,
  type OrderEventData,
  type Transition,
} from '@sesafar/rules';
import { idr, moment, primaryId, sequence } from '../columns';
import { offerings, offeringTerms, partners, slots } from './catalog';
import { files } from './files';
import { travellers, userRef } from './people';

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    code: text().notNull().unique(),
    userId: userRef().notNull(),
    bookerId: userRef().notNull(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    offeringId: uuid()
      .notNull()
      .references(() => offerings.id),
    slotId: uuid()
      .notNull()
      .references(() => slots.id),
    // The offering as it was bought.
    category: text({ enum: categories }).notNull(),
    unit: text({ enum: units }).notNull(),
    title: text().notNull(),
    priceIdr: idr().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    requiredDocs: text({ enum: documentTypes }).array().notNull(),
    termsId: uuid()
      .notNull()
      .references(() => offeringTerms.id),

    promisedTermsId: uuid().references(() => offeringTerms.id),
    room: text({ enum: roomSharings }),
    daily: boolean().notNull().default(false),
    laterDocs: text({ enum: documentTypes }).array().notNull().default([]),
    docsDueDate: date(),
    depositIdr: idr(),
    balanceDueDate: date(),
    cancelFees: jsonb().$type<FeeTier[]>().notNull().default([]),
    commissionBp: integer().notNull().default(0),

    quantity: integer().notNull(),
    totalIdr: idr().notNull(),
    feesIdr: idr().notNull().default(0),
    creditsIdr: idr().notNull().default(0),
    balanceIdr: idr().notNull().default(0),
    meeting: jsonb().$type<Meeting>(),
    paymentMethod: text({ enum: paymentMethods }).notNull(),
    status: text({ enum: orderStatuses }).notNull(),
    notes: text().notNull(),
    partnerNote: text().notNull().default(''),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
    /** Its partner knows of it from then on. */
    paidAt: moment(),
    answerBy: moment(),
    /** When whoever must act next is reminded: the pilgrim to pay, or the partner to answer. */
    remindAt: moment(),
    chaseAt: moment(),
    freeCancelUntil: moment(),
  },
  (t) => [
    index('orders_by_user').on(t.userId, t.status, t.id),
    index('orders_by_partner').on(t.partnerId, t.status, t.id),
    index('orders_by_slot').on(t.slotId, t.id),
    index('orders_by_code_end').on(sql`right(code, 4)`),
    index('orders_by_placing').on(t.createdAt, t.id),
    // The status leads, or the first active order by its start would lie behind every completed one.
    index('orders_by_start').on(t.status, t.startDate, t.id),
    index('orders_by_total').on(t.status, t.totalIdr, t.id),
    index('orders_by_balance').on(t.status, t.balanceIdr, t.id),
    index('unpaid_by_booker')
      .on(t.bookerId, t.createdAt)
      .where(sql`paid_at is null`),
    index('holds_by_end')
      .on(t.expiresAt)
      .where(sql`status = 'awaiting_payment'`),
    index('orders_by_answer_deadline')
      .on(t.answerBy)
      .where(sql`status = 'paid'`),
    index('orders_to_answer')
      .on(t.partnerId, t.answerBy, t.id)
      .where(sql`status = 'paid'`),
    index('orders_to_finish')
      .on(t.partnerId, t.endDate, t.slotId)
      .where(sql`status in ('confirmed', 'in_progress')`),
    // Checkout writes to neither of these two.
    index('orders_by_status')
      .on(t.status, t.id)
      .where(sql`status not in ('awaiting_payment', 'paid')`),
    index('orders_by_end')
      .on(t.endDate, t.id)
      .where(sql`status in ('confirmed', 'in_progress')`),
    index('orders_by_reminder')
      .on(t.remindAt)
      .where(sql`remind_at is not null`),
    index('orders_to_chase')
      .on(t.chaseAt)
      .where(sql`chase_at is not null`),
    index('orders_owing')
      .on(t.balanceDueDate, t.id)
      .where(sql`balance_idr > 0 and paid_at is not null`),
    index('orders_owing_by_partner')
      .on(t.partnerId, t.balanceDueDate, t.id)
      .where(sql`balance_idr > 0 and paid_at is not null`),
    check('total_is_price_by_quantity', sql`total_idr = price_idr * quantity`),
  ],
);

export const orderRef = () => uuid().references(() => orders.id);

export const orderTravellers = pgTable(
  'order_travellers',
  {
    id: primaryId(),
    orderId: orderRef().notNull(),
    position: integer().notNull(),
    travellerId: uuid()
      .notNull()
      .references(() => travellers.id),
    state: text({ enum: travellerStates }).notNull().default('going'),
    // As booked.
    name: text().notNull(),
    gender: text({ enum: genders }),
    birthDate: date(),
    /** The slot, while the order is active and per person. */
    seatSlotId: uuid(),
  },
  (t) => [
    uniqueIndex('order_travellers_in_order').on(t.orderId, t.position),
    uniqueIndex('one_seat_a_traveller').on(t.travellerId, t.seatSlotId),
  ],
);

/** An order's history. Its timeline is the events that have a status. */
export const orderEvents = pgTable(
  'order_events',
  {
    orderId: orderRef().notNull(),
    seq: sequence(),
    kind: text({ enum: orderEventKinds }).notNull(),
    status: text().$type<Transition['to']>(),
    at: moment().notNull(),
    by: text({ enum: actors }).notNull(),
    byUserId: uuid(),
    reason: text({ enum: endReasons }),
    note: text().notNull(),
    data: jsonb().$type<OrderEventData>(),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.seq] }),
    index('orders_with_changed_travellers')
      .on(t.orderId)
      .where(sql`kind = 'change_traveller'`),
  ],
);

export const cancelRequests = pgTable(
  'cancel_requests',
  {
    id: primaryId(),
    orderId: orderRef().notNull(),
    state: text({ enum: cancelRequestStates }).notNull().default('open'),
    /** Null where it was not recorded. */
    askerId: userRef(),
    travellerIds: uuid().array(),
    feeIdr: idr(),
    letterKey: uuid().references(() => files.key),
    reason: text().notNull(),
    answer: text().notNull().default(''),
    createdAt: moment().notNull(),
    decidedAt: moment(),
  },
  (t) => [
    index('cancel_requests_by_order').on(t.orderId, t.id),
    index('cancel_requests_by_letter')
      .on(t.letterKey)
      .where(sql`letter_key is not null`),
    index('open_cancel_requests')
      .on(t.id)
      .where(sql`state = 'open'`),
    uniqueIndex('one_open_cancel_request')
      .on(t.orderId)
      .where(sql`state = 'open'`),
  ],
);

/** A document that has failed an order since its checkout, so that admins find such orders without testing them all. */
export const documentFlags = pgTable(
  'document_flags',
  {
    orderId: orderRef().notNull(),
    travellerId: uuid().notNull(),
    type: text({ enum: documentTypes }).notNull(),
    since: moment().notNull(),
  },
  (t) => [primaryKey({ columns: [t.orderId, t.travellerId, t.type] })],
);
