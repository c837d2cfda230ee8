import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, IconTile } from '@/components/ui';
import { resumeLink, useQuran, useResumeAyah } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';

/** What a pilgrim turns to between prayers. */
export function AfterPrayerTiles(): ReactElement {
  const { t } = useTranslation(['duas', 'quran']);
  const language = useLanguage();
  const quran = useQuran().data;
  const resume = useResumeAyah();
  const ayah = resume ?? { surah: 1, ayah: 1 };
  return (
    <Grid maxColumns={2}>
      <IconTile icon="hands-praying" title={t('title')} subtitle={t('summary')} onPress={() => router.push('/duas')} />
      {quran && (
        <IconTile
          icon="book-quran"
          title={t(resume ? 'quran:resume' : 'quran:start')}
          subtitle={`${quran.surahs[ayah.surah - 1]?.name[language]} ${ayah.ayah}`}
          onPress={() => router.push(resumeLink(quran, ayah))}
        />
      )}
    </Grid>
  );
}
