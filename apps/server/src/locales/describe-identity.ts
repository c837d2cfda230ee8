import type { Gender, Identity } from '@sesafar/rules';

/** Siti Aminah (female, 17 August 1960) */
export function describeIdentity(
  { name, gender, birthDate }: Identity,
  locale: string,
  sexes: Record<Gender, string>,
): string {
  const born = birthDate && new Date(birthDate).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const known = [gender && sexes[gender], born].filter(Boolean).join(', ');
  return known ? `${name} (${known})` : name;
}
