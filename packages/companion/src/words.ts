import { asciiDigits, type Language } from '@sesafar/rules';

/** One text in each of the app's languages. */
export type Bilingual = Record<Language, string>;

/** Text as it is compared in a search: lower case, with no accents, Arabic vowels or apostrophes. */
export function fold(text: string): string {
  return asciiDigits(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670'`‘’ʻʿ]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9\u0621-\u064a]+/g, ' ')
    .trim();
}

/** Readings are kept with one sign for each of these letters, because "sh" or "th" is another letter in each language. */
const spellings: Record<Language, Record<string, string>> = {
  id: { ṡ: 'ts', ż: 'dz', š: 'sy', ṣ: 'sh', ḍ: 'dh', ṭ: 'th', ẓ: 'zh' },
  en: { ṡ: 'th', ż: 'dh', š: 'sh' },
};

/** Spells a reading of Arabic as the readers of each language are used to. */
export function spell(reading: string): Bilingual {
  const by = (language: Language): string => [...reading].map((sign) => spellings[language][sign] ?? sign).join('');
  return { id: by('id'), en: by('en') };
}
