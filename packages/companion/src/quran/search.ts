import type { Language } from '@sesafar/rules';
import { fold } from '../words';
import { readSurah, surahs } from './contents';
import { findPlaces, type QuranPlace } from './references';
import { sameAs, variantsOf } from './spelling';

const SHORTEST_SEARCH = 3;
const ASKING = /^((ayat|surat|surah|ayah|ayahs|verses?) )?(tentang|about) /;

const searchable: Partial<Record<Language, { match: QuranPlace; folded: string }[]>> = {};

/**
 * The ayahs that hold every typed word, those with the whole phrase first. A word matches inside a longer one,
 * because Indonesian wraps a root in affixes: "sabar" must find "kesabaran".
 */
async function searchTranslation(typed: string, language: Language): Promise<QuranPlace[]> {
  const phrase = fold(typed).replace(ASKING, '');
  if (phrase.length < SHORTEST_SEARCH || /\d/.test(phrase)) return [];
  const ayahs = (searchable[language] ??= (await Promise.all(surahs.map(({ number }) => readSurah(number)))).flatMap(
    (surah) =>
      surah.ayahs.map(({ number, translation }) => ({
        match: { surah: surah.number, ayah: number, text: translation[language] },
        folded: fold(translation[language]),
      })),
  ));

  const spellings = language === 'id' ? variantsOf : sameAs;
  const patternOf = (word: string): RegExp => new RegExp(`(${[...new Set(spellings(word))].join('|')})`);
  const words = phrase.split(' ').map((word) => {
    const pattern = patternOf(word);
    // Many say and write an Arabic a as o. It is tried last, or "dosa" would find "dasar".
    const isFound = language !== 'id' || ayahs.some(({ folded }) => pattern.test(folded));
    return isFound ? pattern : patternOf(word.replaceAll('o', 'a'));
  });
  const together = new RegExp(words.map(({ source }) => source).join(' '));
  const found = ayahs.filter(({ folded }) => words.every((word) => word.test(folded)));
  return [...new Set([...found.filter(({ folded }) => together.test(folded)), ...found])].map(({ match }) => match);
}

/** Best first: what the text names, then the ayahs whose translation holds its words. */
export async function search(typed: string, language: Language): Promise<QuranPlace[]> {
  const named = findPlaces(typed, language);
  const isNew = ({ surah, ayah }: QuranPlace): boolean =>
    !named.some((one) => one.surah === surah && one.ayah === ayah);
  return [...named, ...(await searchTranslation(typed, language)).filter(isNew)];
}
