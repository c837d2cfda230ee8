import { addDays, type CalendarDate } from './calendar';
import { DAY_MS } from './limits';
import { slotIsWindow, type SlotDates } from './sales';
import type { OrderPlan } from './trip-plan';
import type { Category, City, OrderStatus } from './vocabulary';

/** Someone who books only a part of their trip here can leave this long between two orders. */
export const TRIP_GAP_DAYS = 7;
/** How long after its end a trip is still shown. */
export const WELCOME_HOME_DAYS = 14;
/** Trips are made from an account's newest orders. */
export const MAX_TRIP_ORDERS_A_STATUS = 100;
export const MAX_TRIP_ENTRIES = 200;
export const MAX_ENTRY_DAYS = 90;

export const tripEntryKinds = ['flight', 'hotel', 'plan'] as const;
export type TripEntryKind = (typeof tripEntryKinds)[number];

export interface Named {
  id: string;
  name: string;
}

export interface PlannedOrder extends SlotDates, OrderPlan {
  id: string;
  category: Category;
  status: OrderStatus;
  orderedOn: CalendarDate;
  /** Those who still go. `rooms` has a number, or a blank, for each of `stays`. */
  travellers: readonly (Named & { rooms?: string[] })[];
}

/** What a pilgrim arranged outside Sesafar. */
export interface OwnEntry extends SlotDates {
  id: string;
  kind: TripEntryKind;
  title: string;
  /** HH:mm on the clock of its own place. */
  time: string | null;
  city: City | null;
  /** Of a hotel, its address. */
  note: string;
}

export interface TripOf<Order = PlannedOrder, Entry = OwnEntry> {
  /** Unknown while it holds only visas or plans. */
  dates: SlotDates | null;
  orders: Order[];
  entries: Entry[];
}

export const byStart = (a: SlotDates, b: SlotDates): number => a.startDate.localeCompare(b.startDate);
export const isService = ({ category }: { category: Category }): boolean => !slotIsWindow(category);
export const isTravel = ({ kind }: OwnEntry): boolean => kind !== 'plan';

export function isOn({ travellers }: Pick<PlannedOrder, 'travellers'>, travellerId: string): boolean {
  return travellers.some(({ id }) => id === travellerId);
}

export function spanOf([first, ...rest]: readonly SlotDates[]): SlotDates | null {
  if (!first) return null;
  return {
    startDate: rest.reduce((day, { startDate }) => (startDate < day ? startDate : day), first.startDate),
    endDate: rest.reduce((day, { endDate }) => (endDate > day ? endDate : day), first.endDate),
  };
}

/** Nobody travels because an extra was bought in their name. */
export function travellersOf({ orders }: TripOf): Named[] {
  const named = orders.flatMap(({ category, travellers }) => (category === 'extra' ? [] : travellers));
  return [...new Map(named.map(({ id, name }) => [id, { id, name }])).values()];
}

// It runs for every order of every traveller's journey, where dayjs would take most of a request's time.
const reaches = ({ dates }: TripOf, date: CalendarDate): boolean =>
  dates !== null && Date.parse(date) - Date.parse(dates.endDate) <= TRIP_GAP_DAYS * DAY_MS;

function tripForVisa<Trip extends TripOf>(trips: Trip[], visa: PlannedOrder): Trip | undefined {
  const ahead = trips.filter(({ dates }) => dates && dates.startDate >= visa.orderedOn);
  const theirs = ahead.filter((trip) => travellersOf(trip).some(({ id }) => isOn(visa, id)));
  // Only a package names all who go. A room or a flight of their own may not.
  const open = ahead.filter(({ orders }) => orders.every(({ category }) => category !== 'package'));
  const lacksOne = ({ orders }: Trip): boolean =>
    !orders.some((order) => order.visaIncluded || order.category === 'visa');
  // One that comes long after the only trip that needs it is late, and no trip of its own.
  return [...theirs, ...open].find((trip) => reaches(trip, visa.startDate)) ?? theirs.filter(lacksOne).at(-1);
}

function tripForExtra<Trip extends TripOf>(trips: Trip[], { startDate, orderedOn }: PlannedOrder): Trip | undefined {
  return trips.find((trip) => reaches(trip, startDate) && reaches(trip, orderedOn));
}

/**
 * Services, flights and hotels up to a week apart make one trip. A visa, a paid extra or a plan joins the trip that it
 * is for, and never moves its dates. Trips come in the order of their dates, and one with none comes last.
 */
export function makeTrips<Order extends PlannedOrder, Entry extends OwnEntry>(
  orders: readonly Order[],
  entries: readonly Entry[],
): TripOf<Order, Entry>[] {
  const trips: TripOf<Order, Entry>[] = [];
  const empty = (): TripOf<Order, Entry> => ({ dates: null, orders: [], entries: [] });

  for (const part of [...orders.filter(isService), ...entries.filter(isTravel)].sort(byStart)) {
    const last = trips.at(-1);
    const trip = last && reaches(last, part.startDate) ? last : empty();
    if (trip !== last) trips.push(trip);
    trip.dates = spanOf([trip.dates ?? part, part]);
    if ('kind' in part) trip.entries.push(part);
    else trip.orders.push(part);
  }

  const undated = empty();
  for (const order of [...orders].sort(byStart)) {
    if (order.category === 'visa') (tripForVisa(trips, order) ?? undated).orders.push(order);
    if (order.category === 'extra' && order.status !== 'awaiting_payment')
      tripForExtra(trips, order)?.orders.push(order);
  }
  for (const plan of entries.filter((entry) => !isTravel(entry)))
    (trips.find((trip) => reaches(trip, plan.startDate)) ?? undated).entries.push(plan);
  return undated.orders.length + undated.entries.length > 0 ? [...trips, undated] : trips;
}

export type TripPhase = 'before' | 'during' | 'after';

export function phaseOf({ dates }: Pick<TripOf, 'dates'>, today: CalendarDate): TripPhase {
  if (!dates || today < dates.startDate) return 'before';
  return today > dates.endDate ? 'after' : 'during';
}

/** Still to come, under way, or only just over. */
export function isCurrent({ dates, orders, entries }: TripOf, today: CalendarDate): boolean {
  if (dates) return addDays(dates.endDate, WELCOME_HOME_DAYS) >= today;
  return orders.some(({ visaUntil = today }) => visaUntil >= today) || entries.some(({ endDate }) => endDate >= today);
}
