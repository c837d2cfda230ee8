import { sizes } from '@sesafar/design-tokens';
import { APP_VERSION } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { art } from '@/assets/art';
import { CardList, Column, ListRow, Page, Picture, Section, Text } from '@/components/ui';
import { useLegalPages } from '@/hooks/account/use-legal-pages';

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation(['about', 'privacy', 'shell']);
  const legalPages = useLegalPages();
  return (
    <Page worksOffline title={t('title')} back="/dashboard">
      <Column align="center" gap="xs">
        <Picture source={art.seal} size={sizes.seal} radius="round" />
        <Text variant="hero">{t('shell:appName')}</Text>
        <Text variant="label" tone="muted" selectable>
          {t('version', { version: APP_VERSION })}
        </Text>
        <Text align="center">{t('meaning')}</Text>
      </Column>
      <CardList>
        {legalPages.map((page) => (
          <ListRow key={page.title} {...page} />
        ))}
        <ListRow icon="trash" title={t('privacy:deletion.title')} onPress={() => router.navigate('/delete-account')} />
      </CardList>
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
