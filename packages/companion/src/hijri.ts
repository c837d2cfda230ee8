import {
  CalendarDate as Day,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import { addDays, type CalendarDate, type SlotDates } from '@sesafar/rules';

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

export const RAMADAN = 9;

const ummAlQura = new IslamicUmalquraCalendar();

export function toHijri(date: CalendarDate): HijriDate {
  const { year, month, day } = toCalendar(parseDate(date), ummAlQura);
  return { year, month, day };
}

function firstOfMonth(year: number, month: number): CalendarDate {
  return toCalendar(new Day(ummAlQura, year, month, 1), new GregorianCalendar()).toString();
}

/** The Ramadan that is under way, or else the next one. */
export function comingRamadan(today: CalendarDate): SlotDates {
  const now = toHijri(today);
  const year = now.month > RAMADAN ? now.year + 1 : now.year;
  return { startDate: firstOfMonth(year, RAMADAN), endDate: addDays(firstOfMonth(year, RAMADAN + 1), -1) };
}
