import type { Bilingual } from '../words';

export interface AyahRef {
  surah: number;
  ayah: number;
}

export interface Ayah {
  number: number;
  juz: number;
  /** In the Madinah mushaf. */
  page: number;
  arabic: string;
  /** How it is read, in the convention of Indonesia's ministry. What a stop drops is in brackets. */
  latin: string;
  translation: Bilingual;
}

export interface SurahSummary {
  number: number;
  name: Bilingual;
  meaning: Bilingual;
  arabicName: string;
  meccan: boolean;
  ayahCount: number;
}

export interface Surah extends SurahSummary {
  /** The heading above the first ayah. Al-Fatihah counts it as an ayah, and at-Tawbah has none. */
  basmala: string | null;
  ayahs: Ayah[];
}

export const MUSHAF_PAGES = 604;

/** The words `from` and `to` of an ayah, counted from 1 with each pause sign as a word, or else all of it. */
export type Quotation = [surah: number, ayah: number, from?: number, to?: number];

export function isSameAyah(one: AyahRef | null | undefined, other: AyahRef): boolean {
  return one?.surah === other.surah && one.ayah === other.ayah;
}

export function ayahsOf(surahs: readonly SurahSummary[]): AyahRef[] {
  return surahs.flatMap(({ number, ayahCount }) =>
    Array.from({ length: ayahCount }, (_, index) => ({ surah: number, ayah: index + 1 })),
  );
}

/** The table of contents and the search. Like the text, they stay out of the app's start-up. */
export function loadQuran(): Promise<typeof import('./quran')> {
  return import('./quran');
}

export async function loadSurah(number: number): Promise<Surah> {
  return (await loadQuran()).readSurah(number);
}

export async function loadAyah({ surah, ayah }: AyahRef): Promise<Ayah> {
  const found = (await loadSurah(surah)).ayahs[ayah - 1];
  if (!found) throw new RangeError(`There is no ayah ${surah}:${ayah}`);
  return found;
}

/** Lessons and duas take the Quran's words from the text itself, so that none is ever typed. */
export async function quote([surah, ayah, from = 1, to]: Quotation): Promise<string> {
  return (await loadAyah({ surah, ayah })).arabic
    .split(' ')
    .slice(from - 1, to)
    .join(' ');
}
