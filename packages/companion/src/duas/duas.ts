import { type AyahRef, loadAyah, quote } from '../quran/surah';
import type { Bilingual } from '../words';
import { afterPrayerDuas } from './after-prayer';
import type { DuaText } from './dua-text';
import { journeyDuas } from './journey';
import { morningAndEveningDuas } from './morning-and-evening';
import { umrahDuas } from './umrah';
import { visitDuas } from './visits';

export const duas = { ...umrahDuas, ...journeyDuas, ...afterPrayerDuas, ...morningAndEveningDuas, ...visitDuas };

export type DuaName = keyof typeof duas;

export interface Dua extends Pick<DuaText, 'occasion' | 'source'> {
  name: DuaName;
  arabic: string;
  latin: string;
  meaning: Bilingual;
  /** Empty when its words are not the Quran's. */
  ayahs: AyahRef[];
  /** It is only a part of those ayahs, so their recitation says more. */
  isExcerpt: boolean;
}

const asSentence = (latin: string): string => `${latin.charAt(0).toUpperCase()}${latin.slice(1)}.`.replaceAll('’', "'");

export async function readDua(name: DuaName): Promise<Dua> {
  const { words, latin, meaning, ...about }: DuaText = duas[name];
  const quotations = typeof words === 'string' ? [] : words;
  const ayahs = quotations.map(([surah, ayah]) => ({ surah, ayah }));
  const whole = await Promise.all(ayahs.map(loadAyah));
  const translated = (language: keyof Bilingual): string => whole.map((ayah) => ayah.translation[language]).join(' ');
  return {
    ...about,
    name,
    ayahs,
    isExcerpt: quotations.some(([, , from]) => from !== undefined),
    arabic: typeof words === 'string' ? words : (await Promise.all(words.map(quote))).join('\n'),
    latin: latin ? asSentence(latin) : whole.map((ayah) => ayah.latin).join(' '),
    meaning: meaning ?? { id: translated('id'), en: translated('en') },
  };
}
