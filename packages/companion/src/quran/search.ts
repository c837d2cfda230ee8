import type { Language } from '@sesafar/rules';
import { fold } from '../words';
import { readSurah, surahs } from './contents';
import type { AyahRef, SurahSummary } from './surah';

const FILLER = /\b(qs|q s|surah|surat|sura|ayat|ayah|verse)\b/g;
const ARTICLE = /^a(l|n|r|t|s|d|z|[sd][hyz]|th) /;
const AYAT_AL_KURSI: AyahRef = { surah: 2, ayah: 255 };
const SHORTEST_SEARCH = 3;

const plain = (typed: string): string => fold(typed).replace(FILLER, '').replace(/ +/g, ' ').trim();

/** What is left of a name however it is spelled: al-Baqarah, Albaqoroh and al baqara come out alike. */
function skeleton(name: string): string {
  return name
    .replace(/o/g, 'a')
    .replace(/ee?/g, 'i')
    .replace(/q/g, 'k')
    .replace(/sy/g, 's')
    .replace(/[h ]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** By number, by name in any usual spelling, or by what the name means. The best matches come first. */
export function findSurahs(typed: string, language: Language): SurahSummary[] {
  const words = plain(typed);
  if (/^\d*$/.test(words)) return surahs.filter(({ number }) => number === Number(words));
  const named = (matches: (name: string) => boolean): SurahSummary[] =>
    surahs.filter(({ name, arabicName }) =>
      [name.id, name.en, arabicName].map(fold).some((full) => matches(full) || matches(full.replace(ARTICLE, ''))),
    );
  const wanted = skeleton(words);
  return [
    ...new Set([
      ...named((name) => name === words),
      ...named((name) => skeleton(name) === wanted),
      ...named((name) => name.startsWith(words)),
      ...named((name) => wanted.length >= SHORTEST_SEARCH && skeleton(name).startsWith(wanted)),
      ...surahs.filter(({ meaning }) => ` ${fold(meaning[language])}`.includes(` ${words}`)),
    ]),
  ];
}

/** Reads `2:255`, `QS 2.255` or `al-Baqarah ayat 255`. The ayah may lie past the surah's end. */
export function readAyahRef(typed: string, language: Language): AyahRef | undefined {
  const words = plain(typed);
  if (/^(ayatul |al )?kursiy?$/.test(words)) return AYAT_AL_KURSI;
  const [, name, ayah] = /^(\d+|\D+) (\d+)( \d+)?$/.exec(words) ?? [];
  const [surah] = name ? findSurahs(name, language) : [];
  return surah && { surah: surah.number, ayah: Number(ayah) };
}

export interface AyahMatch extends AyahRef {
  text: string;
}

const searchable: Partial<Record<Language, { match: AyahMatch; folded: string }[]>> = {};

/**
 * The ayahs that hold every typed word, those with the whole phrase first. A word matches inside a longer one,
 * because Indonesian wraps a root in affixes: "sabar" must find "kesabaran".
 */
export async function searchTranslation(typed: string, language: Language): Promise<AyahMatch[]> {
  const phrase = fold(typed);
  if (phrase.length < SHORTEST_SEARCH || /\d/.test(phrase)) return [];
  searchable[language] ??= (await Promise.all(surahs.map(({ number }) => readSurah(number)))).flatMap((surah) =>
    surah.ayahs.map(({ number, translation }) => ({
      match: { surah: surah.number, ayah: number, text: translation[language] },
      folded: fold(translation[language]),
    })),
  );
  const words = phrase.split(' ');
  const found = searchable[language].filter(({ folded }) => words.every((word) => folded.includes(word)));
  return [...new Set([...found.filter(({ folded }) => folded.includes(phrase)), ...found])].map(({ match }) => match);
}
