import { sql } from 'drizzle-orm';
import {
  cancelRequests,
  inserter,
  orderEvents,
  orders,
  orderTravellers,
  replacer,
  sqlStatement,
  type Write,
  type Writer,
} from '@sesafar/database';
import type { OrderChange, SlotDates } from '@sesafar/rules';
import { saveWithCommit, type Transaction } from '../../transaction';
import { transfersWrite } from '../ledger/transfers';
import { noticesWrite } from '../notifications/notify';
import { addPayments, replacePayments } from '../payments/attempts';
import { addRefunds, markRefundStale, replaceRefunds } from '../payments/refunds';
import { roomsOf } from './audience';
import type { LockedOrder } from './load-order';
import { noticesOf } from './notices';

const [addOrders, replaceOrders] = [inserter(orders), replacer(orders)];
const [addTravellers, replaceTravellers] = [inserter(orderTravellers), replacer(orderTravellers)];
const [addRequests, replaceRequests] = [inserter(cancelRequests), replacer(cancelRequests)];
const addEvents = inserter(orderEvents);

// A slot that was closed or moved since it was read gets -1, which PostgreSQL refuses just as it does overselling.
const changeSeats = sqlStatement<SlotDates & { slotId: string; seats: number }>(
  ({ slotId, seats, startDate, endDate }) => sql`
    update slots set booked = case
      when ${seats} < 0 or (not closed and start_date = ${startDate} and end_date = ${endDate}) then booked + ${seats}
      else -1 end
    where id = ${slotId}`,
);

function changedRows<Row extends { id: string }>(
  before: Row[],
  after: Row[],
  add: Writer<Row>,
  replace: Writer<Row>,
): Write[] {
  const changed = after.filter((row) => !before.includes(row));
  const isSaved = (row: Row): boolean => before.some(({ id }) => id === row.id);
  return [add(changed.filter((row) => !isSaved(row))), replace(changed.filter(isSaved))];
}

function orderWrites(before: LockedOrder, order: LockedOrder): Write[] {
  // By id, so that two checkouts that share travellers cannot wait for each other.
  const seated = order.travellers.toSorted((a, b) => (a.travellerId < b.travellerId ? -1 : 1));
  const isNew = before.status === 'draft';
  return [
    (isNew ? addOrders : replaceOrders)([order]),
    ...changedRows(isNew ? [] : before.travellers, seated, addTravellers, replaceTravellers),
    ...changedRows(before.payments, order.payments, addPayments, replacePayments),
    ...changedRows(before.refunds, order.refunds, addRefunds, replaceRefunds),
    ...changedRows(before.cancelRequests, order.cancelRequests, addRequests, replaceRequests),
  ];
}

function tellOpenApps(tx: Transaction, before: LockedOrder, { order, events }: OrderChange<LockedOrder>): void {
  const rooms = roomsOf(order);
  for (const { status } of events) if (status) tx.realtime.emit(rooms, 'order:status', { orderId: order.id, status });
  if (order.status === before.status) tx.realtime.stale(rooms, ['orders', 'vouchers']);
  for (const refund of order.refunds) if (!before.refunds.includes(refund)) markRefundStale(tx, refund);
}

/** Saves all that `decide` changed, with its money and its notices, in the round trip that commits. */
export function saveChange(tx: Transaction, before: LockedOrder, change: OrderChange<LockedOrder>): void {
  const { order, events, transfers, seats } = change;
  if (order === before) return;
  saveWithCommit(
    tx,
    ...orderWrites(before, order),
    addEvents(events.map((event) => ({ orderId: order.id, ...event }))),
    transfersWrite(tx, transfers),
    noticesWrite(tx, noticesOf(order, events)),
  );
  // Last, so that a popular slot's row is locked only until the commit.
  const { slotId, startDate, endDate } = order;
  if (seats !== 0) tx.withCommit(changeSeats(tx, { slotId, startDate, endDate, seats }));
  tellOpenApps(tx, before, change);
}
