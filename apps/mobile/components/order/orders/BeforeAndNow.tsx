import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '@/components/ui';
import type { TermChange } from '@/lib/order/term-changes';

interface BeforeAndNowProps extends Omit<TermChange, 'label'> {
  label?: string;
  /** What it said before is what was bought. */
  promised?: boolean;
}

export function BeforeAndNow({ label, before, now, promised }: BeforeAndNowProps): ReactElement {
  const { t } = useTranslation('checkout', { keyPrefix: 'changed' });
  return (
    <Column gap="xxs" paddingY="sm">
      {label ? <Text variant="label">{label}</Text> : null}
      <Text variant="small" tone="muted">
        {t(promised ? 'promised' : 'before', { text: before.join('; ') || t('nothing') })}
      </Text>
      <Text variant="small" strong>
        {t('now', { text: now.join('; ') || t('removed') })}
      </Text>
    </Column>
  );
}
