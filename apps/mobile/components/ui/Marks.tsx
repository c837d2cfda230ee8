import { colors, iconSizes, radii, sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { RadioButton, Switch } from 'react-native-paper';
import { Icon } from './Icon';
import { useLargeText } from './use-text-scale';

/** Paper's ring fills its 20 points, where the icons beside it leave a margin. */
const RING_SCALE = 0.85;
const LARGE_TEXT_SCALE = 1.5;

/** One of Paper's controls as a picture only. What is around it takes the press, the focus and the role. */
function Mark({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <View aria-hidden {...(Platform.OS === 'web' && { inert: true })} style={[styles.mark, style]}>
      {children}
    </View>
  );
}

interface MarkProps {
  on: boolean;
  disabled?: boolean;
}

export function RadioMark({ on, disabled }: MarkProps): ReactElement {
  const scale = useLargeText() ? LARGE_TEXT_SCALE : 1;
  const side = iconSizes.md * scale;
  return (
    <Mark style={[styles.radio, { width: side, height: side, transform: [{ scale: RING_SCALE * scale }] }]}>
      <RadioButton.Android
        value=""
        status={on ? 'checked' : 'unchecked'}
        disabled={disabled}
        color={colors.text}
        uncheckedColor={colors.text}
      />
    </Mark>
  );
}

/** The phone's own switch. A browser's has a track thinner than its thumb, so a full one is drawn behind it. */
export function SwitchMark({ on, disabled }: MarkProps): ReactElement {
  if (Platform.OS !== 'web') {
    return (
      <Mark>
        <Switch value={on} disabled={disabled} style={styles.phoneSwitch} />
      </Mark>
    );
  }
  return (
    <Mark style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <Switch
        value={on}
        color={colors.white}
        thumbColor={colors.white}
        trackColor={{ true: colors.clear, false: colors.clear }}
      />
      {on && (
        <View style={styles.tick}>
          <Icon name="checkmark" size="xs" />
        </View>
      )}
    </Mark>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
  radio: centred,
  phoneSwitch: { alignSelf: 'flex-start' },
  track: { width: sizes.target, padding: space.xs, borderRadius: radii.round, backgroundColor: colors.disabled },
  on: { backgroundColor: colors.olive },
  disabled: { backgroundColor: colors.rule },
  tick: { ...centred, position: 'absolute', right: space.xs, width: sizes.badge, height: sizes.badge },
});
