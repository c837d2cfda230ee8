import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate, FeeTier } from '@sesafar/rules';
import { FeeTiers } from '@/components/browse/terms/SaleTerms';
import { Card, IconText, Section, Text } from '@/components/ui';

interface PolicyProps {
  note: string;
  tiers?: readonly FeeTier[];
  /** Turns the tiers into dates. */
  startDate?: CalendarDate;
}

export function Policy({ note, tiers = [], startDate }: PolicyProps): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'policy' });
  return (
    <Section title={t('title')}>
      <Card variant="pale">
        <IconText variant="label" tone="plain" icon="refresh-circle" iconTone="good">
          {t('beforeConfirmed')}
        </IconText>
        <Text variant="small" tone="muted">
          {t(note || tiers.length > 0 ? 'afterConfirmed' : 'none')}
        </Text>
        <FeeTiers tiers={tiers} startDate={startDate} />
        {note ? <Text variant="small">{note}</Text> : null}
      </Card>
    </Section>
  );
}
