import { addDays, daysBetween, type CalendarDate } from './calendar';
import type { SlotDates } from './sales';
import type { Category } from './vocabulary';

export const dailyCategories: readonly Category[] = ['hotel', 'transport', 'guide'];

export interface SeasonDay {
  date: CalendarDate;
  quota: number;
  booked: number;
  /** On top of the offering's price and the season's own extra. */
  extraIdr: number;
}

/** The slot of a daily offering. Each of its days can be had, the last one included. */
export interface Season extends SlotDates {
  quota: number;
  /** Those that differ from an empty day at the season's quota and price. */
  days?: SeasonDay[];
}

export function dayOfSeason({ quota, days }: Season, date: CalendarDate): SeasonDay {
  return days?.find((day) => day.date === date) ?? { date, quota, booked: 0, extraIdr: 0 };
}

/** The check-out day takes no room, whereas a ride or a guide is taken on its last day too. */
export function lastDayTaken(category: Category, endDate: CalendarDate): CalendarDate {
  return category === 'hotel' ? addDays(endDate, -1) : endDate;
}

/** A hotel's nights, or anything else's days. */
export function countDaysTaken(category: Category, { startDate, endDate }: SlotDates): number {
  return daysBetween(startDate, lastDayTaken(category, endDate)) + 1;
}

export function daysTaken(category: Category, dates: SlotDates): CalendarDate[] {
  return Array.from({ length: countDaysTaken(category, dates) }, (_, day) => addDays(dates.startDate, day));
}
