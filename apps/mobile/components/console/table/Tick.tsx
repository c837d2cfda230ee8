import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';

const marks = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' } as const;

interface TickProps {
  label: string;
  value: boolean | 'mixed';
  onPress: () => void;
}

/** A checkbox whose row says what it is for. */
export function Tick({ label, value, onPress }: TickProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={value} onPress={onPress} style={styles.target}>
      <Icon name={marks[`${value}`]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
