import contents from '../../generated/quran/contents.json';
import { texts } from '../../generated/quran/texts';
import type { Ayah, AyahRef, Surah, SurahSummary } from './surah';
import { surahNames } from './surah-names';

export const surahs: SurahSummary[] = contents.surahs.map(({ englishName, ...facts }, index) => {
  const [name = englishName, id = '', en = ''] = surahNames[index] ?? [];
  return { ...facts, number: index + 1, name: { id: name, en: englishName }, meaning: { id, en } };
});

export const juzStarts: AyahRef[] = contents.juzStarts;

export const pageStarts: AyahRef[] = contents.pageStarts;

export function pageOf({ surah, ayah }: AyahRef): number {
  return pageStarts.filter((start) => start.surah < surah || (start.surah === surah && start.ayah <= ayah)).length;
}

async function readAyahs(number: number): Promise<Ayah[]> {
  return (await texts[number - 1]?.())?.default.ayahs ?? [];
}

export async function readSurah(number: number): Promise<Surah> {
  const summary = surahs[number - 1];
  if (!summary) throw new RangeError(`There is no surah ${number}: they run from 1 to ${surahs.length}`);
  const [ayahs, [opening]] = await Promise.all([readAyahs(number), readAyahs(1)]);
  return { ...summary, basmala: opening && number !== 1 && number !== 9 ? opening.arabic : null, ayahs };
}

/** The surahs on a page of the Madinah mushaf, each with only its ayahs on that page. None if there is no such page. */
export async function readPage(page: number): Promise<Surah[]> {
  const first = pageStarts[page - 1]?.surah;
  if (!first) return [];
  const whole = await Promise.all(
    surahs.slice(first - 1, pageStarts[page]?.surah).map(({ number }) => readSurah(number)),
  );
  return whole
    .map((surah) => ({ ...surah, ayahs: surah.ayahs.filter((ayah) => ayah.page === page) }))
    .filter(({ ayahs }) => ayahs.length > 0);
}
