import type { Offering } from '@sesafar/contract';
import { countDaysTaken, formatRupiah, type SlotDates } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';

type Sold = Pick<Offering, 'category' | 'unit' | 'daily' | 'priceIdr'>;

const t = i18n.getFixedT(null, ['catalog', 'facts']);

/** What a price buys: "per person", "per night" or "3 nights, per room". */
export function describePriceBasis({ category, unit, daily }: Sold, dates?: SlotDates | null): string {
  const perUnit = t(`perUnit.${unit}`);
  const count = dates && (daily || category === 'hotel') ? countDaysTaken(category, dates) : 0;
  if (category !== 'hotel') return count > 1 ? `${t('facts:days', { count })}, ${perUnit}` : perUnit;
  if (count > 0) return `${t('facts:nights', { count })}, ${perUnit}`;
  return daily ? t('perNight') : perUnit;
}

/** What one night of a hotel's longer stay comes to. */
export function describeNightPrice({ category, priceIdr }: Sold, dates?: SlotDates | null): string | undefined {
  const nights = dates && category === 'hotel' ? countDaysTaken(category, dates) : 0;
  return nights > 1 ? t('aNight', { price: formatRupiah(Math.round(priceIdr / nights)) }) : undefined;
}
