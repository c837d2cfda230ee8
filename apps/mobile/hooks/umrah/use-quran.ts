import {
  type AyahRef,
  isSameAyah,
  loadQuran,
  type QuranPlace,
  type Surah,
  type SurahSummary,
} from '@sesafar/companion';
import type { Language } from '@sesafar/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useBundled } from '@/hooks/use-bundled';
import { useLanguage } from '@/hooks/use-language';
import { loadArabicFont } from '@/lib/ui/arabic-font';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

export type Quran = Awaited<ReturnType<typeof loadQuran>>;

export function ayahLink({ surah, ayah }: AyahRef): Href {
  return ayah > 1 ? `/quran/${surah}?ayah=${ayah}` : `/quran/${surah}`;
}

export function pageLink(page: number): Href {
  return `/quran/page/${page}`;
}

/** To an ayah, in the view in which the Quran was last read. */
export function resumeLink({ pageOf }: Quran, ayah: AyahRef): Href {
  return useLocalPrefs.getState().quranView === 'pages' ? pageLink(pageOf(ayah)) : ayahLink(ayah);
}

/** The reader's flag, or for one who has set none, what was last on the screen. */
export function useResumeAyah(): AyahRef | null {
  return useLocalPrefs((prefs) => prefs.lastQuranAyah ?? prefs.lastOpenedAyah);
}

export function useQuran(): UseQueryResult<Quran> {
  return useBundled(['quran'], loadQuran);
}

async function loadWithFont(): Promise<Quran> {
  const [quran] = await Promise.all([loadQuran(), Promise.allSettled([loadArabicFont()])]);
  return quran;
}

export function useSurah(number: number): UseQueryResult<{ surah: Surah; next?: SurahSummary } | null> {
  return useBundled(['surah', number], async () => {
    const { surahs, readSurah } = await loadWithFont();
    return surahs[number - 1] ? { surah: await readSurah(number), next: surahs[number] } : null;
  });
}

export function useMushafPage(number: number): UseQueryResult<Surah[] | null> {
  return useBundled(['page', number], async () => {
    const surahs = await (await loadWithFont()).readPage(number);
    return surahs.length > 0 ? surahs : null;
  });
}

export function useTranslationLanguage(): Language {
  const language = useLanguage();
  return useLocalPrefs((prefs) => prefs.translation) ?? language;
}

export function useQuranSearch(typed: string): UseQueryResult<QuranPlace[]> {
  const language = useTranslationLanguage();
  return useBundled(['ayahs', language, typed], async () => (await loadQuran()).search(typed, language));
}

export function toggleBookmark(ayah: AyahRef): void {
  setPrefs(({ bookmarks }) => {
    const others = bookmarks.filter((bookmark) => !isSameAyah(bookmark, ayah));
    return { bookmarks: others.length < bookmarks.length ? others : [ayah, ...others] };
  });
}
