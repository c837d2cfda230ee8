import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { Card, Text } from '@/components/ui';

export function FigureCard({
  label,
  amountIdr,
  hint,
}: {
  label: string;
  amountIdr: number;
  hint?: string;
}): ReactElement {
  return (
    <Card fill variant="outlined" gap="xxs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text strong>{formatRupiah(amountIdr)}</Text>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}
