import { sizes, widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleRow } from '@/components/browse/articles/ArticleCards';
import { Grid, Loaded, Rail, Section, SkeletonRows, useWide } from '@/components/ui';
import { useArticles } from '@/hooks/browse/use-articles';

const SHOWN = 6;
const ROW_WIDTH = widths.card + sizes.thumbnail;

export function LatestArticles(): ReactElement | null {
  const { t } = useTranslation(['articles', 'home']);
  const wide = useWide();
  const latest = useArticles();
  if (latest.data ? latest.data.items.length === 0 : latest.isPaused) return null;
  const seeAll = { label: t('home:seeAll'), accessibilityLabel: t('seeAll'), onPress: () => router.push('/articles') };
  return (
    <Section title={t('latest')} action={seeAll}>
      <Loaded query={latest} skeleton={<SkeletonRows picture count={1} />}>
        {({ items }) => {
          const rows = items.slice(0, SHOWN).map((article) => <ArticleRow key={article.id} brief article={article} />);
          return wide ? (
            <Grid minItemWidth={ROW_WIDTH} maxColumns={3}>
              {rows}
            </Grid>
          ) : (
            <Rail itemWidth={ROW_WIDTH}>{rows}</Rail>
          );
        }}
      </Loaded>
    </Section>
  );
}
