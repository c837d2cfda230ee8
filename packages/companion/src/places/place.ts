import { fromDate, setLocalTimeZone } from '@internationalized/date';
import { type CalendarDate, distanceMetres, later, MINUTE_MS, type Position } from '@sesafar/rules';

// For what it takes to be the device's zone the library asks `Date`, which answers for another zone after a flight.
setLocalTimeZone('UTC');

/** Minutes ahead of UTC. These keep no summer time, and asking Intl is slow on a phone. */
const fixedOffsets: Record<string, number> = {
  'Asia/Riyadh': 180,
  'Asia/Jakarta': 420,
  'Asia/Pontianak': 420,
  'Asia/Makassar': 480,
  'Asia/Jayapura': 540,
};

export interface Place extends Position {
  /** An IANA name, such as `Asia/Jakarta`. */
  timeZone: string;
}

export interface NamedPlace extends Place {
  /** Empty when there is no town anywhere near. */
  name: string;
}

export interface Town extends NamedPlace {
  /** The regency and province of a town in Indonesia. */
  region: string;
  /** ISO 3166 alpha-2. */
  country: string;
}

/** Where one of Indonesia's regencies or cities is governed from, and for which the ministry reckons its times. */
export interface Seat extends Town {
  isCity: boolean;
  /** The region's name without "Kota" or "Kabupaten", and as the ministry's timetable has it. */
  names: string[];
  /** The town's own name. */
  seat: string;
}

export function isInSaudiArabia({ timeZone }: Place): boolean {
  return timeZone === 'Asia/Riyadh';
}

/** The day on the place's own calendar, whatever zone the device keeps. */
export function dayAt(place: Place, moment: Date): CalendarDate {
  return later(moment, utcOffsetMinutes(place, moment) * MINUTE_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

export function utcOffsetMinutes({ timeZone }: Pick<Place, 'timeZone'>, moment: Date): number {
  return fixedOffsets[timeZone] ?? fromDate(moment, timeZone).offset / MINUTE_MS;
}

export function nearestWithin<Point extends Position>(
  metres: number,
  from: Position,
  points: readonly Point[],
): Point | undefined {
  let [nearest, least]: [Point | undefined, number] = [undefined, metres];
  for (const point of points) {
    const distance = distanceMetres(from, point);
    if (distance < least) [nearest, least] = [point, distance];
  }
  return nearest;
}
