import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sesafar/rules';
import dayjs from 'dayjs';
import { formatDate, formatDay, formatTime } from './dates';
import { i18n } from './i18n';
import { serverNow } from './server-clock';

const t = i18n.getFixedT(null, 'elapsed');

export function isSameDay(one: string | number, other: string | number | undefined): boolean {
  return other !== undefined && dayjs(one).isSame(other, 'day');
}

/** Today, Yesterday, 15 Mar, or 15 Mar 2026 in another year */
export function formatPastDay(when: string): string {
  const now = dayjs(serverNow());
  if (now.isSame(when, 'day')) return t('today');
  if (now.subtract(1, 'day').isSame(when, 'day')) return t('yesterday');
  return now.isSame(when, 'year') ? formatDay(when) : formatDate(when);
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
