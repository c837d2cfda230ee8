import { colors, radii, sizes, strokes } from '@sesafar/design-tokens';
import { initialsOf } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  /** White and outlined, as on a banner. */
  large?: boolean;
  tone?: Tone;
}

export function IconDisc({ icon, large, tone = 'olive' }: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, large && [styles.large, styles.white]]}>
      <Icon name={icon} size={large ? 'xl' : 'md'} tone={tone} />
    </View>
  );
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      {initials ? (
        <Text variant={large ? 'amount' : 'body'} strong maxScale={1}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" tone="olive" size={large ? 'xl' : 'md'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cream,
  },
  large: { width: sizes.discLarge, height: sizes.discLarge, borderWidth: strokes.outline, borderColor: colors.olive },
  white: { backgroundColor: colors.white },
});
