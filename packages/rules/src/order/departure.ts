import { addDays, dayInRiyadh, daysBetween, later, startInRiyadh, type CalendarDate } from '../calendar';
import { DAY_MS, FREE_CANCEL_DAYS, MIN_NOTICE_DAYS } from '../limits';
import { isActive } from '../transitions';
import { amendRequest } from './cancel-request';
import { addEvent, amend, type Deciding } from './change';
import type { OrderActOf, OrderRefusal } from './command';

const runsDeparture = ({ by }: Deciding): boolean => by === 'partner' || by === 'admin';

function movedDueDate(
  { order, now }: Deciding,
  dueDate: CalendarDate | null,
  startDate: CalendarDate,
): CalendarDate | null {
  if (!dueDate) return null;
  const moved = addDays(dueDate, daysBetween(order.startDate, startDate));
  const soonest = addDays(dayInRiyadh(now), MIN_NOTICE_DAYS);
  const fair = moved < soonest ? soonest : moved;
  return fair > startDate ? startDate : fair;
}

/** Moves an order with its departure. One that has ended stays as it was. */
export function reschedule(change: Deciding, { to, note }: OrderActOf<'reschedule'>): OrderRefusal | undefined {
  const { order, now } = change;
  if (!runsDeparture(change)) return { code: 'forbidden' };
  const from = { startDate: order.startDate, endDate: order.endDate };
  const { startDate, endDate } = to;
  if (!isActive(order.status) || (from.startDate === startDate && from.endDate === endDate)) return undefined;
  amend(change, {
    startDate,
    endDate,
    balanceDueDate: movedDueDate(change, order.balanceDueDate, startDate),
    docsDueDate: movedDueDate(change, order.docsDueDate, startDate),
    chaseAt: null,
    freeCancelUntil: new Date(Math.min(+later(now, FREE_CANCEL_DAYS * DAY_MS), +startInRiyadh(startDate))),
  });
  if (now < startInRiyadh(startDate)) amendRequest(change, { feeIdr: 0 });
  addEvent(change, 'reschedule', { note, data: { from, to: { startDate, endDate } } });
  return undefined;
}

/** Gives an order its departure's new hotels or itinerary. It still knows what was promised. */
export function reviseTerms(change: Deciding, { termsId, note }: OrderActOf<'revise_terms'>): OrderRefusal | undefined {
  const { order } = change;
  if (!runsDeparture(change)) return { code: 'forbidden' };
  if (!isActive(order.status) || termsId === order.termsId) return undefined;
  const promisedTermsId = order.promisedTermsId ?? order.termsId;
  amend(change, { termsId, promisedTermsId: promisedTermsId === termsId ? null : promisedTermsId });
  addEvent(change, 'revise_terms', { note });
  return undefined;
}
