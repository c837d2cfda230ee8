import type { Ayah, Surah, SurahSummary } from '@sesafar/companion';
import { space } from '@sesafar/design-tokens';
import { FlashList, type ViewToken } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArabicText, Button, Card, ContentWidth, Text } from '@/components/ui';
import { ayahLink } from '@/hooks/umrah/use-quran';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { AyahCard } from './AyahCard';

/** An ayah counts as being read once it has stood whole in view, or has filled this much of it, for a moment. */
const viewability = { viewAreaCoveragePercentThreshold: 25, minimumViewTime: 400 };

function Heading({ surah }: { surah: Surah }): ReactElement {
  const { t } = useTranslation('quran');
  const zoom = useLocalPrefs((prefs) => prefs.arabicZoom);
  return (
    <Card variant="cream" gap="xs">
      <Text variant="small" align="center">
        {dotted(
          t('surah', { number: surah.number }),
          surah.meaning[useLanguage()],
          t('ayahs', { count: surah.ayahCount }),
          t(surah.meccan ? 'meccan' : 'medinan'),
        )}
      </Text>
      {surah.basmala && (
        <ArabicText level={2} align="center" zoom={zoom}>
          {surah.basmala}
        </ArabicText>
      )}
    </Card>
  );
}

/** Draws only the ayahs in view, from `start`, and keeps `lastQuranAyah` on one of them. */
export function AyahList({ surah, next, start }: { surah: Surah; next?: SurahSummary; start: number }): ReactElement {
  const { t } = useTranslation('quran');
  const language = useLanguage();
  useEffect(() => void setPrefs({ lastQuranAyah: { surah: surah.number, ayah: start } }), [surah, start]);

  const follow = ({ viewableItems }: { viewableItems: ViewToken<Ayah>[] }): void => {
    const inView = viewableItems.map(({ item }) => item.number);
    const last = useLocalPrefs.getState().lastQuranAyah;
    if (inView.length > 0 && last?.surah === surah.number && !inView.includes(last.ayah))
      setPrefs({ lastQuranAyah: { surah: surah.number, ayah: Math.min(...inView) } });
  };

  return (
    <View style={styles.fill}>
      <FlashList
        data={surah.ayahs}
        initialScrollIndex={start > 1 ? start - 1 : undefined}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => (
          <ContentWidth style={styles.row}>
            <AyahCard surah={surah.number} ayah={item} />
          </ContentWidth>
        )}
        ListHeaderComponent={
          <ContentWidth style={styles.row}>
            <Heading surah={surah} />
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
