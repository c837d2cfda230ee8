import { addDays, type CalendarDate } from '@sesafar/rules';
import { dayAt, type Place } from '../places/place';
import type { PrayerSettings } from './methods';
import { type DayTime, dayTimes, prayerDay } from './prayer-day';

export const fivePrayers: readonly DayTime[] = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

export interface ComingTime {
  name: DayTime;
  at: Date;
  /** The day whose timetable holds it. */
  date: CalendarDate;
}

/** The next `count` of the named times, soonest first. */
export function comingTimes(
  place: Place,
  after: Date,
  { names, count, ...settings }: PrayerSettings & { names: readonly DayTime[]; count: number },
): ComingTime[] {
  const wanted = dayTimes.filter((name) => names.includes(name));
  if (wanted.length === 0) return [];
  const found: ComingTime[] = [];
  // From yesterday, because a northern summer's Isha falls after midnight.
  for (let date = addDays(dayAt(place, after), -1); found.length < count; date = addDays(date, 1)) {
    const day = prayerDay(place, date, settings);
    found.push(...wanted.map((name) => ({ name, at: day[name], date })).filter(({ at }) => at > after));
  }
  return found.slice(0, count);
}

export function nextPrayer(place: Place, now: Date, settings: PrayerSettings = {}): ComingTime {
  return comingTimes(place, now, { ...settings, names: fivePrayers, count: 1 })[0] as ComingTime;
}
