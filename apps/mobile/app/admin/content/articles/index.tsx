import { articleKinds } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { ArticleRow } from '@/components/articles/ArticleCards';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { ARTICLE_LIST } from '@/components/content/ArticleEditor';
import { ArticleStateTag } from '@/components/content/ArticleStateTag';
import { ContentPage } from '@/components/content/ContentPage';
import { ConsoleHeading } from '@/components/console/ConsolePage';
import { ChoiceChips, EmptyState, PagedList, SearchField, SkeletonRows, useWide } from '@/components/ui';
import { useAllArticles } from '@/hooks/use-content';

const TYPING_PAUSE_MS = 300;
const shelves = ['all', 'drafts', ...articleKinds] as const;
const edit = (id: string): void => router.push(`${ARTICLE_LIST}/${id}`);

function Articles(): ReactElement {
  const { t } = useTranslation(['content', 'articles']);
  const wide = useWide();
  const [shelf, setShelf] = useState<(typeof shelves)[number]>('all');
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search, TYPING_PAUSE_MS);
  const articles = useAllArticles({ q, drafts: shelf === 'drafts', kind: articleKinds.find((kind) => kind === shelf) });
  const heading = {
    title: t('articles.title'),
    action: { label: t('articles.add'), icon: 'add', onPress: () => edit('new') },
  } as const;
  const options = shelves.map((value) => ({
    value,
    label: t(value === 'drafts' ? 'articles.drafts' : `articles:shelves.${value}`),
  }));
  return (
    <ContentPage {...heading} scroll={false} query={articles}>
      <PagedList
        query={articles}
        gap="sm"
        header={
          <>
            {wide && <ConsoleHeading {...heading} />}
            <SearchField label={t('articles.search')} maxLength={100} value={search} onChange={setSearch} />
            <ChoiceChips scroll label={t('kind')} options={options} value={shelf} onChange={setShelf} />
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

export default function AllArticlesScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Articles />
    </RequireAccount>
  );
}
