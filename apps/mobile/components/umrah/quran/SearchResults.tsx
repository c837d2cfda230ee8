import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Bundled, EmptyState, Spinner, Text } from '@/components/ui';
import { type Quran, useQuranSearch, useTranslationLanguage } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { EntryList } from './EntryList';

const TYPING_PAUSE_MS = 300;

/** What the text names shows at once. The translation is searched when the typing pauses. */
export function SearchResults({ quran, typed }: { quran: Quran; typed: string }): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
  const translation = useTranslationLanguage();
  const search = useQuranSearch(settled);
  const entries = (settled === typed && search.data) || quran.findPlaces(typed, translation);
  const matches = entries.filter(({ text }) => text);

  const asked = quran.readAyahRef(typed, translation);
  const itsSurah = asked && quran.surahs[asked.surah - 1];
  const why = itsSurah
    ? t('nothing.pastEnd', { name: itsSurah.name[language], last: itsSurah.ayahCount })
    : t('nothing.body');

  return (
    <EntryList
      key={typed}
      surahs={quran.surahs}
      entries={entries}
      header={
        matches.length > 0 && (
          <Text variant="small" tone="muted" role="status">
            {t('found', { count: matches.length })}
          </Text>
        )
      }
      footer={
        <Bundled query={search} skeleton={<Spinner size="lg" />}>
          {() =>
            settled === typed &&
            entries.length === 0 && <EmptyState icon="search" title={t('nothing.title')} body={why} />
          }
        </Bundled>
      }
    />
  );
}
