import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconText, Section, Text } from '@/components/ui';

export function Policy({ note }: { note: string }): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'policy' });
  return (
    <Section title={t('title')}>
      <Card variant="pale">
        <IconText variant="label" tone="plain" icon="refresh-circle" iconTone="good">
          {t('beforeConfirmed')}
        </IconText>
        <Text variant="small" tone="muted">
          {t(note ? 'afterConfirmed' : 'none')}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Card>
    </Section>
  );
}
