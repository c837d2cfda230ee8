import { useTranslation } from 'react-i18next';
import { colors, radii, sizes, space, widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { art } from '@/assets/art';
import { Picture, Text, useWide } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

/** Any larger, and the greeting's one long word breaks on a small phone. */
const LARGEST_SCALE = 1.4;

/** The first card of the page overlaps its lower edge. */
export function HomeHero(): ReactElement {
  const { t } = useTranslation('home');
  const wide = useWide();
  // In full, because the first word is often a title or "Muhammad", and not what its owner is called.
  const name = useUser()?.name;
  return (
    <View style={styles.overlapped}>
      <Picture
        source={art.nabawiDusk}
        height={wide ? sizes.heroWide : sizes.hero}
        contentPosition={{ top: '38%' }}
        radius="none"
      />
      <View style={styles.overlay}>
        <View style={styles.greeting}>
          <Text variant={wide ? 'heading' : 'tile'} maxScale={LARGEST_SCALE} numberOfLines={3}>
            {name ? t('greetingByName', { name }) : t('greeting')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlapped: { marginBottom: -(space.lg + space.xxl) },
  overlay: {
    position: 'absolute',
    bottom: space.xxl + space.sm,
    alignSelf: 'center',
    alignItems: 'flex-start',
    width: '100%',
    maxWidth: widths.reading + 2 * space.lg,
    paddingHorizontal: space.lg,
  },
  greeting: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.cream,
  },
});
