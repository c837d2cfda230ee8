import { sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { art } from '@/assets/art';
import { Picture, useWide } from '@/components/ui';

/** The first card of the page overlaps its lower edge. */
export function HomeHero(): ReactElement {
  const wide = useWide();
  return (
    <View style={styles.overlapped}>
      <Picture
        source={art.nabawiDusk}
        height={wide ? sizes.heroWide : sizes.hero}
        contentPosition={{ top: '38%' }}
        radius="none"
      />
    </View>
  );
}

const styles = StyleSheet.create({ overlapped: { marginBottom: -(space.lg + space.xxl) } });
