import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Segments } from '@/components/ui';
import { type Quran } from '@/hooks/umrah/use-quran';
import { useLocalPrefs } from '@/stores/local-prefs';
import { EntryList } from './EntryList';
import { ReadingShortcuts } from './ReadingShortcuts';

const views = ['surah', 'juz', 'bookmarks'] as const;

export function Contents({ quran }: { quran: Quran }): ReactElement {
  const { surahs, juzStarts } = quran;
  const { t } = useTranslation('quran');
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
          <ReadingShortcuts quran={quran} />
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
