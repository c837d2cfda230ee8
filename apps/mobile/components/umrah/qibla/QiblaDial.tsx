import { colors, fonts, sizes, strokes, typeScale } from '@sesafar/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { Icon, Motion } from '@/components/ui';

const TICK_DEGREES = 5;
const ticks = Array.from({ length: 360 / TICK_DEGREES }, (_, index) => index * TICK_DEGREES);

/** Drawn north up, around the middle of a square of 300. */
const Face = memo(function Face({ bearing, facing }: { bearing: number; facing: boolean }): ReactElement {
  const { t } = useTranslation('qibla');
  const ink = facing ? colors.good : colors.olive;
  return (
    <Svg viewBox="-150 -150 300 300" width="100%" height="100%">
      <Circle r={147} fill={colors.white} stroke={ink} strokeWidth={facing ? 6 : 3} />
      <Circle r={88} fill={facing ? colors.goodGround : colors.cream} />
      {ticks.map((degrees) => (
        <Path
          key={degrees}
          d={degrees % 30 ? 'M0 -139v7' : 'M0 -139v13'}
          stroke={colors.olive}
          strokeWidth={degrees % 30 ? strokes.hairline : strokes.outline}
          transform={`rotate(${degrees})`}
        />
      ))}
      {t('points', { returnObjects: true }).map((letter, quarter) => (
        <G key={letter} transform={`rotate(${quarter * 90})`}>
          <Text
            y={-102}
            textAnchor="middle"
            fontFamily={fonts.title}
            fontSize={typeScale.heading.fontSize}
            fill={quarter === 0 ? colors.wrong : colors.text}
          >
            {letter}
          </Text>
        </G>
      ))}
      <G transform={`rotate(${bearing})`}>
        <Rect x={-15} y={-128} width={30} height={30} rx={3} fill={colors.black} />
        <Rect x={-15} y={-121} width={30} height={5} fill={colors.gold} />
        <Path d="M0 -92L13 0H-13z" fill={ink} />
        <Path d="M0 50L13 0H-13z" fill={colors.gold} />
      </G>
      <Circle r={7} fill={colors.white} stroke={ink} strokeWidth={3} />
    </Svg>
  );
});

interface QiblaDialProps {
  bearing: number;
  /** Without it the dial stands still, north up. */
  heading?: number;
  facing?: boolean;
}

export function QiblaDial({ bearing, heading, facing = false }: QiblaDialProps): ReactElement {
  const { t } = useTranslation('qibla');
  // A hair off north would be written 1e-15, at which Reanimated throws.
  const turn = -Math.round((heading ?? 0) * 10) / 10;
  return (
    <View style={styles.frame}>
      {heading !== undefined && <Icon name="caret-down" size="xl" tone={facing ? 'good' : 'star'} />}
      <View style={styles.room}>
        <Motion
          accessible
          role="img"
          aria-label={t('bearing', { degrees: Math.round(bearing) % 360 })}
          style={styles.dial}
          to={{ transform: `rotate(${turn}deg)` }}
        >
          <Face bearing={bearing} facing={facing} />
        </Motion>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  // Two boxes, because Yoga works the height out before it applies maxWidth.
  room: { width: '100%', maxWidth: sizes.dial },
  dial: { width: '100%', aspectRatio: 1 },
});
