import type { DateOrder } from '@sesafar/contract';
import { addDays, asciiDigits, readCalendarDates, type CalendarDate } from '@sesafar/rules';
import type { Cell } from './open-workbook';

const EXCEL_DAY_ZERO = '1899-12-30';
const TIME_OF_DAY = /[ T,]+\d{1,2}([:.]\d\d){1,2}(\.\d+)? ?(z|[ap]m|[+-]\d\d:?\d\d)?$/i;

/** Every day that a cell can mean, the day-first one first. A two-digit year is the last such year up to `latest`. */
export function readingsOf(cell: Cell, latest: CalendarDate): CalendarDate[] {
  const text = asciiDigits(String(cell))
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '');
  // A date cell that lost its format. Four digits are more likely a year alone.
  if (/^\d{5}([.,]\d+)?$/.test(text)) return [addDays(EXCEL_DAY_ZERO, parseInt(text))];
  if (/^\d{8}$/.test(text))
    return [/(.{4})(..)(..)/, /(..)(..)(.{4})/].flatMap((parts) => readCalendarDates(text.replace(parts, '$1-$2-$3')));
  if (/\d{4}/.test(text)) return readCalendarDates(text);
  const inCentury = (century: string): CalendarDate[] =>
    readCalendarDates(text.replace(/['’]?(\d\d)$/, `${century}$1`));
  return inCentury('20').some((date) => date <= latest) ? inCentury('20') : inCentury('19');
}

function orderShownBy(cell: Cell): DateOrder | [] {
  const text = asciiDigits(String(cell));
  const [first = 0, second = 0] = /^(\d\d?)[ ./-]+(\d\d?)[ ./-]+\d/.exec(text)?.slice(1).map(Number) ?? [];
  if (first > 12 === second > 12) return [];
  return first > 12 ? 'day_first' : 'month_first';
}

/** The orders that these cells can only be in: none if all could be either, and both if they disagree. */
export const ordersShownBy = (cells: Cell[]): DateOrder[] => [...new Set(cells.flatMap(orderShownBy))];
