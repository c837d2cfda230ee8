import { type Category, dayInRiyadh, daysBetween, MAX_SEASON_DAYS, slotClosesAt, type SlotDates } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';
import { serverNow } from '@/lib/server-clock';

interface DateProblem {
  field: keyof SlotDates;
  message: string;
}

/** Why a slot cannot have these dates, in words for its partner. A running season may keep the start that it `had`. */
export function findDateProblem(
  offering: { category: Category; daily?: boolean },
  dates: SlotDates,
  had?: SlotDates,
): DateProblem | undefined {
  const t = i18n.getFixedT(null, 'departures', 'add');
  const now = new Date(serverNow());
  const { startDate, endDate } = dates;
  if (endDate < dayInRiyadh(now)) return { field: 'endDate', message: t('passed') };
  if (startDate !== had?.startDate && startDate < dayInRiyadh(now)) return { field: 'startDate', message: t('passed') };
  if (slotClosesAt(offering, dates) <= now) return { field: 'startDate', message: t('tooSoon') };
  if (offering.daily && daysBetween(startDate, endDate) >= MAX_SEASON_DAYS)
    return { field: 'endDate', message: t('tooLong') };
  return undefined;
}
