import { isInSaudiArabia, type Place } from '../places/place';

export const calcMethods = [
  'auto',
  'kemenag',
  'ummAlQura',
  'singapore',
  'muslimWorldLeague',
  'egyptian',
  'karachi',
  'turkey',
  'northAmerica',
] as const;
export type CalcMethod = (typeof calcMethods)[number];

/** They differ only in Asr. The Maliki and Hanbali schools reckon it as the Shafi'i does. */
export const madhabs = ['shafi', 'hanafi'] as const;
export type Madhab = (typeof madhabs)[number];

export interface PrayerSettings {
  calcMethod?: CalcMethod;
  madhab?: Madhab;
}

export function methodAt(place: Place, chosen: CalcMethod = 'auto'): Exclude<CalcMethod, 'auto'> {
  if (chosen !== 'auto') return chosen;
  return isInSaudiArabia(place) ? 'ummAlQura' : 'kemenag';
}
