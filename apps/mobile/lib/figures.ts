import { i18n } from './i18n';

const METRES_IN_KM = 1000;

/** 1,250.5, which Indonesian writes 1.250,5 */
export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}

/** 4.0 */
export function formatRating(rating: number): string {
  return rating.toLocaleString(i18n.language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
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
