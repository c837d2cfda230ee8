import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import english from 'i18n-iso-countries/langs/en.json';
import indonesian from 'i18n-iso-countries/langs/id.json';
import { i18n } from '@/lib/i18n';

export const HOME_COUNTRY = 'ID';

registerLocale(english);
registerLocale(indonesian);

export function countryName(code: string): string {
  return getName(code, i18n.language) ?? code;
}

/** Indonesia, then the rest by name. */
export function countryOptions(): { value: string; label: string }[] {
  const { compare } = new Intl.Collator(i18n.language);
  return Object.entries(getNames(i18n.language))
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => Number(b.value === HOME_COUNTRY) - Number(a.value === HOME_COUNTRY) || compare(a.label, b.label));
}
