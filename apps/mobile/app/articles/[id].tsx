import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleActions } from '@/components/browse/articles/ArticleActions';
import { ArticleCover, COVER_SHAPE } from '@/components/browse/articles/ArticleCover';
import { ArticleText } from '@/components/browse/articles/ArticleText';
import { ReadNext } from '@/components/browse/articles/ReadNext';
import { Column, Loaded, Page, Skeleton, SkeletonText, useWide } from '@/components/ui';
import { useArticle } from '@/hooks/browse/use-articles';

const skeleton = (
  <Column>
    <Skeleton aspectRatio={COVER_SHAPE} />
    <SkeletonText lines={8} />
  </Column>
);

export default function ArticleScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const wide = useWide();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useArticle(id)} page={{ title: t('kinds.article'), back: '/articles' }} skeleton={skeleton}>
      {(article) => {
        const cover = (
          <ArticleCover article={article} quality="full" aspectRatio={COVER_SHAPE} radius={wide ? 'banner' : 'none'} />
        );
        return (
          <Page
            title={t(`kinds.${article.kind}`)}
            back="/articles"
            ground="white"
            hero={!wide && cover}
            actions={<ArticleActions article={article} />}
          >
            {wide && cover}
            <ArticleText article={article} />
            <ReadNext after={article} />
          </Page>
        );
      }}
    </Loaded>
  );
}
