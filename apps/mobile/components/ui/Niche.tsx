import { colors, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from './Icon';

const [WIDTH, HEIGHT] = [176, 104];
const ARCH = 'M50 103V52C50 26 76 20 88 2C100 20 126 26 126 52V103';
const INNER_ARCH = 'M57 103V53C57 32 77 27 88 13C99 27 119 32 119 53V103';
const SIDE_ARCHES =
  'M12 103V76C12 65 23 63 28 55C33 63 44 65 44 76V103ZM132 103V76C132 65 143 63 148 55C153 63 164 65 164 76V103Z';
const STARS = 'M32 26l2 5 5 2-5 2-2 5-2-5-5-2 5-2zM138 14l1.5 3.5 3.5 1.5-3.5 1.5-1.5 3.5-1.5-3.5-3.5-1.5 3.5-1.5z';

/** An icon in the arch of the seal. */
export function Niche({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={SIDE_ARCHES} fill={colors.rule} />
        <Path d={STARS} fill={colors.gold} />
        <Path d={ARCH} fill={colors.cream} stroke={colors.olive} strokeWidth={strokes.outline} strokeLinejoin="round" />
        <Path d={INNER_ARCH} fill={colors.pale} stroke={colors.gold} strokeWidth={strokes.hairline} />
        <Path
          d={`M1 ${HEIGHT - 1}H${WIDTH - 1}`}
          stroke={colors.olive}
          strokeWidth={strokes.outline}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size="xl" tone="olive" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: 0, right: 0, bottom: space.xl, alignItems: 'center' },
});
