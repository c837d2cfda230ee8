import { type AyahRef, isSameAyah } from '@sesafar/companion';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Shortcut } from '@/components/ui';
import { SavingSheet } from '@/components/umrah/recitation/SavingSheet';
import { pageLink, type Quran, resumeLink, useResumeAyah } from '@/hooks/umrah/use-quran';
import { useHasRecitation } from '@/hooks/umrah/use-recitation';
import { useLanguage } from '@/hooks/use-language';
import { useLocalPrefs } from '@/stores/local-prefs';

const look = { small: true, grow: true, variant: 'outline' } as const;

export function ReadingShortcuts({ quran }: { quran: Quran }): ReactElement {
  const { t } = useTranslation(['quran', 'recitation']);
  const language = useLanguage();
  const resume = useResumeAyah();
  const opened = useLocalPrefs((prefs) => prefs.lastOpenedAyah);
  const plays = useHasRecitation();
  const [saving, setSaving] = useState(false);
  const nameOf = ({ surah, ayah }: AyahRef): string => `${quran.surahs[surah - 1]?.name[language]} ${surah}:${ayah}`;
  return (
    <>
      {resume && (
        <Shortcut
          icon="book-quran"
          title={t('resume')}
          subtitle={nameOf(resume)}
          onPress={() => router.push(resumeLink(quran, resume))}
        />
      )}
      <Row wrap gap="md">
        {opened && !isSameAyah(resume, opened) && (
          <Button
            {...look}
            icon="time-outline"
            label={t('lastOpened', { ayah: nameOf(opened) })}
            onPress={() => router.push(resumeLink(quran, opened))}
          />
        )}
        <Button
          {...look}
          icon="book-outline"
          label={t('options.pages')}
          onPress={() => router.push(pageLink(resume ? quran.pageOf(resume) : 1))}
        />
        {plays && (
          <Button
            {...look}
            icon="download-outline"
            label={t('recitation:saving.open')}
            onPress={() => setSaving(true)}
          />
        )}
      </Row>
      {saving && <SavingSheet onClose={() => setSaving(false)} />}
    </>
  );
}
