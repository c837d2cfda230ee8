import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS } from '@sesafar/rules';
import { formatDate, formatDay, formatTime, isSame } from './dates';
import { dayOnDevice } from './device-zone';
import { i18n } from './i18n';
import { serverNow } from './server-clock';

const t = i18n.getFixedT(null, 'elapsed');

export function isSameDay(one: string | number, other: string | number | undefined): boolean {
  return other !== undefined && isSame('day', one, other);
}

/** Today, Yesterday, 15 Mar, or 15 Mar 2026 in another year */
export function formatPastDay(when: string): string {
  const today = dayOnDevice(serverNow());
  const daysAgo = daysBetween(dayOnDevice(when), today);
  if (daysAgo === 0) return t('today');
  if (daysAgo === 1) return t('yesterday');
  return isSame('year', today, when) ? formatDay(when) : formatDate(when);
}

/** The time if it was today, and else the day. */
export function formatRecent(when: string): string {
  return isSameDay(when, serverNow()) ? formatTime(when) : formatPastDay(when);
}

/** 12 min, 3 h, 2 days */
export function formatElapsed(elapsedMs: number): string {
  if (elapsedMs < HOUR_MS) return t('minutes', { minutes: Math.max(1, Math.floor(elapsedMs / MINUTE_MS)) });
  if (elapsedMs < 2 * DAY_MS) return t('hours', { hours: Math.floor(elapsedMs / HOUR_MS) });
  return t('days', { days: Math.floor(elapsedMs / DAY_MS) });
}
