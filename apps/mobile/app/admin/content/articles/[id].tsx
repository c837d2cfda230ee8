import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { ARTICLE_LIST, ArticleEditor } from '@/components/content/ArticleEditor';
import { ContentPage } from '@/components/content/ContentPage';
import { NotLoaded, SkeletonText } from '@/components/ui';
import { useArticleToEdit } from '@/hooks/use-content';
import { useArticleDrafts } from '@/stores/article-drafts';

function SavedArticle({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('content');
  const article = useArticleToEdit(id);
  if (article.data && article.isFetchedAfterMount) return <ArticleEditor article={article.data} />;
  return (
    <ContentPage worksOffline title={t('articles.edit')} back={ARTICLE_LIST} width="wide">
      <NotLoaded query={article} skeleton={<SkeletonText lines={10} />} />
    </ContentPage>
  );
}

export default function ArticleEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const restored = useArticleDrafts((store) => store.restored);
  return (
    <RequireAccount roles={['admin']}>
      {restored && (id === 'new' ? <ArticleEditor /> : <SavedArticle key={id} id={id} />)}
    </RequireAccount>
  );
}
