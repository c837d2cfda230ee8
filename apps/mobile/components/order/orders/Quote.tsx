import type { ReactElement } from 'react';
import { Card, Text } from '@/components/ui';

/** Someone's own words, under a line that says whose they are. */
export function Quote({ from, text }: { from: string; text: string }): ReactElement {
  return (
    <Card variant="pale" padding="sm" gap="xxs">
      <Text variant="caption" tone="muted">
        {from}
      </Text>
      <Text variant="small" selectable>
        {text}
      </Text>
    </Card>
  );
}
