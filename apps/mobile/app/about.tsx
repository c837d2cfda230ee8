import { sizes } from '@sesafar/design-tokens';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { art } from '@/assets/art';
import { CardList, Column, Page, Picture, Section, Text } from '@/components/ui';

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation(['about', 'shell']);
  return (
    <Page worksOffline title={t('title')} back="/dashboard">
      <Column align="center" gap="xs">
        <Picture source={art.seal} size={sizes.seal} radius="round" />
        <Text variant="hero">{t('shell:appName')}</Text>
        <Text variant="label" tone="muted" selectable>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
        <Text align="center">{t('meaning')}</Text>
      </Column>
      <Section title={t('sources')}>
        <CardList>
          {Object.values(t('credits', { returnObjects: true })).map(({ title, body }) => (
            <Column key={title} gap="xxs" paddingY="md">
              <Text strong>{title}</Text>
              <Text variant="small" tone="muted" selectable>
                {body}
              </Text>
            </Column>
          ))}
        </CardList>
      </Section>
    </Page>
  );
}
