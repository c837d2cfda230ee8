import { colors, radii, sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';

interface NumberBadgeProps {
  number: number | string;
  /** A tick takes the number's place. */
  done?: boolean;
  /** Solid and small, for the steps of an instruction and the marks on a drawing. */
  small?: boolean;
}

export function NumberBadge({ number, done, small }: NumberBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, small && styles.small, (done || small) && styles.solid]}>
      {done ? (
        <Icon name="checkmark" tone="inverse" />
      ) : (
        <Text variant="label" tone={small ? 'inverse' : 'plain'} maxScale={1}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cream,
  },
  small: { width: space.xl, height: space.xl },
  solid: { backgroundColor: colors.olive },
});
