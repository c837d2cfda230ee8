import dayjs from 'dayjs';
import 'dayjs/locale/id';
import { i18n } from './i18n';

/**
 * A calendar date (`2027-03-15`), which dayjs reads as local midnight so that it shows the same in every
 * time zone, or an instant (ISO text or epoch ms), which shows in the device's zone.
 */
type When = string | number;

function show(when: When, pattern: string): string {
  return dayjs(when).locale(i18n.language).format(pattern);
}

/** 15 Mar 2027 */
export function formatDate(when: When): string {
  return show(when, 'D MMM YYYY');
}

/** 15 Mar */
export function formatDay(when: When): string {
  return show(when, 'D MMM');
}

/** 15 March */
export function formatDayInFull(when: When): string {
  return show(when, 'D MMMM');
}

/** March 2027 */
export function formatMonthInFull(when: When): string {
  return show(when, 'MMMM YYYY');
}

/** January to December */
export function monthNames(): string[] {
  return Array.from({ length: 12 }, (_, month) => show(new Date(2024, month).getTime(), 'MMMM'));
}

/** Monday */
export function formatWeekday(when: When): string {
  return show(when, 'dddd');
}

/** Mon */
export function formatShortWeekday(when: When): string {
  return show(when, 'ddd');
}

/** Mar 2027 */
export function formatMonth(when: When): string {
  return show(when, 'MMM YYYY');
}

/** Mar */
export function formatMonthName(when: When): string {
  return show(when, 'MMM');
}

/** 16:05, which Indonesian writes 16.05 */
export function formatTime(when: When): string {
  return show(when, i18n.t('timePattern', { ns: 'shell' }));
}

/** 15 Mar 2027, 16:05 */
export function formatDateTime(when: When): string {
  return `${formatDate(when)}, ${formatTime(when)}`;
}

/** 15–23 Mar, or 28 Mar – 5 Apr */
export function formatDayRange(start: When, end: When): string {
  if (dayjs(start).isSame(end, 'day')) return formatDay(end);
  if (dayjs(start).isSame(end, 'month')) return `${show(start, 'D')}–${formatDay(end)}`;
  return `${formatDay(start)} – ${formatDay(end)}`;
}

/** 15–23 Mar 2027, or 28 Dec 2027 – 5 Jan 2028 */
export function formatDateRange(start: When, end: When): string {
  if (dayjs(start).isSame(end, 'year')) return `${formatDayRange(start, end)} ${show(end, 'YYYY')}`;
  return `${formatDate(start)} – ${formatDate(end)}`;
}

/** Minutes and seconds left: 0:42, 59:07 */
export function formatCountdown(leftMs: number): string {
  const seconds = Math.max(0, Math.ceil(leftMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 7 Jan, 14:05 */
export function formatMoment(instant: string): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}
