import { colors, fontWeights, radii, sizes, space, typeScale } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { shortCount } from './Tag';
import { type Signal, signals, toneColors } from './tones';
import { useEnlargement } from './use-text-scale';

const { fontSize, lineHeight } = typeScale.caption;

/** How many things wait behind a menu row or a tile. None draws nothing. */
export function Badge({ count, tone = 'solid' }: { count: number; tone?: Signal }): ReactElement | null {
  const enlargement = useEnlargement();
  if (count <= 0) return null;
  const { ink, ground } = signals[tone];
  const size = lineHeight * enlargement + space.xs;
  const look = { color: toneColors[ink], backgroundColor: ground, fontSize: fontSize * enlargement, lineHeight: size };
  return (
    <PaperBadge size={size} allowFontScaling={false} style={[styles.badge, look]}>
      {shortCount(count)}
    </PaperBadge>
  );
}

/** On the corner of an icon button, whose size is fixed. */
export function CornerBadge({ count }: { count: number }): ReactElement {
  return (
    <PaperBadge size={sizes.badge} allowFontScaling={false} style={styles.corner}>
      {shortCount(count)}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.tag,
    fontWeight: fontWeights.strong,
  },
  corner: {
    position: 'absolute',
    top: space.xxs,
    right: 0,
    paddingHorizontal: space.xs,
    fontSize,
    fontWeight: fontWeights.strong,
    lineHeight: sizes.badge,
    color: colors.text,
    backgroundColor: colors.cream,
  },
});
