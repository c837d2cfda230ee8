import type { DayTime } from '@sesafar/companion';
import { sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { art } from '@/assets/art';
import { Picture, useWide } from '@/components/ui';

const skies: Partial<Record<DayTime, number>> = { sunrise: art.skylineNight, maghrib: art.skylineDusk };

/** The sky as it is before the coming time. The card after it overlaps its lower edge. */
export function PrayerHero({ before = 'maghrib' }: { before?: DayTime }): ReactElement {
  const source = skies[before] ?? art.skylineDay;
  if (useWide()) return <Picture source={source} aspectRatio={3 / 2} radius="banner" />;
  return (
    <View style={styles.edgeToEdge}>
      <Picture source={source} height={sizes.hero} contentPosition={{ top: '12%' }} radius="none" />
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { margin: -space.lg, marginBottom: -(space.lg + space.xxl) } });
