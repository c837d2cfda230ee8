import {
  cancelRequests,
  inserter,
  orderEvents,
  orders,
  orderTravellers,
  paymentLinks,
  replacer,
  type Write,
  type Writer,
} from '@sesafar/database';
import { type OrderChange, type OrderEventKind } from '@sesafar/rules';
import { markStale } from '../../realtime/rooms';
import { saveWithCommit, type Transaction } from '../../transaction';
import { transfersWrite } from '../ledger/transfers';
import { noticesWrite } from '../notifications/notify';
import { addPayments, replacePayments } from '../payments/attempts';
import { addRefunds, markRefundStale, replaceRefunds } from '../payments/refunds';
import { roomsOf } from './audience';
import { changeSeats } from './change-seats';
import { flagDocuments } from './flag-documents';
import type { LockedOrder } from './load-order';
import { noticesOf } from './notices';

const [addOrders, replaceOrders] = [inserter(orders), replacer(orders)];
const [addTravellers, replaceTravellers] = [inserter(orderTravellers), replacer(orderTravellers)];
const [addRequests, replaceRequests] = [inserter(cancelRequests), replacer(cancelRequests)];
const [addLinks, replaceLinks] = [inserter(paymentLinks), replacer(paymentLinks)];
const addEvents = inserter(orderEvents);

/** After these, other documents are needed, or for other dates. */
const CHANGE_NEEDS = new Set<OrderEventKind>(['overdue', 'extend', 'withdraw', 'reschedule']);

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
    ...changedRows(before.links, order.links, addLinks, replaceLinks),
    ...changedRows(before.cancelRequests, order.cancelRequests, addRequests, replaceRequests),
  ];
}

function tellOpenApps(tx: Transaction, before: LockedOrder, { order, events }: OrderChange<LockedOrder>): void {
  const rooms = roomsOf(order);
  for (const { status } of events) if (status) tx.realtime.emit(rooms, 'order:status', { orderId: order.id, status });
  if (order.status === before.status) tx.realtime.stale(rooms, ['orders', 'vouchers']);
  const linkPayers = order.payments.flatMap(({ linkId, payerId }) => (linkId ? payerId : []));
  if (linkPayers.length > 0) markStale(tx, linkPayers, 'payments');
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
  if (events.some(({ kind }) => CHANGE_NEEDS.has(kind))) flagDocuments(tx, order);
  // Last, so that a popular slot's row is locked only until the commit.
  if (seats !== 0) changeSeats(tx, order, seats);
  tellOpenApps(tx, before, change);
}
