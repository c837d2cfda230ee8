import { utcOffsetMinutes, type ComingTime, type DayTime, type NamedPlace, type Place } from '@sesafar/companion';
import { MINUTE_MS, type CalendarDate } from '@sesafar/rules';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { i18n } from '@/lib/i18n';

dayjs.extend(utc);

const zoneNames: Record<string, 'saudi' | 'wib' | 'wita' | 'wit'> = {
  'Asia/Riyadh': 'saudi',
  'Asia/Jakarta': 'wib',
  'Asia/Pontianak': 'wib',
  'Asia/Makassar': 'wita',
  'Asia/Jayapura': 'wit',
};

/** 17:54, on the clocks of that place whatever zone the device keeps. */
export function formatTimeAt(place: Place, moment: Date): string {
  return dayjs
    .utc(moment)
    .add(utcOffsetMinutes(place, moment), 'minute')
    .format(i18n.t('timePattern', { ns: 'shell' }));
}

/** Saudi time (UTC+3) */
export function formatZone(place: Place, moment: Date): string {
  const minutes = utcOffsetMinutes(place, moment);
  const size = dayjs.utc(Math.abs(minutes) * MINUTE_MS).format(minutes % 60 ? 'H:mm' : 'H');
  const name = i18n.t(`zones.${zoneNames[place.timeZone] ?? 'local'}`, { ns: 'place' });
  return `${name} (UTC${minutes < 0 ? '−' : '+'}${size})`;
}

export function formatPlace({ name }: NamedPlace): string {
  return name || i18n.t('myLocation', { ns: 'place' });
}

/** in 38 min, or in 2 h 5 min */
export function formatWait(now: Date, until: Date): string {
  const left = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(left / 60), left % 60];
  const shape = hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both';
  return i18n.t(`wait.${shape}`, { ns: 'prayer', hours, minutes });
}

const FRIDAY = 5;

export function isFriday(date: CalendarDate): boolean {
  return dayjs.utc(date).day() === FRIDAY;
}

/** Friday's noon prayer is Jumu'ah. */
export function formatPrayerName(name: DayTime, date: CalendarDate): string {
  return i18n.t(`names.${name === 'dhuhr' && isFriday(date) ? 'jumuah' : name}`, { ns: 'prayer' });
}

/** Maghrib 17:54 */
export function formatPrayer(place: Place, { name, at, date }: ComingTime): string {
  return `${formatPrayerName(name, date)} ${formatTimeAt(place, at)}`;
}
