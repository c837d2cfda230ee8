import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Field, ListRow, Segments, Sheet, Stepper, SwitchRow } from '@/components/ui';
import { useTranslationLanguage } from '@/hooks/umrah/use-quran';
import { useHasRecitation } from '@/hooks/umrah/use-recitation';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

const views = ['ayahs', 'pages'] as const;
const translations = ['id', 'en', 'none'] as const;
const zoomPercent = { min: 60, max: 200, step: 20 };

interface ReadingOptionsProps {
  onOtherView: () => void;
  onSave: () => void;
  onClose: () => void;
}

export function ReadingOptions({ onOtherView, onSave, onClose }: ReadingOptionsProps): ReactElement {
  const { t } = useTranslation(['quran', 'recitation']);
  const prefs = useLocalPrefs();
  const language = useTranslationLanguage();
  const plays = useHasRecitation();
  return (
    <Sheet visible title={t('options.title')} onClose={onClose}>
      <Segments
        label={t('options.view')}
        options={views.map((value) => ({ value, label: t(`options.${value}`) }))}
        value={prefs.quranView}
        onChange={(view) => {
          if (view === prefs.quranView) return;
          onClose();
          onOtherView();
        }}
      />
      <Stepper
        {...zoomPercent}
        label={t('options.size')}
        format={(percent) => `${percent}%`}
        value={Math.round(prefs.arabicZoom * 100)}
        onChange={(percent) => setPrefs({ arabicZoom: percent / 100 })}
      />
      <Field label={t('options.translation')}>
        <Segments
          label={t('options.translation')}
          options={translations.map((value) => ({ value, label: t(`options.${value}`) }))}
          value={prefs.showsTranslation ? language : 'none'}
          onChange={(choice) =>
            setPrefs(choice === 'none' ? { showsTranslation: false } : { showsTranslation: true, translation: choice })
          }
        />
      </Field>
      <CardList>
        <SwitchRow
          label={t('options.latin')}
          hint={t('options.latinKey')}
          value={prefs.showsLatin}
          onChange={(showsLatin) => setPrefs({ showsLatin })}
        />
        <SwitchRow
          label={t('options.night')}
          value={prefs.nightPage}
          onChange={(nightPage) => setPrefs({ nightPage })}
        />
        {plays && <ListRow title={t('recitation:saving.title')} onPress={onSave} />}
      </CardList>
    </Sheet>
  );
}
