import type { ReactElement } from 'react';
import { Column, IconButton, Row, Text } from '@/components/ui';

interface DatePagerProps {
  title: string;
  hijri: string;
  labels: { previous: string; next: string };
  onStep: (by: -1 | 1) => void;
}

/** A day or a month in both calendars, between two arrows. */
export function DatePager({ title, hijri, labels, onStep }: DatePagerProps): ReactElement {
  return (
    <Row gap="none">
      <IconButton icon="chevron-back" label={labels.previous} onPress={() => onStep(-1)} />
      <Column grow gap="none" aria-live="polite">
        <Text strong align="center" level={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {hijri}
        </Text>
      </Column>
      <IconButton icon="chevron-forward" label={labels.next} onPress={() => onStep(1)} />
    </Row>
  );
}
