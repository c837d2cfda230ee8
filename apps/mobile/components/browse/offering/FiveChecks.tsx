import type { Offering, Slot } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Icon, ListRow, Section, Text } from '@/components/ui';
import { fiveChecks } from '@/lib/browse/five-checks';

export function FiveChecks({ offering, slot }: { offering: Offering; slot: Slot | undefined }): ReactElement {
  const { t } = useTranslation('trust', { keyPrefix: 'fiveChecks' });
  return (
    <Section title={t('title')} hint={t('hint')}>
      <CardList role="group" aria-label={t('title')}>
        {fiveChecks(offering, slot).map(({ name, sure, detail }) => (
          <ListRow
            key={name}
            leading={
              <Icon name={sure ? 'shield-checkmark' : 'help-circle'} size="lg" tone={sure ? 'good' : 'waiting'} />
            }
            title={t(`names.${name}`)}
            subtitle={
              <Text variant="small" tone={sure ? 'muted' : 'waiting'}>
                {detail}
              </Text>
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
