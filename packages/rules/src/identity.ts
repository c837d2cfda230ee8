import type { CalendarDate } from './calendar';
import { visibleText } from './typed-text';
import type { Gender } from './vocabulary';

/** What says who a traveller is. Their documents are checked against it, and an order keeps it. */
export interface Identity {
  name: string;
  gender: Gender | null;
  birthDate: CalendarDate | null;
}

export const identityOf = ({ name, gender, birthDate }: Identity): Identity => ({ name, gender, birthDate });

const plain = (detail: string | null): string =>
  visibleText(detail ?? '')
    .normalize()
    .replace(/\s/g, '')
    .toLowerCase();

/** Case and spacing change nobody, and nor does filling in what was left blank. */
export function identityChanged(before: Identity, after: Identity): boolean {
  return (['name', 'gender', 'birthDate'] as const).some(
    (detail) => before[detail] && plain(before[detail]) !== plain(after[detail]),
  );
}

export function sameIdentity(one: Identity, other: Identity): boolean {
  return !identityChanged(one, other) && !identityChanged(other, one);
}

export function withBlanksFilled({ name, gender, birthDate }: Identity, from: Identity): Identity {
  return { name: name || from.name, gender: gender ?? from.gender, birthDate: birthDate ?? from.birthDate };
}
