import { addDays, type CalendarDate } from './calendar';
import type { SlotDates } from './sales';

type Slot = SlotDates & { quota: number; extraIdr?: number };

export function addWeeks(date: CalendarDate, weeks: number): CalendarDate {
  return addDays(date, 7 * weeks);
}

/** The slot itself, and its repeats on the same weekdays. */
export function weeklySlots({ startDate, endDate, quota, extraIdr, weeks }: Slot & { weeks: number }): Slot[] {
  return Array.from({ length: weeks }, (_, week) => ({
    startDate: addWeeks(startDate, week),
    endDate: addWeeks(endDate, week),
    quota,
    extraIdr,
  }));
}
