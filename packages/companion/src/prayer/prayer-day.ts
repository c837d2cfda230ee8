import { type CalendarDate, later, MINUTE_MS } from '@sesafar/rules';
import { CalculationMethod } from 'adhan';
import { RAMADAN, toHijri } from '../hijri';
import { isInHighlands } from '../places/highlands';
import type { Place } from '../places/place';
import { methodAt, type PrayerSettings } from './methods';
import { type Sun, sunOver } from './sun';

export const dayTimes = ['imsak', 'fajr', 'sunrise', 'dhuha', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type DayTime = (typeof dayTimes)[number];
export type PrayerDay = Record<DayTime, Date>;

type Timetable = Omit<PrayerDay, 'imsak' | 'dhuha'>;

/** The ministry's ihtiyat: the margin that makes one time good for a whole regency. */
const MARGIN_MINUTES = 2;
const IMSAK_MINUTES = 10;
const DHUHA_DEGREES_HIGH = 4.5;

const presets = {
  singapore: CalculationMethod.Singapore,
  muslimWorldLeague: CalculationMethod.MuslimWorldLeague,
  egyptian: CalculationMethod.Egyptian,
  karachi: CalculationMethod.Karachi,
  turkey: CalculationMethod.Turkey,
  northAmerica: CalculationMethod.NorthAmerica,
};

const up = (time: Date, plusMinutes = 0): Date =>
  new Date((Math.ceil(time.getTime() / MINUTE_MS) + plusMinutes) * MINUTE_MS);
const down = (time: Date, lessMinutes = 0): Date =>
  new Date((Math.floor(time.getTime() / MINUTE_MS) - lessMinutes) * MINUTE_MS);

function kemenag(sun: Sun, place: Place): Timetable {
  const twilight = sun.below(20, 18);
  const horizon = sun.below(isInHighlands(place) ? 2 : 1);
  return {
    fajr: up(twilight.fajr, MARGIN_MINUTES),
    sunrise: down(horizon.fajr, MARGIN_MINUTES),
    // One minute more, for the whole disc to pass the meridian.
    dhuhr: up(twilight.dhuhr, MARGIN_MINUTES + 1),
    asr: up(twilight.asr, MARGIN_MINUTES),
    maghrib: up(horizon.isha, MARGIN_MINUTES),
    isha: up(twilight.isha, MARGIN_MINUTES),
  };
}

function ummAlQura(sun: Sun, date: CalendarDate): Timetable {
  const { fajr, sunrise, dhuhr, asr, maghrib } = sun.below(18.5);
  return {
    fajr: up(fajr),
    sunrise: down(sunrise),
    dhuhr: up(dhuhr),
    asr: up(asr),
    maghrib: up(maghrib),
    isha: up(maghrib, toHijri(date).month === RAMADAN ? 120 : 90),
  };
}

/** The times of one day of the place's calendar, each a whole minute. */
export function prayerDay(
  place: Place,
  date: CalendarDate,
  { calcMethod, madhab = 'shafi' }: PrayerSettings = {},
): PrayerDay {
  const sun = sunOver(place, date, madhab);
  const timetable = (): Timetable => {
    const method = methodAt(place, calcMethod);
    if (method === 'kemenag') return kemenag(sun, place);
    if (method === 'ummAlQura') return ummAlQura(sun, date);
    const times = sun.by(presets[method]());
    // adhan's rounding leaves the milliseconds of a time that its high-latitude rule has set.
    return { ...times, fajr: down(times.fajr), isha: down(times.isha) };
  };
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = timetable();
  const risen = up(sun.below(-DHUHA_DEGREES_HIGH).fajr, MARGIN_MINUTES);
  // A far northern winter's sun never climbs that high, so mid-morning stands in.
  const dhuha = risen > sunrise ? risen : up(new Date((sunrise.getTime() + dhuhr.getTime()) / 2));
  return { imsak: later(fajr, -IMSAK_MINUTES * MINUTE_MS), fajr, sunrise, dhuha, dhuhr, asr, maghrib, isha };
}
