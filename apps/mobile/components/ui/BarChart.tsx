import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Bar {
  key: string;
  value: number;
  /** Under the bar, where there is room for about four letters. */
  tick: string;
  /** All that the bar says, for screen readers: "March 2027, Rp 63.800.000". */
  label: string;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  /** With `onChoose`, the bars are radio buttons. Show the chosen one's figures beside the chart. */
  chosen?: string;
  onChoose?: (key: string) => void;
}

const HEIGHT = sizes.hero;
const LARGEST_TICK_SCALE = 1.25;

/** Bars from a zero line, so a negative value hangs below it. */
export function BarChart({ label, bars, chosen, onChoose }: BarChartProps): ReactElement {
  const values = bars.map(({ value }) => value);
  const lowest = Math.min(0, ...values);
  const range = Math.max(0, ...values) - lowest || 1;
  const depthOf = (value: number): number =>
    strokes.outline / 2 + (HEIGHT - strokes.outline) * (1 - (value - lowest) / range);

  return (
    <View role={onChoose ? 'radiogroup' : 'group'} aria-label={label} style={styles.chart}>
      {bars.map((bar) => {
        const selected = bar.key === chosen;
        const drawing = (
          <>
            <Svg aria-hidden width="100%" height={HEIGHT}>
              <Rect
                x="20%"
                width="60%"
                y={depthOf(Math.max(0, bar.value))}
                height={Math.abs(depthOf(bar.value) - depthOf(0))}
                fill={selected || !onChoose ? colors.olive : colors.gold}
                stroke={colors.olive}
                strokeWidth={strokes.outline}
                strokeLinejoin="round"
              />
            </Svg>
            <Text
              variant="caption"
              align="center"
              strong={selected}
              tone={selected ? 'plain' : 'muted'}
              numberOfLines={1}
              maxScale={LARGEST_TICK_SCALE}
            >
              {bar.tick}
            </Text>
          </>
        );
        return onChoose ? (
          <Touchable
            key={bar.key}
            role="radio"
            aria-checked={selected}
            aria-label={bar.label}
            onPress={() => onChoose(bar.key)}
            style={[styles.column, selected && styles.chosen]}
          >
            {drawing}
          </Touchable>
        ) : (
          <View key={bar.key} accessible role="img" aria-label={bar.label} style={styles.column}>
            {drawing}
          </View>
        );
      })}
      <View style={[styles.zero, { top: space.sm + depthOf(0) - strokes.outline / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: space.xs, paddingVertical: space.sm, borderRadius: radii.control },
  zero: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: strokes.outline,
    backgroundColor: colors.olive,
    pointerEvents: 'none',
  },
  chosen: { backgroundColor: colors.cream },
});
