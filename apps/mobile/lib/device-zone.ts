import { utcOffsetMinutes } from '@sesafar/companion';
import { type CalendarDate, MINUTE_MS } from '@sesafar/rules';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { getCalendars } from 'expo-localization';
import { create } from 'zustand';

dayjs.extend(utc);

/** An instant (epoch ms, or ISO text with a zone), or a date with no zone (`2027-03-15`), which reads alike in all. */
export type When = string | number;

const NAMES_ITS_ZONE = /T.*[Z+-]/;

const askSystem = (): string | null => getCalendars()[0].timeZone;

/**
 * The device's time zone, as the system names it. Hermes remembers the zone that the app started in, so after
 * a flight `Date` and `dayjs()` go on telling the time at home.
 */
export const useDeviceZone = create<string | null>(askSystem);

export function checkDeviceZone(): void {
  useDeviceZone.setState(askSystem(), true);
}

function offsetMs(moment: Date): number {
  const timeZone = useDeviceZone.getState();
  try {
    if (timeZone) return utcOffsetMinutes({ timeZone }, moment) * MINUTE_MS;
  } catch {
    // A system can name a zone that its Intl does not know, such as "GMT+07:00" or "Etc/Unknown".
  }
  return -moment.getTimezoneOffset() * MINUTE_MS;
}

/** What the device's clock and calendar read then. It is for showing and comparing, and is not the instant itself. */
export function onDeviceClock(when: When): Dayjs {
  if (typeof when === 'string' && !NAMES_ITS_ZONE.test(when)) return dayjs.utc(when);
  const moment = new Date(when);
  return dayjs.utc(moment.getTime() + offsetMs(moment));
}

export function dayOnDevice(when: When): CalendarDate {
  return onDeviceClock(when).format('YYYY-MM-DD');
}

/** The instant at which the device's clock reads that hour of that day. */
export function hourOnDevice(date: CalendarDate, hour: number): Date {
  const reading = dayjs.utc(date).hour(hour).valueOf();
  // Twice, because summer time may begin between the reading and the instant.
  return new Date(reading - offsetMs(new Date(reading - offsetMs(new Date(reading)))));
}
