import { addMonths, dayInJakarta, type CalendarDate } from './calendar';

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

export function monthOf(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function monthsLater(month: CalendarMonth, months: number): CalendarMonth {
  return monthOf(addMonths(`${month}-01`, months));
}

/** The month that money moved at this moment is accounted in. */
export const monthInJakarta = (moment: Date): CalendarMonth => monthOf(dayInJakarta(moment));
