import { addDays, daysBetween, type CalendarDate } from './calendar';
import type { SlotDates } from './sales';
import { isCommitted } from './transitions';
import { type Category, type City, type Gender, type OrderStatus, type RoomSharing } from './vocabulary';

export const visaStates = ['not_started', 'applied', 'issued', 'refused'] as const;
export type VisaState = (typeof visaStates)[number];

export const departureActKinds = ['move', 'revise'] as const;

export const MAX_OFFICE_PILGRIMS = 2000;
export const MAX_ROSTER_PEOPLE = 5000;
export const MAX_SHEET_BYTES = 5 * 1024 ** 2;
export const MAX_BUSES = 999;
export const ROSTER_KEPT_DAYS = 90;
export const SHORT_NOTICE_DAYS = 7;

export const ministryFields = ['nik', 'birthPlace', 'fatherName', 'passportIssuedOn', 'passportIssuePlace'] as const;
export type MinistryField = (typeof ministryFields)[number];

/** Airlines count a passenger as a child until this birthday. */
const ADULT_AGE = 12;

export function ageOn(day: CalendarDate, birthDate: CalendarDate): number {
  return parseInt(day) - parseInt(birthDate) - Number(day.slice(5) < birthDate.slice(5));
}

export const isChildOn = (day: CalendarDate, birthDate: CalendarDate | null): boolean =>
  birthDate !== null && ageOn(day, birthDate) < ADULT_AGE;

export const hasVisaDesk = (category: Category): boolean => category === 'package' || category === 'visa';

/** A visa order is completed before the trip, and its visa is needed after that. */
export function showsArrangements({ category, status }: { category: Category; status: OrderStatus }): boolean {
  return (
    hasVisaDesk(category) &&
    (status === 'paid' || isCommitted(status) || (status === 'completed' && category === 'visa'))
  );
}

export const takesMinistryDetails = (status: OrderStatus, visaState?: VisaState): boolean =>
  (status === 'paid' || status === 'confirmed') && visaState !== 'issued';

/** Only Indonesians have a NIK. */
export function missingMinistryFields(
  details: Partial<Record<MinistryField, string | null>>,
  nationality: string,
): MinistryField[] {
  return ministryFields.filter((field) => !details[field] && (field !== 'nik' || nationality === 'ID'));
}

export interface RosterHotel {
  /** By city, so that rooms outlast a change of hotel or of the cities' order. */
  key: string;
  city: City;
  hotelName?: string;
}

const BOTH_HOLY_CITIES = [{ city: 'makkah' }, { city: 'madinah' }] as const;

export function hotelsOf(category: Category, stays: readonly Omit<RosterHotel, 'key'>[] = []): RosterHotel[] {
  if (category !== 'package') return [];
  const visited: typeof stays = stays.length > 0 ? stays : BOTH_HOLY_CITIES;
  return visited.map(({ city, hotelName }, index) => {
    const visit = visited.slice(0, index + 1).filter((stay) => stay.city === city).length;
    return { key: visit > 1 ? `${city}-${visit}` : city, city, hotelName };
  });
}

export const roomBeds: Record<RoomSharing, number> = { quad: 4, triple: 3, double: 2 };

export interface Guest {
  gender: Gender | null;
  roomType: RoomSharing;
  orderId: string | null;
  familyId: string | null;
  /** A room's number for each hotel's key. */
  rooms: Record<string, string>;
}

/** Nobody shares with more people than they paid to. */
export function roomTypeOf(guests: readonly Guest[]): RoomSharing {
  return guests.reduce<RoomSharing>(
    (least, { roomType }) => (roomBeds[roomType] < roomBeds[least] ? roomType : least),
    'quad',
  );
}

export const spareBeds = (guests: readonly Guest[]): number => roomBeds[roomTypeOf(guests)] - guests.length;

export function roomFault(guests: readonly Guest[]): 'room_full' | 'room_mixed' | undefined {
  const share = (field: 'gender' | 'orderId' | 'familyId'): boolean =>
    guests.every((guest) => guest[field] && guest[field] === guests[0]?.[field]);
  if (guests.length > 1 && !share('gender') && !share('orderId') && !share('familyId')) return 'room_mixed';
  return spareBeds(guests) < 0 ? 'room_full' : undefined;
}

/** In the order in which each key first comes. Those without one are left out. */
export function groupedBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key | null | undefined,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === null || key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

const byNumber = (one: string, other: string): number => one.length - other.length || (one < other ? -1 : 1);

/** A hotel's rooms, by number. A room is nothing but the people who have its number. */
export function roomsIn<Person extends Pick<Guest, 'rooms'>>(
  hotelKey: string,
  people: readonly Person[],
): [string, Person[]][] {
  return [...groupedBy(people, ({ rooms }) => rooms[hotelKey])].sort(([one], [other]) => byNumber(one, other));
}

export function lastRoomNumber(rooms: readonly [string, unknown][]): number {
  return Math.max(0, ...rooms.map(([number]) => (/^\d{1,6}$/.test(number) ? Number(number) : 0)));
}

/** Why only an admin may make this move. */
export function whyMoveNeedsAdmin(
  from: SlotDates,
  to: SlotDates,
  today: CalendarDate,
): 'shorter' | 'too_soon' | undefined {
  if (daysBetween(to.startDate, to.endDate) < daysBetween(from.startDate, from.endDate)) return 'shorter';
  return to.startDate < from.startDate && to.startDate < addDays(today, SHORT_NOTICE_DAYS) ? 'too_soon' : undefined;
}
