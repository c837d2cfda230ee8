import { addDays, type CalendarDate } from './calendar';
import { slotIsWindow, type SlotDates } from './sales';
import type { Category } from './vocabulary';

/** Someone who books only a part of their trip here can leave this long between two orders. */
const TRIP_GAP_DAYS = 14;

type DatedOrder = SlotDates & { category: Category };

export interface Trip<Order> {
  orders: Order[];
  /** Unknown while only a visa is ordered. */
  dates?: SlotDates;
}

/** The trip under way, or else the next: services that follow one another, with the visas and extras for them. */
export function nextTrip<Order extends DatedOrder>(
  active: readonly Order[],
  today: CalendarDate,
): Trip<Order> | undefined {
  const deliveries = active.filter(({ category }) => slotIsWindow(category));
  const [first, ...later] = active
    .filter(({ category, endDate }) => !slotIsWindow(category) && endDate >= today)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  if (!first) return deliveries.some(({ category }) => category === 'visa') ? { orders: deliveries } : undefined;

  const services = [first];
  let { endDate } = first;
  for (const order of later) {
    if (order.startDate > addDays(endDate, TRIP_GAP_DAYS)) break;
    services.push(order);
    if (order.endDate > endDate) endDate = order.endDate;
  }
  return {
    orders: [...services, ...deliveries.filter(({ startDate }) => startDate <= endDate)],
    dates: { startDate: first.startDate, endDate },
  };
}
