import { colors, radii, typeScale } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text, Touchable, type TouchableProps } from '@/components/ui';

// The ring is drawn on a square of 200, around its middle.
const RADIUS = 92;
const THICKNESS = 14;
const FACE_RADIUS = 78;
const MOST_SEGMENTS = 34;
const GAP_TURNS = 0.008;

/** From the top and anticlockwise, as tawaf goes. In two halves, since one arc cannot draw a whole circle. */
function arc(fromTurns: number, toTurns: number): string {
  const point = (turns: number): string =>
    [Math.sin, Math.cos].map((along) => (-RADIUS * along(turns * 2 * Math.PI)).toFixed(2)).join(' ');
  const bend = `A${RADIUS} ${RADIUS} 0 0 0`;
  return `M${point(fromTurns)} ${bend} ${point((fromTurns + toTurns) / 2)} ${bend} ${point(toTurns)}`;
}

interface CounterRingProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  done: number;
  total: number;
  figure: number;
  /** Under the figure, such as "of 33". */
  caption: string;
  size: number;
}

/** A count that can be read at arm's length in the sun. The whole ring is one button. */
export function CounterRing({ done, total, figure, caption, size, ...press }: CounterRingProps): ReactElement {
  const { fontSize, lineHeight } = typeScale[figure < 100 ? 'counter' : 'display'];
  const segments =
    total <= MOST_SEGMENTS
      ? Array.from({ length: total }, (_, index) => ({
          d: arc(index / total + GAP_TURNS / 2, (index + 1) / total - GAP_TURNS / 2),
          stroke: index < done ? colors.olive : colors.rule,
        }))
      : [
          { d: arc(0, 1), stroke: colors.rule },
          { d: arc(0, Math.min(1, done / total)), stroke: colors.olive },
        ];

  return (
    <Touchable {...press} aria-live="polite" style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg viewBox="-100 -100 200 200" width={size} height={size}>
          <Circle r={FACE_RADIUS} fill={colors.white} />
          {segments.map((segment, index) => (
            <Path key={index} {...segment} fill="none" strokeWidth={THICKNESS} />
          ))}
        </Svg>
      </View>
      {/* In the system's font, because Fahkwang's zero reads as the letter O. */}
      <Text variant="total" maxScale={1} style={{ fontSize, lineHeight }}>
        {figure}
      </Text>
      <Text tone="muted" align="center" maxScale={1.15}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
