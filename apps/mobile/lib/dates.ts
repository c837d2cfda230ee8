import 'dayjs/locale/id';
import { addMonths, DAY_MS } from '@sesafar/rules';
import { onDeviceClock, type When } from './device-zone';
import { i18n } from './i18n';
import { serverNow } from './server-clock';

function show(when: When, pattern: string): string {
  return onDeviceClock(when).locale(i18n.language).format(pattern);
}

export function isSame(unit: 'day' | 'month' | 'year', one: When, other: When): boolean {
  return onDeviceClock(one).isSame(onDeviceClock(other), unit);
}

/** 15 Mar 2027 */
export function formatDate(when: When): string {
  return show(when, 'D MMM YYYY');
}

/** Under half a year, so that two dates a year apart can never both be near. */
const NEAR_MS = 180 * DAY_MS;

const isNear = (when: When): boolean => Math.abs(new Date(when).getTime() - serverNow()) <= NEAR_MS;

/** 15 Mar, where something else already says the year */
export function formatDayAndMonth(when: When): string {
  return show(when, 'D MMM');
}

/** 15 Mar, with its year unless it is near */
export function formatDay(when: When): string {
  return isNear(when) ? formatDayAndMonth(when) : formatDate(when);
}

/** 15 */
export function formatDayOfMonth(when: When): string {
  return show(when, 'D');
}

/** 15/3 */
export function formatDayInFigures(when: When): string {
  return show(when, 'D/M');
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
  return Array.from({ length: 12 }, (_, month) => show(addMonths('2024-01-01', month), 'MMMM'));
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

/** The same for an HH:mm, which belongs to no time zone. */
export function formatClock(time: string): string {
  return i18n.t('timePattern', { ns: 'shell' }).replace('HH', time.slice(0, 2)).replace('mm', time.slice(3));
}

/** 15 Mar 2027, 16:05 */
export function formatDateTime(when: When): string {
  return `${formatDate(when)}, ${formatTime(when)}`;
}

function showDays(start: When, end: When): string {
  if (isSame('day', start, end)) return formatDayAndMonth(end);
  if (isSame('month', start, end)) return `${formatDayOfMonth(start)}–${formatDayAndMonth(end)}`;
  return `${formatDayAndMonth(start)} – ${formatDayAndMonth(end)}`;
}

/** 15–23 Mar, or 28 Mar – 5 Apr, with the year unless both are near */
export function formatDayRange(start: When, end: When): string {
  return isNear(start) && isNear(end) ? showDays(start, end) : formatDateRange(start, end);
}

/** 15–23 Mar 2027, or 28 Dec 2027 – 5 Jan 2028 */
export function formatDateRange(start: When, end: When): string {
  if (isSame('year', start, end)) return `${showDays(start, end)} ${show(end, 'YYYY')}`;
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
