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
export function Touchable({ children, style, onPress, role = 'button', ...rest }: TouchableProps): ReactElement {
  // In a browser the space bar presses only buttons, though it is also how a checkbox is ticked.
  const onKeyDown = (event: { key?: string; preventDefault: () => void }): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <TouchableRipple
      role={role}
      {...(role !== 'button' && !rest.disabled && { onKeyDown })}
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
