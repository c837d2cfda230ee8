import { addDays, type CalendarDate } from './calendar';
import type { SlotDates } from './sales';
import {
  byStart,
  isOn,
  isService,
  isTravel,
  makeTrips,
  spanOf,
  travellersOf,
  type PlannedOrder,
  type TripOf,
} from './trip';
import { staysOf } from './trip-stays';
import type { City } from './vocabulary';

export const tripWarningKinds = ['no_bed', 'two_beds', 'late_visa'] as const;

/** Its dates run from the first night to the morning after the last. For a visa, from departure to when it is due. */
export interface TripWarning extends SlotDates {
  kind: (typeof tripWarningKinds)[number];
  /** The orders or entries that it is about. */
  sourceIds: string[];
  /** Where the bed before a gap is, and the one after it. */
  from?: City;
  to?: City;
}

/** The stretches of `span` that lie in none of `covered`. */
function gapsIn(span: SlotDates, covered: SlotDates[]): SlotDates[] {
  const gaps: SlotDates[] = [];
  let reached = span.startDate;
  for (const { startDate, endDate } of [...covered].sort(byStart)) {
    if (startDate >= span.endDate || startDate === endDate) continue;
    if (startDate > reached) gaps.push({ startDate: reached, endDate: startDate });
    if (endDate > reached) reached = endDate;
  }
  return reached < span.endDate ? [...gaps, { startDate: reached, endDate: span.endDate }] : gaps;
}

/** A package beds only those who are on it. A room beds anyone, and a night flight needs none. */
export function bedlessNights({ orders, entries }: TripOf, travellerId: string): SlotDates[] {
  const travel = entries.filter(isTravel);
  const span = spanOf([...orders.filter((order) => isService(order) && isOn(order, travellerId)), ...travel]);
  const beds = orders.filter(
    (order) => order.category === 'hotel' || (order.category === 'package' && isOn(order, travellerId)),
  );
  return span ? gapsIn(span, [...beds, ...travel]) : [];
}

function warnOfNoBed(trip: TripOf, gaps: SlotDates[]): TripWarning[] {
  const span = spanOf(gaps);
  if (!span) return [];
  const stays = staysOf(trip);
  // What lies between the gaps' own gaps is those gaps, with the ones that overlap joined.
  return gapsIn(span, gapsIn(span, gaps)).map((nights) => ({
    ...nights,
    kind: 'no_bed',
    sourceIds: [],
    from: stays.find(({ endDate }) => endDate === nights.startDate)?.city ?? undefined,
    to: stays.find(({ startDate }) => startDate === nights.endDate)?.city ?? undefined,
  }));
}

type Bed = SlotDates & Pick<PlannedOrder, 'id' | 'travellers'> & { name?: string };

function warnOfTwoBeds(trip: TripOf): TripWarning[] {
  const everyone = travellersOf(trip);
  const beds: Bed[] = [
    ...trip.orders.filter(({ category }) => category === 'package'),
    ...trip.orders
      .filter(({ category }) => category === 'hotel')
      .map((room) => ({ ...room, name: room.stays[0]?.name })),
    ...trip.entries
      .filter(({ kind }) => kind === 'hotel')
      .map((entry) => ({ ...entry, name: entry.title, travellers: everyone })),
  ].sort(byStart);
  const clash = (first: Bed, second: Bed): boolean =>
    second.startDate < first.endDate &&
    // Two rooms in one hotel are for a party that does not fit in one.
    (!first.name || first.name !== second.name) &&
    (everyone.length === 0 || first.travellers.some(({ id }) => isOn(second, id)));

  return beds.flatMap((first, index) =>
    beds
      .slice(index + 1)
      .filter((second) => clash(first, second))
      .map((second) => ({
        kind: 'two_beds' as const,
        sourceIds: [first.id, second.id],
        startDate: second.startDate,
        endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
      })),
  );
}

function warnOfLateVisas({ orders, dates }: TripOf): TripWarning[] {
  return orders.flatMap(({ id, category, status, readyBy }) =>
    dates && category === 'visa' && status !== 'completed' && readyBy && readyBy > dates.startDate
      ? { kind: 'late_visa' as const, sourceIds: [id], startDate: dates.startDate, endDate: readyBy }
      : [],
  );
}

/** Give `gaps` where more is known of the travellers' beds than this trip's own orders say. */
export function tripWarnings(
  trip: TripOf,
  gaps: SlotDates[] = travellersOf(trip).flatMap(({ id }) => bedlessNights(trip, id)),
): TripWarning[] {
  return [...warnOfLateVisas(trip), ...warnOfNoBed(trip, gaps), ...warnOfTwoBeds(trip)].sort(byStart);
}

export const lastNightOf = ({ endDate }: SlotDates): CalendarDate => addDays(endDate, -1);

export interface TripFit<Trip> {
  /** The trip that the order would make or join. */
  trip: Trip;
  /** What that trip would be warned of, and is not now. */
  warnings: TripWarning[];
}

/** For a checkout, before the order exists. */
export function fitOrder<Order extends PlannedOrder>(
  trips: TripOf<Order>[],
  order: Order,
): TripFit<TripOf<Order>> | undefined {
  const keyOf = ({ kind, startDate, endDate, sourceIds }: TripWarning): string =>
    [kind, startDate, endDate, ...sourceIds].join();
  const known = new Set(trips.flatMap((trip) => tripWarnings(trip)).map(keyOf));
  const trip = makeTrips(
    [...trips.flatMap(({ orders }) => orders), order],
    trips.flatMap(({ entries }) => entries),
  ).find(({ orders }) => orders.includes(order));
  return trip && { trip, warnings: tripWarnings(trip).filter((warning) => !known.has(keyOf(warning))) };
}
