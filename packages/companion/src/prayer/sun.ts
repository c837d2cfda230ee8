import { addDays, type CalendarDate, HOUR_MS } from '@sesafar/rules';
import { CalculationParameters, Coordinates, HighLatitudeRule, PrayerTimes, Rounding } from 'adhan';
import { type Place, utcOffsetMinutes } from '../places/place';
import type { Madhab } from './methods';

const MINUTES_IN_DAY = 1440;
const LAST_ORDINARY_LATITUDE = 64;

export interface Sun {
  /** The day by one of adhan's own methods. */
  by: (method: CalculationParameters) => PrayerTimes;
  /** To the second, with `fajr` and `isha` as the moments when the sun is so many degrees below the horizon. */
  below: (morningDegrees: number, eveningDegrees?: number) => PrayerTimes;
}

/** Where the sun barely rises or sets, the nearest latitude with both a day and a night stands in (aqrab al-bilad). */
function withDayAndNight({ lat, lng }: Place, day: Date): Coordinates {
  const own = new Coordinates(lat, lng);
  if (Math.abs(lat) <= LAST_ORDINARY_LATITUDE) return own;
  const { sunrise, sunset } = new PrayerTimes(own, day, new CalculationParameters('Other'));
  const hoursOfSun = (sunset.getTime() - sunrise.getTime()) / HOUR_MS;
  return hoursOfSun > 4 && hoursOfSun < 21 ? own : new Coordinates(Math.sign(lat) * LAST_ORDINARY_LATITUDE, lng);
}

export function sunOver(place: Place, date: CalendarDate, madhab: Madhab): Sun {
  // Samoa and its neighbours keep the date of the far side of the date line.
  const daysAhead = Math.round(utcOffsetMinutes(place, new Date(date)) / MINUTES_IN_DAY - place.lng / 360);
  // adhan reads the day in the device's own zone.
  const day = new Date(`${addDays(date, -daysAhead)}T12:00:00`);
  const coordinates = withDayAndNight(place, day);

  const by: Sun['by'] = (method) => {
    method.madhab = madhab;
    // adhan's recommendation looks only north of the equator.
    method.highLatitudeRule = HighLatitudeRule.recommended(new Coordinates(Math.abs(place.lat), place.lng));
    return new PrayerTimes(coordinates, day, method);
  };

  return {
    by,
    below: (morningDegrees, eveningDegrees = morningDegrees) =>
      by(
        Object.assign(new CalculationParameters('Other', morningDegrees, eveningDegrees), { rounding: Rounding.None }),
      ),
  };
}
