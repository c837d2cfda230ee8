import type { RosterPerson } from '@sesafar/contract';
import { ageOn, type CalendarDate, type RosterHotel } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, 'roster');

/** "F, 72", on the day of leaving. */
export function sexAndAge({ gender, birthDate }: RosterPerson, day: CalendarDate): string {
  return [gender && t(`sexes.${gender}`), birthDate && String(ageOn(day, birthDate))].filter(Boolean).join(', ');
}

/** "1201", or "1201 / 408" where the hotels differ. */
export function roomNumbers({ rooms }: RosterPerson, hotels: RosterHotel[]): string {
  return [...new Set(hotels.map(({ key }) => rooms[key] ?? '–'))].join(' / ');
}

export function hotelLabel({ city, hotelName }: RosterHotel): string {
  const cityName = i18n.t(`cities.${city}`, { ns: 'catalog' });
  return hotelName ? `${cityName}: ${hotelName}` : cityName;
}
