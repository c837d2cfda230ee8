import { colors, opacities } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends ViewProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

/** Anything that can be pressed. It dims under a finger, and is a button unless given a role. */
export function Touchable({ children, style, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      rippleColor={colors.clear}
      onPress={onPress && (() => onPress())}
      {...rest}
      style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: opacities.hovered },
  pressed: { opacity: opacities.pressed },
});
