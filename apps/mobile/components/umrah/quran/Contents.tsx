import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Segments, Shortcut } from '@/components/ui';
import { ayahLink, type Quran } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { useLocalPrefs } from '@/stores/local-prefs';
import { EntryList } from './EntryList';

const views = ['surah', 'juz', 'bookmarks'] as const;

export function Contents({ quran: { surahs, juzStarts } }: { quran: Quran }): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  const last = useLocalPrefs((prefs) => prefs.lastQuranAyah);
  const bookmarks = useLocalPrefs((prefs) => prefs.bookmarks);
  const [view, setView] = useState<(typeof views)[number]>('surah');
  const entries = {
    surah: surahs.map(({ number }) => ({ surah: number })),
    juz: juzStarts.map((start, index) => ({ ...start, juz: index + 1 })),
    bookmarks,
  }[view];

  return (
    <EntryList
      surahs={surahs}
      entries={entries}
      header={
        <>
          {last && (
            <Shortcut
              icon="book-quran"
              title={t('resume')}
              subtitle={`${surahs[last.surah - 1]?.name[language]} ${last.surah}:${last.ayah}`}
              onPress={() => router.push(ayahLink(last))}
            />
          )}
          <Segments
            label={t('views.label')}
            options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      footer={
        entries.length === 0 && (
          <EmptyState icon="bookmark-outline" title={t('noBookmarks.title')} body={t('noBookmarks.body')} />
        )
      }
    />
  );
}
