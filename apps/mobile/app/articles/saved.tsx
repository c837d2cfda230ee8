import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { ArticleRow } from '@/components/browse/articles/ArticleCards';
import { EmptyState, Page, PagedList, SkeletonRows } from '@/components/ui';
import { useSavedArticles } from '@/hooks/browse/use-articles';

function SavedArticles(): ReactElement {
  const { t } = useTranslation('articles', { keyPrefix: 'saved' });
  const saved = useSavedArticles();
  const browse = { label: t('browse'), onPress: () => router.dismissTo('/articles?kind=experience') };
  return (
    <Page title={t('title')} back="/articles" scroll={false} query={saved}>
      <PagedList
        query={saved}
        skeleton={<SkeletonRows picture />}
        renderItem={(article) => <ArticleRow article={article} />}
        empty={<EmptyState icon="bookmark-outline" title={t('empty')} body={t('how')} action={browse} />}
      />
    </Page>
  );
}

export default function SavedArticlesScreen(): ReactElement {
  return (
    <RequireAccount>
      <SavedArticles />
    </RequireAccount>
  );
}
