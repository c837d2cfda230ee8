import { useDebouncedCallback } from 'use-debounce';
import { type Ayah, type AyahRef, ayahsOf, type Surah, type SurahSummary } from '@sesafar/companion';
import { space } from '@sesafar/design-tokens';
import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ContentWidth } from '@/components/ui';
import { ayahLink } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { followAlong, play } from '@/lib/umrah/playing';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { usePlaying } from '@/stores/recitation';
import { AyahCard } from './AyahCard';
import { SurahHeading } from './SurahHeading';
import { useOpeningPlace } from './use-opening-place';

/** The list's own delay is off, since it can report only some of the ayahs in view, and so skip the first. */
const viewability = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 0 };
const SCROLL_PAUSE_MS = 400;

interface AyahListProps {
  surah: Surah;
  next?: SurahSummary;
  start: number;
  /** Under the heading. */
  children: ReactNode;
}

/** Draws only the ayahs in view, from `start`, and follows the recitation. */
export function AyahList({ surah, next, start, children }: AyahListProps): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  const list = useRef<FlashListRef<Ayah>>(null);
  const playing = usePlaying((state) => state.list[state.index]);
  const { hold, release } = useOpeningPlace(list, start - 1);
  // A phone ignores those that only a browser has.
  const readerMoves: object = { onTouchMove: release, onPointerDown: release, onWheel: release, onKeyDown: release };
  const playFrom = useCallback((from: AyahRef) => play(ayahsOf([surah]), from), [surah]);
  useEffect(
    () => void setPrefs({ quranView: 'ayahs', lastOpenedAyah: { surah: surah.number, ayah: start } }),
    [surah, start],
  );
  useEffect(() => {
    if (playing?.surah === surah.number)
      followAlong((animated) => list.current?.scrollToIndex({ index: playing.ayah - 1, animated }));
  }, [playing, surah]);

  const follow = useDebouncedCallback(({ viewableItems }: { viewableItems: ViewToken<Ayah>[] }): void => {
    const inView = viewableItems.map(({ item }) => item.number);
    const last = useLocalPrefs.getState().lastOpenedAyah;
    if (inView.length > 0 && last?.surah === surah.number && !inView.includes(last.ayah))
      setPrefs({ lastOpenedAyah: { surah: surah.number, ayah: Math.min(...inView) } });
  }, SCROLL_PAUSE_MS);

  return (
    <View style={styles.fill} {...readerMoves}>
      <FlashList
        ref={list}
        data={surah.ayahs}
        initialScrollIndex={start > 1 ? start - 1 : undefined}
        onCommitLayoutEffect={playing ? undefined : hold}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => (
          <ContentWidth style={styles.row}>
            <AyahCard surah={surah.number} ayah={item} onPlay={playFrom} />
          </ContentWidth>
        )}
        ListHeaderComponent={
          <ContentWidth gap="md" style={styles.row}>
            <SurahHeading surah={surah} />
            {children}
          </ContentWidth>
        }
        ListFooterComponent={
          <ContentWidth padding="lg">
            {next && (
              <Button
                variant="outline"
                label={t('next', { name: next.name[language] })}
                onPress={() => router.replace(ayahLink({ surah: next.number, ayah: 1 }))}
              />
            )}
          </ContentWidth>
        }
        viewabilityConfig={viewability}
        onViewableItemsChanged={follow}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { paddingHorizontal: space.lg, paddingTop: space.md } });
