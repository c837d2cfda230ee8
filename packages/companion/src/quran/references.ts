import { asciiDigits, type Language } from '@sesafar/rules';
import { fold } from '../words';
import { juzStarts, pageStarts, surahs } from './contents';
import { otherSurahNames, wellKnownAyahs } from './other-names';
import { differsByOne, skeleton, skeletonsOf } from './spelling';
import type { AyahRef, SurahSummary } from './surah';

const FILLER = /\b(qs|q s|(al )?quran|sur[ao][ht]?|suratul|ayat|ayah|verse|ke|no|nomor)\b/g;
const ARTICLE = /^a(l|n|r|t|s|d|z|[sd][hyz]|th) /;
/** The end of "255-257". In "2-255" there is nothing before the first number, which is then the surah. */
const RANGE_END = /(?<=(?:[a-z]|\d\D)\D*\d+)\s*(?:[-–—&]|s[./]?d\.?|sampai|hingga|dan|to|and)\s*\d+\W*$/i;
const SHORTEST_START = 3;
const SHORTEST_MISSPELLED = 5;

const plain = (typed: string): string =>
  fold(typed).replace(/\d+/g, ' $& ').replace(FILLER, '').replace(/ +/g, ' ').trim();

const spellings = surahs.map((surah) => {
  const { name, arabicName, number } = surah;
  const full = [name.id, name.en, arabicName, ...(otherSurahNames[number] ?? [])].map(fold);
  const names = [...full, ...full.map((each) => each.replace(ARTICLE, ''))];
  return { surah, names, skeletons: names.map(skeleton) };
});

/** By number, by any of its names in any usual spelling, or by what the name means. The best matches come first. */
export function findSurahs(typed: string, language: Language): SurahSummary[] {
  const words = plain(typed);
  if (/^\d*$/.test(words)) return surahs.filter(({ number }) => number === Number(words));
  const where = (kind: 'names' | 'skeletons', matches: (name: string) => boolean): SurahSummary[] =>
    spellings.filter((each) => each[kind].some(matches)).map(({ surah }) => surah);
  const bySkeleton = (shortest: number, matches: (name: string, wanted: string) => boolean): SurahSummary[] =>
    skeletonsOf(words)
      .filter((wanted) => wanted.length >= shortest)
      .flatMap((wanted) => where('skeletons', (name) => matches(name, wanted)));

  const found = [
    ...where('names', (name) => name === words),
    ...bySkeleton(1, (name, wanted) => name === wanted),
    ...where('names', (name) => name.startsWith(words)),
    ...bySkeleton(SHORTEST_START, (name, wanted) => name.startsWith(wanted)),
    ...surahs.filter(({ meaning }) => ` ${fold(meaning[language])}`.includes(` ${words}`)),
  ];
  // An ordinary word can be one letter from a name, so only what looks like a name is taken for a misspelled one.
  const looksLikeName = words !== fold(typed) || /^al/.test(words) || ARTICLE.test(words);
  return [...new Set(found.length === 0 && looksLikeName ? bySkeleton(SHORTEST_MISSPELLED, differsByOne) : found)];
}

/** Reads `2:255`, `QS Al Baqarah (2) Ayat 187` or `ayat 9 surat Yasin`. The ayah may lie past the surah's end. */
export function readAyahRef(typed: string, language: Language): AyahRef | undefined {
  const words = plain(asciiDigits(typed).replace(RANGE_END, ''));
  const name = words.replace(/\d+/g, '').trim();
  // With no name, the first two numbers are the surah and the ayah, whatever stands between them.
  const [first, second] = ((name ? words : plain(typed)).match(/\d+/g) ?? []).map(Number);
  if (first === undefined) return undefined;
  if (!name) return second !== undefined && surahs[first - 1] ? { surah: first, ayah: second } : undefined;

  const [surah] = findSurahs(name, language);
  if (!surah) return undefined;
  if (second !== undefined) return { surah: surah.number, ayah: second === surah.number ? first : second };
  const isItsNumber = first === surah.number && /^\W*\d|[([]\s*\d/.test(typed) && !/ayat|ayah/i.test(typed);
  return isItsNumber ? undefined : { surah: surah.number, ayah: first };
}

function namedPlaces(words: string): AyahRef[] {
  const [, part, number] =
    /^(ju[zs]|hal|halaman|hlm|page) (\d+)$/.exec(words.replace(/^ju[zs] ?amm?a$/, 'juz 30')) ?? [];
  if (part) return (part.startsWith('ju') ? juzStarts : pageStarts).filter((_, index) => index + 1 === Number(number));
  const wanted = skeleton(words.replace(/^(doa|dua) (?!terakhir)/, ''));
  return wellKnownAyahs
    .filter(({ names }) => names.some((name) => skeleton(name) === wanted))
    .map(({ surah, ayah }) => ({ surah, ayah }));
}

/** A whole surah, or with `ayah` one place in it. */
export interface QuranPlace {
  surah: number;
  ayah?: number;
  /** The translation, where the search found its words. */
  text?: string;
}

/** What the text names: a juz, a page, an ayah or a surah. It needs none of the Quran's text, so it answers at once. */
export function findPlaces(typed: string, language: Language): QuranPlace[] {
  const words = plain(typed);
  const [named, asked] = [namedPlaces(words), readAyahRef(typed, language)];
  if (named.length > 0 && /\d/.test(words)) return named;
  if (asked) return asked.ayah >= 1 && asked.ayah <= (surahs[asked.surah - 1]?.ayahCount ?? 0) ? [asked] : [];
  const name = /\D/.test(words) ? typed.replace(/\d+/g, '') : typed;
  return [...named, ...findSurahs(name, language).map(({ number }) => ({ surah: number }))];
}
