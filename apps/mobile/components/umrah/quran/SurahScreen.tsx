import type { Surah, SurahSummary } from '@sesafar/companion';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, IconButton, Page } from '@/components/ui';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { useSurah } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { AyahList } from './AyahList';
import { JumpDialog } from './JumpDialog';
import { ReadingOptions } from './ReadingOptions';

function Reader({ surah, next }: { surah: Surah; next?: SurahSummary }): ReactElement {
  const { t } = useTranslation('quran');
  const linked = surah.ayahs[Number(useLocalSearchParams().ayah) - 1]?.number ?? 1;
  const [jumps, setJumps] = useState<number[]>([]);
  const [open, setOpen] = useState<'options' | 'jump'>();
  const close = (): void => setOpen(undefined);
  return (
    <Page
      worksOffline
      scroll={false}
      title={surah.name[useLanguage()]}
      back="/umrah/quran"
      actions={
        <>
          <IconButton icon="text" label={t('options.title')} onPress={() => setOpen('options')} />
          <IconButton icon="search" label={t('jump.title')} onPress={() => setOpen('jump')} />
        </>
      }
    >
      <KeepAwake />
      <AyahList key={jumps.length} surah={surah} next={next} start={jumps.at(-1) ?? linked} />
      {open === 'options' && <ReadingOptions onClose={close} />}
      {open === 'jump' && <JumpDialog surah={surah} onJump={(ayah) => setJumps([...jumps, ayah])} onClose={close} />}
    </Page>
  );
}

export function SurahScreen(): ReactElement {
  const { t } = useTranslation('quran');
  const number = Number(useLocalSearchParams().surah);
  return (
    <Bundled query={useSurah(number)} page={{ title: t('title'), back: '/umrah/quran' }}>
      {(content) => <Reader key={number} {...content} />}
    </Bundled>
  );
}
