import { articleKinds } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleRow } from '@/components/browse/articles/ArticleCards';
import { ConsoleHeading } from '@/components/console/ConsolePage';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { EmptyState, PagedList, SearchField, SkeletonRows } from '@/components/ui';
import { useAllArticles } from '@/hooks/console/admin/use-content';
import { ARTICLE_LIST } from './ArticleEditor';
import { ArticleStateTag } from './ArticleStateTag';
import { ContentPage } from './ContentPage';

const shelves = ['drafts', ...articleKinds] as const;
const edit = (id: string): void => router.push(`${ARTICLE_LIST}/${id}`);

export function AllArticles(): ReactElement {
  const { t } = useTranslation(['content', 'articles']);
  const [shelf, setShelf] = useLinkedChoice('show', shelves);
  const [q, search] = useSearch();
  const articles = useAllArticles({ q, drafts: shelf === 'drafts', kind: articleKinds.find((kind) => kind === shelf) });
  const heading = {
    title: t('articles.title'),
    action: { label: t('articles.add'), icon: 'add', onPress: () => edit('new') },
  } as const;

  return (
    <ContentPage {...heading} scroll={false} query={articles}>
      <PagedList
        query={articles}
        gap="sm"
        header={
          <>
            <ConsoleHeading {...heading} />
            <SearchField label={t('articles.search')} {...search} />
            <ViewChips
              withAll
              views={shelves}
              labelOf={(name) => t(name === 'drafts' ? 'articles.drafts' : `articles:shelves.${name}`)}
              value={shelf}
              onChange={setShelf}
            />
          </>
        }
        skeleton={<SkeletonRows picture />}
        renderItem={(article) => (
          <ArticleRow article={article} onPress={() => edit(article.id)}>
            <ArticleStateTag publishedAt={article.publishedAt} />
          </ArticleRow>
        )}
        empty={<EmptyState icon="newspaper-outline" title={t('articles.empty')} body={t('articles.emptyBody')} />}
      />
    </ContentPage>
  );
}
