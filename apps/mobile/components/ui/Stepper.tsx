import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  label,
  hint,
  value,
  onChange,
  min = 1,
  max = Infinity,
  step = 1,
  format = String,
}: StepperProps): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <Row role="group" aria-label={label} gap="xs">
      <Column grow gap="xxs">
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <IconButton
        variant="cream"
        icon="remove"
        size="md"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text strong align="center" aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        variant="cream"
        icon="add"
        size="md"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: sizes.pill, flexShrink: 0 } });
