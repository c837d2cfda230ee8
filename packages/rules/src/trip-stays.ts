import { dayInRiyadh, later, type CalendarDate } from './calendar';
import { HOUR_MS } from './limits';
import type { SlotDates } from './sales';
import { byStart, isOn, type PlannedOrder, type TripOf } from './trip';
import type { DatedStay } from './trip-plan';
import type { City } from './vocabulary';

/** Someone who loses their way after the dawn prayer wants the bed that they left, and not the next one. */
const NIGHT_ENDS_AT_HOUR = 6;

/** The date on which the night of this moment begins, in Saudi Arabia. */
export function nightOf(moment: Date): CalendarDate {
  return dayInRiyadh(later(moment, -NIGHT_ENDS_AT_HOUR * HOUR_MS));
}

export const coversNight = ({ startDate, endDate }: SlotDates, night: CalendarDate): boolean =>
  startDate <= night && night < endDate;

export interface TripStay extends DatedStay {
  /** Of its order, or of the pilgrim's own entry. */
  sourceId: string;
  inPackage: boolean;
  room?: string;
}

function staysOfOrder({ id, category, stays, travellers }: PlannedOrder, travellerId?: string): TripStay[] {
  const rooms = travellers.find((traveller) => traveller.id === travellerId)?.rooms;
  return stays.map((stay, index) => ({
    ...stay,
    sourceId: id,
    inPackage: category === 'package',
    room: rooms?.[index] || undefined,
  }));
}

/** The hotels that have been paid for, in order. With a traveller, another's package is left out, and so is another's room beside their own. */
export function staysOf({ orders, entries }: TripOf, travellerId?: string): TripStay[] {
  const booked = (theirs: boolean): TripStay[] =>
    orders
      .filter((order) => order.status !== 'awaiting_payment' && (!travellerId || isOn(order, travellerId)) === theirs)
      .flatMap((order) => staysOfOrder(order, travellerId));
  const own = booked(true);
  // A room is often booked in one name for all who sleep in it.
  const shared = booked(false).filter(
    (room) => !room.inPackage && !own.some((stay) => stay.startDate < room.endDate && room.startDate < stay.endDate),
  );
  const entered = entries
    .filter(({ kind }) => kind === 'hotel')
    .map(({ id, title, note, city, startDate, endDate }) => ({
      sourceId: id,
      inPackage: false,
      name: title,
      address: note || undefined,
      city,
      startDate,
      endDate,
    }));
  return [...own, ...shared, ...entered].filter(({ startDate, endDate }) => startDate < endDate).sort(byStart);
}

/** A room booked on its own comes before the one in a package. */
export function stayOn<Stay extends SlotDates & { inPackage: boolean }>(
  stays: readonly Stay[],
  night: CalendarDate,
): Stay | undefined {
  const beds = stays.filter((stay) => coversNight(stay, night));
  return beds.find(({ inPackage }) => !inPackage) ?? beds[0];
}

/** Where to go back to at this moment: tonight's hotel, or else the one that is entered or left today. */
export function hotelAt<Stay extends SlotDates & { inPackage: boolean }>(
  stays: readonly Stay[],
  moment: Date,
): Stay | undefined {
  const [night, day] = [nightOf(moment), dayInRiyadh(moment)];
  return stayOn(stays, night) ?? stayOn(stays, day) ?? stays.find(({ endDate }) => endDate === night);
}

/** Where the day ends: at its hotel, or else where a ride or a guide was booked. */
export function cityOn(trip: TripOf, date: CalendarDate, travellerId?: string): City | undefined {
  const stays = staysOf(trip, travellerId);
  const service = trip.orders.find(
    ({ category, startDate, endDate }) =>
      (category === 'transport' || category === 'guide') && startDate <= date && date <= endDate,
  );
  return (stayOn(stays, date) ?? stays.find(({ endDate }) => endDate === date) ?? service)?.city ?? undefined;
}
