import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentParts } from '@/components/console/admin/content/use-content-parts';
import { Grid, IconTile, Section } from '@/components/ui';

/** The content that a new operator has yet to give pilgrims. */
export function SetUp(): ReactElement | null {
  const { t } = useTranslation('admin', { keyPrefix: 'overview' });
  const lacking = useContentParts().filter((part) => part.lacking);
  if (lacking.length === 0) return null;
  return (
    <Section title={t('setUp')} hint={t('setUpHint')}>
      <Grid maxColumns={5}>
        {lacking.map(({ href, icon, title, summary }) => (
          <IconTile key={href} icon={icon} title={title} subtitle={summary} onPress={() => router.push(href)} />
        ))}
      </Grid>
    </Section>
  );
}
