import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { departureActKinds, genders, orderStatuses, roomSharings, visaStates, type SlotDates } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { slots } from './catalog';
import { files } from './files';
import { orderRef } from './orders';
import { userRef } from './people';

const slotRef = () =>
  uuid()
    .notNull()
    .references(() => slots.id);

/**
 * What a departure knows of one person. Without an order they are an office pilgrim, who takes a seat. A booked
 * traveller's row has the id of their `order_travellers` row, and is made when there is first something to keep.
 */
export const rosterEntries = pgTable(
  'roster_entries',
  {
    id: primaryId(),
    slotId: slotRef(),
    orderId: orderRef(),

    // An office pilgrim's. A booked traveller's come from their order and their documents.
    name: text().notNull().default(''),
    gender: text({ enum: genders }),
    birthDate: date(),
    passportExpiry: date(),
    phone: text(),
    roomType: text({ enum: roomSharings }),
    /** For a booked traveller, the passport whose date and place of issue were given. */
    passportNo: text(),

    nik: text(),
    birthPlace: text(),
    fatherName: text(),
    passportIssuedOn: date(),
    passportIssuePlace: text(),

    visaState: text({ enum: visaStates }).notNull().default('not_started'),
    visaKey: uuid().references(() => files.key),
    /** Shared by those marked as one family. */
    familyId: uuid(),
    /** A room's number for each key that `hotelsOf` gives. */
    rooms: jsonb().$type<Record<string, string>>().notNull().default({}),
    bus: integer(),
    remindedAt: moment(),
    /** An erased office pilgrim's row stays, so that their seat stays counted. */
    erasedAt: moment(),
  },
  (t) => [
    index('roster_by_slot').on(t.slotId, t.id),
    index('roster_to_erase')
      .on(t.slotId)
      .where(sql`erased_at is null`),
    index('roster_by_visa')
      .on(t.visaKey)
      .where(sql`visa_key is not null`),
  ],
);

/** Who is on each roster now, with only what a group's leader may see. An office pilgrim has no order or account. */
export const rosterPeople = pgView('roster_people', {
  id: uuid().notNull(),
  slotId: uuid('slot_id').notNull(),
  name: text().notNull(),
  gender: text({ enum: genders }),
  rooms: jsonb().$type<Record<string, string>>().notNull(),
  bus: integer(),
  orderId: uuid('order_id'),
  orderStatus: text('order_status', { enum: orderStatuses }),
  travellerId: uuid('traveller_id'),
}).as(sql`
  select id, slot_id, name, gender, rooms, bus, order_id, null::text as order_status, null::uuid as traveller_id
  from roster_entries where order_id is null and erased_at is null
  union all
  select booked.id, orders.slot_id, booked.name, booked.gender, coalesce(entry.rooms, '{}'), entry.bus, orders.id, orders.status, booked.traveller_id
  from orders join order_travellers booked on booked.order_id = orders.id left join roster_entries entry on entry.id = booked.id
  where orders.status in ('paid', 'confirmed', 'in_progress') and booked.state = 'going'`);

/** Who did what to a departure. It names no pilgrim, so it outlasts their erasure. */
export const departureActs = pgTable(
  'departure_acts',
  {
    id: primaryId(),
    slotId: slotRef(),
    actorId: userRef().notNull(),
    kind: text({ enum: departureActKinds }).notNull(),
    /** How many it reached. */
    people: integer().notNull(),
    /** The reason for a move or a revision. */
    note: text().notNull().default(''),
    dates: jsonb().$type<{ from: SlotDates; to: SlotDates }>(),
    at: moment().notNull(),
  },
  (t) => [index('departure_acts_by_slot').on(t.slotId, t.id), index('departure_acts_by_actor').on(t.actorId)],
);
