import { fromDate, toCalendarDate } from '@internationalized/date';
import { type CalendarDate, distanceMetres, MINUTE_MS, type Position } from '@sesafar/rules';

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
export function dayAt({ timeZone }: Place, moment: Date): CalendarDate {
  return toCalendarDate(fromDate(moment, timeZone)).toString();
}

export function utcOffsetMinutes({ timeZone }: Place, moment: Date): number {
  return fromDate(moment, timeZone).offset / MINUTE_MS;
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
