import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Column, Icon, IconDisc, type IconName, Tag, Text } from '@/components/ui';

/** How far the hotel and the mosque each stand from the middle. */
const REACH = 0.3 * sizes.map;
const CANVAS = 4 * sizes.map;
const rings = [1, 2, 3, 4, 5, 6];

interface LocatorProps {
  /** From the hotel to the mosque, clockwise from north. */
  bearingDegrees: number;
  distance: string;
  mosqueIcon: IconName;
}

/** A north-up sketch of a hotel and its mosque, true in direction but not to scale. */
export function Locator({ bearingDegrees, distance, mosqueIcon }: LocatorProps): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'location' });
  const angle = (bearingDegrees * Math.PI) / 180;
  const [x, y] = [REACH * Math.sin(angle), -REACH * Math.cos(angle)];
  const towards = (side: number): ViewStyle => ({
    position: 'absolute',
    transform: [{ translateX: side * x }, { translateY: side * y }],
  });
  return (
    <View accessible role="img" aria-label={t('sketch')} style={styles.sketch}>
      <Svg
        width={CANVAS}
        height={CANVAS}
        viewBox={[-CANVAS / 2, -CANVAS / 2, CANVAS, CANVAS].join(' ')}
        style={styles.canvas}
      >
        {rings.map((ring) => (
          <Circle
            key={ring}
            cx={x}
            cy={y}
            r={ring * REACH}
            fill={ring === 1 ? colors.cream : 'none'}
            stroke={colors.rule}
            strokeWidth={strokes.outline}
          />
        ))}
        <Line
          x1={-x}
          y1={-y}
          x2={x}
          y2={y}
          stroke={colors.olive}
          strokeWidth={strokes.outline}
          strokeDasharray={space.xs}
        />
      </Svg>
      <View style={towards(1)}>
        <IconDisc large icon={mosqueIcon} />
      </View>
      <View style={[styles.hotel, towards(-1)]}>
        <Icon name="bed" tone="inverse" />
      </View>
      <Tag tone="solid" label={distance} />
      <Column gap="none" align="center" style={styles.north}>
        <Icon name="caret-up" size="sm" />
        <Text variant="tile" maxScale={1}>
          {t('north')}
        </Text>
      </Column>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  sketch: { ...centred, height: sizes.map, overflow: 'hidden', backgroundColor: colors.pale },
  canvas: { position: 'absolute' },
  hotel: {
    ...centred,
    width: sizes.disc,
    height: sizes.disc,
    borderRadius: radii.round,
    borderWidth: strokes.outline,
    borderColor: colors.gold,
    backgroundColor: colors.olive,
  },
  north: { position: 'absolute', top: space.sm, right: space.md },
});
