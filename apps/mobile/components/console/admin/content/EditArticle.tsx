import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { NotLoaded, SkeletonText } from '@/components/ui';
import { useArticleToEdit } from '@/hooks/console/admin/use-content';
import { ARTICLE_LIST, ArticleEditor } from './ArticleEditor';

function SavedArticle({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('content');
  const article = useArticleToEdit(id);
  if (article.data && article.isFetchedAfterMount) return <ArticleEditor article={article.data} />;
  return (
    <ConsolePage worksOffline title={t('articles.edit')} back={ARTICLE_LIST}>
      <NotLoaded query={article} skeleton={<SkeletonText lines={10} />} />
    </ConsolePage>
  );
}

export function EditArticle(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <ArticleEditor /> : <SavedArticle key={id} id={id} />;
}
