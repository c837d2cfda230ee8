import { addDays, daysBetween, type CalendarDate } from './calendar';
import { slotIsWindow, type SlotDates } from './sales';
import type { Category } from './vocabulary';

export interface ScheduledOrder extends SlotDates {
  code: string;
  title: string;
  partnerName: string;
  category: Category;
  /** The first entry is the order's first day. */
  itinerary: readonly { title: string; description?: string }[];
}

export interface ScheduleEntry<Order = ScheduledOrder> {
  order: Order;
  date: CalendarDate;
  /** `due` is the last day on which a visa or an extra is delivered, and `day` is a day of an itinerary. */
  kind: 'single' | 'start' | 'end' | 'due' | 'day';
  title: string;
  description?: string;
}

export interface ScheduleDay<Order = ScheduledOrder> {
  date: CalendarDate;
  entries: ScheduleEntry<Order>[];
}

/** Within a day: the programme, then checking out, then the ride, then checking in. */
const withinADay: ScheduleEntry['kind'][] = ['day', 'end', 'single', 'start', 'due'];

function itineraryOf<Order extends ScheduledOrder>(order: Order): ScheduleEntry<Order>[] {
  return order.itinerary
    .slice(0, daysBetween(order.startDate, order.endDate) + 1)
    .map((day, index) => ({ ...day, order, kind: 'day', date: addDays(order.startDate, index) }));
}

function entriesOf<Order extends ScheduledOrder>(order: Order): ScheduleEntry<Order>[] {
  const { title, startDate, endDate } = order;
  const entry = (kind: ScheduleEntry['kind'], date: CalendarDate): ScheduleEntry<Order> => ({
    order,
    title,
    kind,
    date,
  });
  if (slotIsWindow(order.category)) return [entry('due', endDate)];
  const days = itineraryOf(order);
  const ends =
    startDate === endDate ? [entry('single', startDate)] : [entry('start', startDate), entry('end', endDate)];
  return [...days, ...ends.filter((end) => !days.some((day) => day.date === end.date))];
}

/** The days on which something happens, in order. */
export function scheduleDays<Order extends ScheduledOrder>(orders: readonly Order[]): ScheduleDay<Order>[] {
  const entries = orders.flatMap(entriesOf).sort((a, b) => withinADay.indexOf(a.kind) - withinADay.indexOf(b.kind));
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  return dates.map((date) => ({ date, entries: entries.filter((entry) => entry.date === date) }));
}

/** Whole days, the last one included. */
export interface CalendarEvent extends SlotDates {
  /** The same each time, so that a calendar that imports it again updates it. */
  uid: string;
  title: string;
  notes: string;
}

/** An event for each order, and one for each day of its itinerary. */
export function calendarEvents(orders: readonly ScheduledOrder[]): CalendarEvent[] {
  return orders.flatMap((order) => {
    const { code, title, endDate } = order;
    const source = `${order.partnerName} · ${code}`;
    const startDate = slotIsWindow(order.category) ? endDate : order.startDate;
    const days = itineraryOf(order).map((day) => ({
      uid: `${code}-${day.date}@sesafar`,
      title: day.title,
      notes: [day.description, source].filter(Boolean).join('\n'),
      startDate: day.date,
      endDate: day.date,
    }));
    return [{ uid: `${code}@sesafar`, title, notes: source, startDate, endDate }, ...days];
  });
}
