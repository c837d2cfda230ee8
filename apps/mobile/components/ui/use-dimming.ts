import { colors, opacities } from '@sesafar/design-tokens';
import { useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

interface PressProps {
  rippleColor: string;
  onPressIn: () => void;
  onPressOut: () => void;
}

/** Makes one of Paper's buttons dim under a finger, as `Touchable` does, in place of Material's ripple. */
export function useDimming(): [PressProps, ViewStyle | undefined] {
  const [pressed, setPressed] = useState(false);
  return [
    { rippleColor: colors.clear, onPressIn: () => setPressed(true), onPressOut: () => setPressed(false) },
    pressed ? styles.pressed : undefined,
  ];
}

const styles = StyleSheet.create({ pressed: { opacity: opacities.pressed } });
