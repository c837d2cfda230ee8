import { ayahsOf, type Surah, type SurahSummary } from '@sesafar/companion';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, Button, Row } from '@/components/ui';
import { pageLink, useSurah } from '@/hooks/umrah/use-quran';
import { useHasRecitation } from '@/hooks/umrah/use-recitation';
import { useLanguage } from '@/hooks/use-language';
import { play } from '@/lib/umrah/playing';
import { useLocalPrefs } from '@/stores/local-prefs';
import { AyahList } from './AyahList';
import { ReaderPage } from './ReaderPage';

function Reader({ surah, next }: { surah: Surah; next?: SurahSummary }): ReactElement {
  const { t } = useTranslation(['quran', 'recitation']);
  const linked = surah.ayahs[Number(useLocalSearchParams().ayah) - 1]?.number ?? 1;
  const [jumps, setJumps] = useState<number[]>([]);
  const plays = useHasRecitation();
  const range = { name: surah.name[useLanguage()], last: surah.ayahCount };
  const openPage = (): void => {
    const inView = surah.ayahs[(useLocalPrefs.getState().lastOpenedAyah?.ayah ?? 1) - 1];
    router.replace(pageLink(inView?.page ?? 1));
  };
  return (
    <ReaderPage
      title={range.name}
      surahs={[surah.number]}
      onOtherView={openPage}
      jump={{
        title: t('jump.title'),
        label: t('jump.label', range),
        last: range.last,
        outside: t('nothing.pastEnd', range),
        onJump: (ayah) => setJumps([...jumps, ayah]),
      }}
    >
      {(openSaving) => (
        <AyahList key={jumps.length} surah={surah} next={next} start={jumps.at(-1) ?? linked}>
          {plays && (
            <Row wrap gap="md">
              <Button small grow icon="play" label={t('recitation:listen')} onPress={() => play(ayahsOf([surah]))} />
              <Button small grow icon="download-outline" label={t('recitation:saving.open')} onPress={openSaving} />
            </Row>
          )}
        </AyahList>
      )}
    </ReaderPage>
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
