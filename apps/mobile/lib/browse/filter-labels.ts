import { comingRamadan } from '@sesafar/companion';
import { addDays, addMonths, daysBetween, formatRupiah, type CalendarDate } from '@sesafar/rules';
import { formatDate, formatDateRange, formatDayRange, formatMonth, formatMonthName } from '@/lib/dates';
import { dotted, formatDistance, formatNumber } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import type { CatalogView, FilterName, Narrowing } from './catalog-link';

const MONTHS_OFFERED = 12;
const MOST_STARS = 5;

const t = i18n.getFixedT(null, 'filters');

interface DateShortcut {
  label: string;
  date: CalendarDate;
  dateTo: CalendarDate;
}

/** Ramadan, then this month and the next few. */
export function dateShortcuts(today: CalendarDate, nameMonth = formatMonthName): DateShortcut[] {
  const ramadan = comingRamadan(today);
  const months = Array.from({ length: MONTHS_OFFERED }, (_, ahead) => addMonths(today.replace(/\d+$/, '01'), ahead));
  return [
    { label: t('ramadan'), date: ramadan.startDate, dateTo: ramadan.endDate },
    ...months.map((date) => ({ label: nameMonth(date), date, dateTo: addDays(addMonths(date, 1), -1) })),
  ];
}

function describeDates({ date, dateTo }: Narrowing): string | undefined {
  if (!date) return dateTo && t('untilValue', { value: formatDate(dateTo) });
  if (!dateTo) return t('fromValue', { value: formatDate(date) });
  const named = dateShortcuts(date, formatMonth).find(
    (shortcut) => shortcut.date === date && shortcut.dateTo === dateTo,
  );
  return named?.label ?? formatDateRange(date, dateTo);
}

/** 10–14 Feb · 4 nights */
export function describeNights({ checkIn, checkOut }: Narrowing): string | undefined {
  if (!checkIn || !checkOut) return undefined;
  return dotted(
    formatDayRange(checkIn, checkOut),
    i18n.t('nights', { ns: 'facts', count: daysBetween(checkIn, checkOut) }),
  );
}

export function describePrices({ minPrice, price }: Narrowing, format = formatRupiah): string | undefined {
  const [least, most] = [minPrice, price].map((amount) => (amount === undefined ? undefined : format(amount)));
  if (!least) return most && t('upToValue', { value: most });
  return most ? `${least} – ${most}` : t('fromValue', { value: least });
}

export function describeLength({ minDays, maxDays }: Narrowing): string | undefined {
  if (!minDays) return maxDays ? t('daysAtMost', { maxDays }) : undefined;
  return maxDays ? t('daysBetween', { minDays, maxDays }) : t('daysAtLeast', { minDays });
}

export function describeStars(stars: number): string {
  return stars === MOST_STARS ? t('fiveStars') : t('starsFrom', { stars });
}

export interface ActiveFilter {
  label: string;
  /** What taking it away unsets. */
  names: FilterName[];
}

export function activeFilters(view: CatalogView): ActiveFilter[] {
  const { category, city, rating, seats, departureCity, directFlight, stars, maxDistanceMetres } = view;
  const labels: [FilterName[], string | false | undefined][] = [
    [['date', 'dateTo'], describeDates(view)],
    [['checkIn', 'checkOut'], describeNights(view)],
    [['city'], city && i18n.t(`cities.${city}`, { ns: 'catalog' })],
    [['minPrice', 'price'], describePrices(view)],
    [['rating'], rating !== undefined && t('ratedFrom', { rating: formatNumber(rating) })],
    [['seats'], seats !== undefined && `${t(`needed.${category}`)}: ${seats}`],
    [['departureCity'], departureCity && t('fromValue', { value: departureCity })],
    [['minDays', 'maxDays'], describeLength(view)],
    [['directFlight'], directFlight !== undefined && t(directFlight ? 'directOnly' : 'withTransit')],
    [['stars'], stars !== undefined && describeStars(stars)],
    [
      ['maxDistanceMetres'],
      maxDistanceMetres !== undefined && t('within', { distance: formatDistance(maxDistanceMetres) }),
    ],
    [['accessible'], view.accessible && t('accessibleChip')],
    [['deposit'], view.deposit && t('deposit')],
  ];
  return labels.flatMap(([names, label]) => (label ? [{ names, label }] : []));
}
