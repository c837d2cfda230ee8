import { daysBetween, lastNightOf, type TripWarning } from '@sesafar/rules';
import { formatDay, formatDayInFull, formatDayRange } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import type { IconName } from '@/lib/ui/icons';

const t = i18n.getFixedT(null, 'schedule', 'warnings');

interface Titled {
  id: string;
  title: string;
}

/** `parts` are the orders and entries of its trip. */
export function describeWarning(
  warning: TripWarning,
  parts: readonly Titled[],
): { icon: IconName; title: string; body: string } {
  const { kind, startDate, endDate, from, to, sourceIds } = warning;
  const [first = '', second = ''] = sourceIds.map((id) => parts.find((part) => part.id === id)?.title);
  if (kind === 'late_visa') {
    const days = { title: first, leaves: formatDay(startDate), due: formatDay(endDate) };
    return { icon: 'document-text', title: t('late_visa'), body: t('lateVisaBody', days) };
  }

  const count = daysBetween(startDate, endDate);
  const nights = count === 1 ? formatDayInFull(startDate) : formatDayRange(startDate, lastNightOf(warning));
  const title = t(kind, { nights, count });
  if (kind === 'two_beds') return { icon: 'bed', title, body: t('twoBedsBody', { first, second }) };
  if (!from || !to || from === to) return { icon: 'bed', title, body: t('noBedBody', { count }) };
  const cities = { from: i18n.t(`cities.${from}`, { ns: 'catalog' }), to: i18n.t(`cities.${to}`, { ns: 'catalog' }) };
  return {
    icon: 'bed',
    title,
    body: t('between', { ...cities, ends: formatDay(startDate), begins: formatDay(endDate) }),
  };
}
