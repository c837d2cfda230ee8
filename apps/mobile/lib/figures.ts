import { formatRupiah, groupThousands, type Language } from '@sesafar/rules';
import { i18n } from './i18n';

const METRES_IN_KM = 1000;

/** `toLocaleString` would build a new format for every figure. */
function formatsWith(options: Intl.NumberFormatOptions): Record<Language, Intl.NumberFormat> {
  return { id: new Intl.NumberFormat('id', options), en: new Intl.NumberFormat('en', options) };
}

const numberFormats = formatsWith({ maximumFractionDigits: 1 });
const ratingFormats = formatsWith({ minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** 1,250.5, which Indonesian writes 1.250,5 */
export function formatNumber(value: number): string {
  return numberFormats[i18n.language as Language].format(value);
}

/** 4.0 */
export function formatRating(rating: number): string {
  return ratingFormats[i18n.language as Language].format(rating);
}

/** 250 m, 1.2 km or 7,920 km */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < METRES_IN_KM) return `${rounded}\u00a0m`;
  const km = metres / METRES_IN_KM;
  return `${formatNumber(km < 10 ? km : Math.round(km))}\u00a0km`;
}

const MILLION = 1_000_000;
const THOUSAND = 1000;

/** 1,65 of Rp 1.650.000. Rupiah are written the Indonesian way in both languages. */
export function inMillions(amountIdr: number, leastDecimals = 0): string {
  const [whole = '', fraction = ''] = (amountIdr / MILLION).toFixed(2).split('.');
  const decimals = fraction.replace(/0+$/, '').padEnd(leastDecimals, '0');
  return [groupThousands(Number(whole)), decimals].filter(Boolean).join(',');
}

/** 850 of Rp 850.000 */
export function inThousands(amountIdr: number): string {
  return groupThousands(Math.round(amountIdr / THOUSAND));
}

/** Rp 32 jt, Rp 48,75 jt or Rp 850 rb. An amount that this would round is written in full. */
export function formatShortRupiah(amountIdr: number): string {
  if (amountIdr >= MILLION && amountIdr % (MILLION / 100) === 0) return `Rp ${inMillions(amountIdr)} jt`;
  if (amountIdr > 0 && amountIdr < MILLION && amountIdr % THOUSAND === 0) return `Rp ${inThousands(amountIdr)} rb`;
  return formatRupiah(amountIdr);
}

/** Joins the parts that are there: "15 Mar · 2 travellers". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
