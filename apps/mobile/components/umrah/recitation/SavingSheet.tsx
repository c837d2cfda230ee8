import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, Sheet, Text } from '@/components/ui';
import { useQuran } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { useRecitation } from '@/stores/recitation';
import { SavedPartCard } from './SavedPartCard';

const JUZ_30 = { number: 30, firstSurah: 78 };

/** The surahs that are open, Juz 30, and every other that is on the device or on its way. */
export function SavingSheet({ open = [], onClose }: { open?: number[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['recitation', 'quran']);
  const language = useLanguage();
  const { wanted, savedBytes } = useRecitation();
  const isKept = (number: number): boolean =>
    number < JUZ_30.firstSurah && !open.includes(number) && (wanted.includes(number) || Boolean(savedBytes[number]));
  return (
    <Sheet visible title={t('saving.title')} onClose={onClose}>
      <Bundled query={useQuran()}>
        {({ surahs }) => {
          const cards = (shows: (number: number) => boolean): ReactElement[] =>
            surahs
              .filter(({ number }) => shows(number))
              .map((surah) => <SavedPartCard key={surah.number} name={surah.name[language]} surahs={[surah]} />);
          return (
            <>
              {cards((number) => open.includes(number))}
              <SavedPartCard
                name={t('quran:juz', { number: JUZ_30.number })}
                surahs={surahs.slice(JUZ_30.firstSurah - 1)}
              />
              {cards(isKept)}
            </>
          );
        }}
      </Bundled>
      <Text variant="small" tone="muted">
        {t('saving.hint')}
      </Text>
    </Sheet>
  );
}
