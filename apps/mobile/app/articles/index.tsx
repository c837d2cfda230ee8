import { widths } from '@sesafar/design-tokens';
import { articleKinds } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleRow, ArticleTile } from '@/components/browse/articles/ArticleCards';
import { ChoiceChips, EmptyState, IconButton, Page, PagedList, SkeletonRows, useWide } from '@/components/ui';
import { useArticles } from '@/hooks/browse/use-articles';

const shelves = ['all', ...articleKinds] as const;

export default function ArticlesScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const wide = useWide();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = articleKinds.find((each) => each === params.kind);
  const feed = useArticles(kind);
  return (
    <Page
      title={t('title')}
      width="wide"
      scroll={false}
      query={feed}
      actions={
        <IconButton icon="bookmark-outline" label={t('saved.title')} onPress={() => router.push('/articles/saved')} />
      }
      band={
        <ChoiceChips
          label={t('title')}
          options={shelves.map((value) => ({ value, label: t(`shelves.${value}`) }))}
          value={kind ?? 'all'}
          onChange={(shelf) => router.setParams({ kind: shelf === 'all' ? undefined : shelf })}
        />
      }
    >
      <PagedList
        key={kind}
        query={feed}
        minItemWidth={wide ? 2 * widths.tile : undefined}
        skeleton={<SkeletonRows picture count={6} />}
        renderItem={(article, index) =>
          wide || index === 0 || kind === 'experience' ? (
            <ArticleTile article={article} />
          ) : (
            <ArticleRow article={article} />
          )
        }
        empty={<EmptyState icon="newspaper-outline" title={t('empty.title')} body={t('empty.body')} />}
      />
    </Page>
  );
}
