import { type AyahMatch, type AyahRef, isSameAyah, loadQuran, type Surah, type SurahSummary } from '@sesafar/companion';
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

export function useQuran(): UseQueryResult<Quran> {
  return useBundled(['quran'], loadQuran);
}

export function useSurah(number: number): UseQueryResult<{ surah: Surah; next?: SurahSummary } | null> {
  return useBundled(['surah', number], async () => {
    const [{ surahs, readSurah }] = await Promise.all([loadQuran(), Promise.allSettled([loadArabicFont()])]);
    return surahs[number - 1] ? { surah: await readSurah(number), next: surahs[number] } : null;
  });
}

export function useTranslationLanguage(): Language {
  const language = useLanguage();
  return useLocalPrefs((prefs) => prefs.translation) ?? language;
}

export function useTranslationSearch(typed: string): UseQueryResult<AyahMatch[]> {
  const language = useTranslationLanguage();
  return useBundled(['ayahs', language, typed], async () => (await loadQuran()).searchTranslation(typed, language));
}

export function toggleBookmark(ayah: AyahRef): void {
  setPrefs(({ bookmarks }) => {
    const others = bookmarks.filter((bookmark) => !isSameAyah(bookmark, ayah));
    return { bookmarks: others.length < bookmarks.length ? others : [ayah, ...others] };
  });
}
