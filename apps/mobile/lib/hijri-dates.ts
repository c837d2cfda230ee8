import { toHijri } from '@sesafar/companion';
import type { CalendarDate } from '@sesafar/rules';
import { i18n } from './i18n';

/** Rajab */
export function formatHijriMonth(date: CalendarDate): string {
  return i18n.t('months', { ns: 'hijri', returnObjects: true })[toHijri(date).month - 1] ?? '';
}

/** 29 Rajab */
export function formatHijriDay(date: CalendarDate): string {
  return `${toHijri(date).day} ${formatHijriMonth(date)}`;
}

/** 29 Rajab 1448 */
export function formatHijriDate(date: CalendarDate): string {
  return `${formatHijriDay(date)} ${toHijri(date).year}`;
}

/** 7–15 Shawwal 1448, or 25 Sha’ban – 4 Ramadan 1448 */
export function formatHijriRange(start: CalendarDate, end: CalendarDate): string {
  const [first, last] = [toHijri(start), toHijri(end)];
  if (start === end) return formatHijriDate(end);
  if (first.year !== last.year) return `${formatHijriDate(start)} – ${formatHijriDate(end)}`;
  if (first.month !== last.month) return `${formatHijriDay(start)} – ${formatHijriDate(end)}`;
  return `${first.day}–${formatHijriDate(end)}`;
}
