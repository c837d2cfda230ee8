import { later } from '../calendar';
import type { Transfer } from '../ledger';
import { HOLD_REMINDER_MINUTES, MINUTE_MS } from '../limits';
import { answerDeadline, salesCloseAt } from '../sales';
import { findTransition, type Move } from '../transitions';
import type { OrderStatus } from '../vocabulary';
import type { Acting } from './command';
import { type OrderEvent, type OrderEventKind, type OrderRecord, type PaymentRecord } from './record';

/** What a command brings about. */
export interface OrderChange<Order extends OrderRecord = OrderRecord> {
  /** As it stands afterwards. What has not changed, of the order or in its lists, is the same object as before. */
  order: Order;
  events: OrderEvent[];
  /** Taken from the slot or, below 0, given back. */
  seats: number;
  transfers: Transfer[];
}

/** A change while it is being worked out. */
export interface Deciding extends OrderChange, Acting {
  now: Date;
  newId: () => string;
}

export function amend(change: Deciding, fields: Partial<OrderRecord>): void {
  change.order = { ...change.order, ...fields };
}

/** The list with this record in place of its earlier self, or else at the end. */
export function withRecord<Item extends { id: string }>(list: Item[], item: Item): Item[] {
  const known = list.some(({ id }) => id === item.id);
  return known ? list.map((each) => (each.id === item.id ? item : each)) : [...list, item];
}

export function addEvent(change: Deciding, kind: OrderEventKind, told: Partial<OrderEvent> = {}): void {
  const { by = change.by, byUserId = change.byUserId, status = null, reason = null, note = '', data = null } = told;
  const event = { kind, status, at: change.now, by, byUserId, reason, note, data };
  change.events.push(event);
  amend(change, { events: [...change.order.events, event] });
}

function deadlinesIn(status: OrderStatus, { order, now }: Deciding): Partial<OrderRecord> {
  if (status === 'awaiting_payment') return { remindAt: later(order.expiresAt, -HOLD_REMINDER_MINUTES * MINUTE_MS) };
  if (status !== 'paid') return { remindAt: null };
  const answerBy = answerDeadline(now, salesCloseAt(order.category, order));
  return { paidAt: now, answerBy, remindAt: new Date((now.getTime() + answerBy.getTime()) / 2) };
}

/** The next check expires their charges. */
export function endOpenAttempts(change: Deciding, which: (attempt: PaymentRecord) => boolean = () => true): void {
  const { order, now } = change;
  const ends = (each: PaymentRecord): boolean => each.state === 'open' && each.expiresAt > now && which(each);
  if (!order.payments.some(ends)) return;
  const payments = order.payments.map((each) => (ends(each) ? { ...each, expiresAt: now, checkAt: now } : each));
  amend(change, { payments });
}

/** The one way in which an order changes status. The caller has made sure that it may. */
export function move(change: Deciding, action: Move, told: Partial<OrderEvent> = {}): void {
  const from = change.order.status;
  const status = findTransition(from, action, told.by ?? change.by)?.to;
  if (!status) throw new Error(`The table of transitions has no ${action} from ${from}`);
  amend(change, { status, ...deadlinesIn(status, change) });
  addEvent(change, action, { status, ...told });
  if (from === 'awaiting_payment') endOpenAttempts(change);
}
