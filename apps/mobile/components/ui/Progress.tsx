import { colors, radii, sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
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
              maxScale={1.4}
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
    // In a browser, Paper's bar takes the whole height of its parent.
    <View style={styles.bar}>
      <PaperProgressBar
        progress={percent / 100}
        aria-label={label}
        aria-busy={false}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.bar}
        fillStyle={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progress, borderRadius: radii.round, backgroundColor: colors.rule },
  fill: { borderRadius: radii.round },
  done: { backgroundColor: colors.olive },
});
