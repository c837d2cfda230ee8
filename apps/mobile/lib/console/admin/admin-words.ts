import { type Contact, MAX_COUNTED_WAITING } from '@sesafar/contract';
import { dayInJakarta, formatPhone } from '@sesafar/rules';
import { formatDay } from '@/lib/dates';
import { dotted, formatNumber } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

export function formatWaiting(count: number): string {
  return formatNumber(count) + (count >= MAX_COUNTED_WAITING ? '+' : '');
}

/** Overdue (3) */
export function withCount(label: string, queue: { count: number } | false | undefined): string {
  return queue && queue.count > 0 ? `${label} (${formatWaiting(queue.count)})` : label;
}

export function describeContact({ email, phone }: Contact): string {
  return dotted(phone && formatPhone(phone), email);
}

/** A new account has no name yet, and a deleted one has nothing. */
export function nameAccount(account: Contact): string {
  return account.name || describeContact(account) || i18n.t('deletedAccount', { ns: 'admin' });
}

/** The day in Jakarta, which is the one that a table's dates are filtered by. */
export function formatBookDay(instant: string): string {
  return formatDay(dayInJakarta(new Date(instant)));
}
