import { and, eq, lte, not, sql } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import {
  arg,
  onlyRow,
  orderTravellers,
  slots,
  sqlStatement,
  statement,
  violates,
  type Database,
} from '@sesafar/database';
import { seatsLeft } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import type { OrderRow } from './order-rows';

const withOrder = sql`${slots.booked} + ${arg('quantity')}`;

const addBooked = statement((db) =>
  db
    .update(slots)
    .set({ booked: withOrder })
    .where(
      and(
        eq(slots.id, arg('slotId')),
        lte(withOrder, slots.quota),
        not(slots.closed),
        eq(slots.startDate, arg('startDate')),
        eq(slots.endDate, arg('endDate')),
      ),
    ),
);

const selectSlot = statement((db) =>
  db
    .select()
    .from(slots)
    .where(eq(slots.id, arg('slotId'))),
);

// In the order of their ids, so that two checkouts that share travellers cannot wait for each other.
const insertTravellers = sqlStatement(sql`
  insert into order_travellers (order_id, position, traveller_id, seat_slot_id)
  select ${arg('orderId')}, position, id, ${arg('seatSlotId')}
  from unnest(${arg('travellerIds')}::uuid[]) with ordinality as chosen(id, position) order by id`);

export async function readSeatsLeft(db: Database, slotId: string): Promise<number> {
  return seatsLeft(onlyRow(await selectSlot(db, { slotId })));
}

export async function takeSeats(tx: Transaction, order: OrderRow): Promise<void> {
  if ((await addBooked(tx, order)).rowCount) return;
  const slot = onlyRow(await selectSlot(tx, order));
  const changed = slot.closed || slot.startDate !== order.startDate || slot.endDate !== order.endDate;
  throw changed ? new Refusal('offering_unavailable') : new Refusal('quota_full', { seatsLeft: seatsLeft(slot) });
}

export async function releaseSeats(tx: Transaction, order: OrderRow): Promise<void> {
  await tx
    .update(slots)
    .set({ booked: sql`${slots.booked} - ${order.quantity}` })
    .where(eq(slots.id, order.slotId));
}

export async function seatTravellers(tx: Transaction, order: OrderRow, travellerIds: string[]): Promise<void> {
  const seatSlotId = order.unit === 'person' ? order.slotId : null;
  await insertTravellers(tx, { orderId: order.id, seatSlotId, travellerIds }).catch((error: unknown) => {
    throw violates(error, 'one_seat_a_traveller') ? new Refusal('traveller_booked') : error;
  });
}

/** Lets the travellers of an order that has ended be booked on its slot again. */
export async function unseatTravellers(tx: Transaction, order: OrderRow): Promise<void> {
  await tx.update(orderTravellers).set({ seatSlotId: null }).where(eq(orderTravellers.orderId, order.id));
}
