import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { HOUR_MS } from './limits';
import { asciiDigits } from './typed-text';

dayjs.extend(utc);

/** A day as `YYYY-MM-DD`. It has no time zone, and compares as text. */
export type CalendarDate = string;

const FORMAT = 'YYYY-MM-DD';
// Saudi Arabia keeps no summer time.
const RIYADH_OFFSET_MS = 3 * HOUR_MS;
const JAKARTA_OFFSET_MS = 7 * HOUR_MS;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dayjs.utc(date).add(days, 'day').format(FORMAT);
}

/** Clamps to the month's end: 31 August and six months is the last of February. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return dayjs.utc(date).add(months, 'month').format(FORMAT);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function dayInRiyadh(moment: Date): CalendarDate {
  return later(moment, RIYADH_OFFSET_MS).toISOString().slice(0, FORMAT.length);
}

export function startInRiyadh(date: CalendarDate): Date {
  return new Date(Date.parse(date) - RIYADH_OFFSET_MS);
}

/** Money is accounted for in Jakarta's time. */
export function dayInJakarta(moment: Date): CalendarDate {
  return later(moment, JAKARTA_OFFSET_MS).toISOString().slice(0, FORMAT.length);
}

export function startInJakarta(date: CalendarDate): Date {
  return new Date(Date.parse(date) - JAKARTA_OFFSET_MS);
}

export function later(moment: Date, ms: number): Date {
  return new Date(moment.getTime() + ms);
}

const MONTH_NAMES = [
  /^jan(uar[iy])?$/,
  /^[fp]eb(ruar[iy])?$/,
  /^mar(et|ch)?$/,
  /^apr(il)?$/,
  /^(mei|may)$/,
  /^jun[ie]?$/,
  /^jul[iy]?$/,
  /^(ag([ust]|st|ustus)|aug(ust)?)$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^no[vp](ember)?$/,
  /^de[cs](ember)?$/,
];

function realDate(year: number, month: number, day: number): CalendarDate | undefined {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return year >= 1900 && year < 2200 && dayjs.utc(date).format(FORMAT) === date ? date : undefined;
}

/** Every day that a typed date can mean: none if it is no date, two if day and month could be either way round. */
export function readCalendarDates(typed: string): CalendarDate[] {
  const parts = asciiDigits(typed)
    .toLowerCase()
    // Visas and tickets print "17AUG2031".
    .replace(/[a-z]+/g, ' $& ')
    .trim()
    .split(/[\s,./-]+/);
  if (parts.length !== 3) return [];
  const named = MONTH_NAMES.findIndex((name) => parts.some((part) => name.test(part))) + 1;
  const [first = NaN, second = NaN, third = NaN] = parts.filter((part) => /^\d+$/.test(part)).map(Number);
  const readings = named
    ? [realDate(second, named, first), realDate(first, named, second)]
    : [realDate(first, second, third), realDate(third, second, first), realDate(third, first, second)];
  return [...new Set(readings)].filter((date) => date !== undefined);
}
