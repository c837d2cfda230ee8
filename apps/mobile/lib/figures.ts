import type { Language } from '@sesafar/rules';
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

/** Joins the parts that are there: "15 Mar · 2 travellers". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
