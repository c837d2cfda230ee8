import { type AyahRef, ayahsOf, MUSHAF_PAGES } from '@sesafar/companion';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, ContentWidth, IconButton, Row, Text } from '@/components/ui';
import { ayahLink, type Quran, useMushafPage, useQuran } from '@/hooks/umrah/use-quran';
import { useHasRecitation } from '@/hooks/umrah/use-recitation';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { play } from '@/lib/umrah/playing';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { usePlaying } from '@/stores/recitation';
import { MushafPage } from './MushafPage';
import { PageTurner } from './PageTurner';
import { ReaderPage } from './ReaderPage';
import { useReadingLook } from './use-reading-look';

function show(number: number): void {
  if (number >= 1 && number <= MUSHAF_PAGES) router.setParams({ number });
}

function Mushaf({ quran: { pageOf, pageStarts } }: { quran: Quran }): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  const { ink } = useReadingLook();
  const plays = useHasRecitation();
  const number = Number(useLocalSearchParams().number);
  const page = useMushafPage(number);
  // Read ahead, so that a turn never waits for a surah.
  useMushafPage(number + 1);
  useMushafPage(number - 1);
  const [start, surahs] = [pageStarts[number - 1], page.data ?? []];
  const juz = surahs[0]?.ayahs[0]?.juz;
  const isFlagged = useLocalPrefs(({ lastQuranAyah }) => lastQuranAyah !== null && pageOf(lastQuranAyah) === number);
  const pageHeard = usePlaying(({ list, index }) => list[index] && pageOf(list[index]));
  useEffect(() => {
    if (start) setPrefs({ quranView: 'pages', lastOpenedAyah: start });
  }, [start]);
  useEffect(() => {
    if (pageHeard) show(pageHeard);
  }, [pageHeard]);

  const playFrom = (from?: AyahRef): void => play(ayahsOf(surahs), from);
  const range = { last: MUSHAF_PAGES };
  return (
    <ReaderPage
      title={surahs[0]?.name[language] ?? t('title')}
      surahs={surahs.map((surah) => surah.number)}
      jump={{
        ...range,
        title: t('pages.jump'),
        label: t('pages.label', range),
        outside: t('pages.outside', range),
        onJump: show,
      }}
      onOtherView={() => router.replace(ayahLink(start ?? { surah: 1, ayah: 1 }))}
    >
      {() => (
        <>
          <PageTurner onTurn={(step) => show(number + step)}>
            <Bundled padded query={page}>
              {() => <MushafPage key={number} surahs={surahs} onPlay={playFrom} />}
            </Bundled>
          </PageTurner>
          {start && (
            <ContentWidth paddingX="sm" paddingY="xs">
              <Row gap="none">
                <IconButton
                  variant="solid"
                  icon="chevron-back"
                  label={t('pages.next')}
                  disabled={number === MUSHAF_PAGES}
                  onPress={() => show(number + 1)}
                />
                {plays && (
                  <IconButton
                    tone={ink}
                    icon="play-circle-outline"
                    label={t('pages.play')}
                    onPress={() => playFrom(start)}
                  />
                )}
                <Text grow variant="label" tone={ink} align="center" maxScale={1.3} aria-live="polite">
                  {dotted(t('page', { number }), juz !== undefined && t('juz', { number: juz }))}
                </Text>
                <IconButton
                  size="md"
                  tone={ink}
                  icon={isFlagged ? 'flag' : 'flag-outline'}
                  label={t('pages.markRead')}
                  onPress={() => isFlagged || setPrefs({ lastQuranAyah: start })}
                />
                <IconButton
                  variant="solid"
                  icon="chevron-forward"
                  label={t('pages.previous')}
                  disabled={number === 1}
                  onPress={() => show(number - 1)}
                />
              </Row>
            </ContentWidth>
          )}
        </>
      )}
    </ReaderPage>
  );
}

/** The 604 pages of the Madinah mushaf. Each holds the printed page's ayahs, in lines that fit the screen. */
export function MushafScreen(): ReactElement {
  const { t } = useTranslation('quran');
  return (
    <Bundled query={useQuran()} page={{ title: t('title'), back: '/umrah/quran' }}>
      {(quran) => <Mushaf quran={quran} />}
    </Bundled>
  );
}
