import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments, Sheet, Stepper, Text } from '@/components/ui';
import { useTranslationLanguage } from '@/hooks/umrah/use-quran';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

const choices = ['id', 'en', 'none'] as const;
const zoomPercent = { min: 80, max: 200, step: 20 };

export function ReadingOptions({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('quran');
  const { arabicZoom, showsTranslation } = useLocalPrefs();
  const language = useTranslationLanguage();
  return (
    <Sheet visible title={t('options.title')} onClose={onClose}>
      <Stepper
        {...zoomPercent}
        label={t('options.size')}
        format={(percent) => `${percent}%`}
        value={Math.round(arabicZoom * 100)}
        onChange={(percent) => setPrefs({ arabicZoom: percent / 100 })}
      />
      <Text variant="label">{t('options.translation')}</Text>
      <Segments
        label={t('options.translation')}
        options={choices.map((value) => ({ value, label: t(`options.${value}`) }))}
        value={showsTranslation ? language : 'none'}
        onChange={(choice) =>
          setPrefs(choice === 'none' ? { showsTranslation: false } : { showsTranslation: true, translation: choice })
        }
      />
    </Sheet>
  );
}
