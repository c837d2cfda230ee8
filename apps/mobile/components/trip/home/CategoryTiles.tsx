import { widths } from '@sesafar/design-tokens';
import { categories } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryArt } from '@/assets/art';
import { Card, Column, Divider, Grid, Picture, Section, Text, useLargeText } from '@/components/ui';

export function CategoryTiles(): ReactElement {
  const { t } = useTranslation(['home', 'catalog']);
  const aspectRatio = useLargeText() ? 5 / 2 : 3 / 2;
  return (
    <Section title={t('bookService')}>
      <Grid minItemWidth={widths.smallTile} maxColumns={categories.length} gap="sm">
        {categories.map((category) => (
          <Card
            key={category}
            variant="outlined"
            padding="none"
            gap="none"
            fill
            onPress={() => router.navigate({ pathname: '/services', params: { category } })}
          >
            <Picture source={categoryArt[category]} aspectRatio={aspectRatio} radius="none" />
            <Divider strong />
            <Column paddingY="sm">
              <Text variant="tile" align="center">
                {t(`catalog:categories.${category}`)}
              </Text>
            </Column>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}
