import { addDays, dayInRiyadh, startInRiyadh, type CalendarDate } from '../calendar';
import { documentFaults } from '../document-gate';
import { DAY_MS, DUE_REMINDER_DAYS, SECOND_MS } from '../limits';
import { isActive } from '../transitions';
import { dueMatters, type DueMatter } from '../vocabulary';
import { addEvent, amend, type Deciding } from './change';
import { invalidInput, notNow, type OrderActOf, type OrderRefusal } from './command';
import { whyNotRun } from './permission';
import { stillGoing, type OrderRecord } from './record';

const dueDateFields = { balance: 'balanceDueDate', documents: 'docsDueDate' } as const;

interface Due {
  matter: DueMatter;
  dueDate: CalendarDate;
}

function isOutstanding(order: OrderRecord, matter: DueMatter): boolean {
  if (matter === 'balance') return order.balanceIdr > 0;
  const needs = { ...order, requiredDocs: order.laterDocs };
  return stillGoing(order).some(({ person }) => documentFaults(person.documents, needs).length > 0);
}

function duesOf(order: OrderRecord): Due[] {
  if (!order.paidAt || !isActive(order.status)) return [];
  return dueMatters.flatMap((matter) => {
    const dueDate = order[dueDateFields[matter]];
    return dueDate ? { matter, dueDate } : [];
  });
}

export function outstandingDues(order: OrderRecord): Due[] {
  return duesOf(order).filter(({ matter }) => isOutstanding(order, matter));
}

/** The reminders, and then the first moment at which it is overdue. */
const chaseTimes = ({ dueDate }: Due): Date[] =>
  [...DUE_REMINDER_DAYS, -1].map((days) => startInRiyadh(addDays(dueDate, -days)));

/** Documents are looked at even while complete, since one may yet be rejected. */
export function nextChase(order: OrderRecord, now: Date): Date | null {
  const coming = duesOf(order)
    .filter(({ matter }) => matter === 'documents' || isOutstanding(order, matter))
    .flatMap(chaseTimes)
    .filter((time) => time > now);
  return coming.length > 0 ? new Date(Math.min(...coming.map(Number))) : null;
}

/** However many reminders were missed, one is sent for each matter. */
export function chase(change: Deciding): undefined {
  const { order, now } = change;
  const since = order.chaseAt;
  if (!since || since > now) return;
  amend(change, { chaseAt: nextChase(order, now) });
  for (const due of outstandingDues(order)) {
    if (chaseTimes(due).some((time) => time >= since && time <= now))
      addEvent(change, dayInRiyadh(now) > due.dueDate ? 'overdue' : 'remind_due', { data: due });
  }
}

/** The partner's own reminder, at most once a day. */
export function remindDue(change: Deciding): OrderRefusal | undefined {
  const { order, by, now } = change;
  const dues = outstandingDues(order);
  const refusal = whyNotRun(order, by) ?? (dues.length === 0 ? notNow(order) : undefined);
  if (refusal) return refusal;
  const last = order.events.filter((event) => event.kind === 'remind_due' && event.by !== 'system').at(-1);
  const waitMs = last ? last.at.getTime() + DAY_MS - now.getTime() : 0;
  if (waitMs > 0)
    return { code: 'rate_limited', details: { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS), reason: 'reminded' } };
  for (const due of dues) addEvent(change, 'remind_due', { data: due });
  return undefined;
}

export function extend(change: Deciding, { matter, dueDate }: OrderActOf<'extend'>): OrderRefusal | undefined {
  const { order, by, now } = change;
  const field = dueDateFields[matter];
  const before = order[field];
  const refusal = whyNotRun(order, by);
  if (refusal || dueDate === before) return refusal;
  if (!before) return invalidInput('matter', 'This order has no such due date');
  if (dueDate < before || dueDate < dayInRiyadh(now) || dueDate > order.startDate)
    return invalidInput('dueDate', 'Must be later than it is now, not in the past, and not after the start');
  amend(change, { [field]: dueDate, chaseAt: null });
  addEvent(change, 'extend', { data: { matter, dueDate } });
  return undefined;
}
