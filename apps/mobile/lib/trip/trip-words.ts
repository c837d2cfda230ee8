import type { Trip, TripEntry, TripOrder } from '@sesafar/contract';
import { cityOn, daysBetween, type SlotDates } from '@sesafar/rules';
import { formatDateRange, formatDayInFull, formatDayOfMonth, formatDayRange, isSame } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import type { ShownTrip } from '@/lib/shown-trip';
import type { IconName } from '@/lib/ui/icons';

export type TripPart = TripOrder | TripEntry;

const t = i18n.getFixedT(null, 'schedule');

const icons = {
  package: 'kaaba',
  visa: 'document-text',
  hotel: 'bed',
  transport: 'bus',
  guide: 'flag',
  extra: 'bag-handle',
  flight: 'airplane',
  plan: 'pin',
} as const;

export const partsOf = ({ orders, entries }: Trip): TripPart[] => [...orders, ...entries];
export const kindOf = (part: TripPart): keyof typeof icons => ('kind' in part ? part.kind : part.category);
export const iconOf = (part: TripPart): IconName => icons[kindOf(part)];

export const dayNumber = ({ startDate }: SlotDates, date: string): number => daysBetween(startDate, date) + 1;

/** 9–18 February, with the year once it is not this one */
export function formatTripDates({ dates, today }: ShownTrip): string {
  if (!dates) return t('undated');
  const { startDate, endDate } = dates;
  if (!isSame('year', endDate, today)) return formatDateRange(startDate, endDate);
  if (!isSame('month', startDate, endDate)) return formatDayRange(startDate, endDate);
  return (startDate === endDate ? '' : `${formatDayOfMonth(startDate)}–`) + formatDayInFull(endDate);
}

/** Sumarni's trip, where the user is not on it. */
export function whoseTrip({ travels, focus }: ShownTrip): string | undefined {
  return travels ? undefined : t('theirs', { name: focus.name });
}

/** Day 4 in Madinah */
export function describeToday(trip: ShownTrip, dates: SlotDates): string {
  const [day, city] = [dayNumber(dates, trip.today), cityOn(trip, trip.today, trip.focus.id)];
  return city ? t('dayIn', { day, city: i18n.t(`cities.${city}`, { ns: 'catalog' }) }) : t('dayOf', { day });
}
