import { colors, radii, sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ProgressStepsProps {
  /** What is progressing, for screen readers. */
  label: string;
  done: number;
  total: number;
  /** Written under the steps, the latest one in bold. */
  names?: readonly string[];
}

export function ProgressSteps({ label, done, total, names }: ProgressStepsProps): ReactElement {
  return (
    <Row
      gap="xs"
      align="start"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      {Array.from({ length: total }, (_, step) => (
        <Column key={step} grow gap="xs">
          <View style={[styles.bar, step < done && styles.done]} />
          {names && (
            <Text
              variant="small"
              align="center"
              strong={step === done - 1}
              tone={step === done - 1 ? 'plain' : 'muted'}
            >
              {names[step]}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.bar, styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progress, borderRadius: radii.round, backgroundColor: colors.rule },
  done: { backgroundColor: colors.olive },
});
