import type { Input } from '@sesafar/contract';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';

export function useAllArticles(filters: Input<'listAllArticles'>): ApiList<'listAllArticles'> {
  return useApiList('listAllArticles', filters, { keepPrevious: true });
}

/** Never from the cache, so that an edit does not start from a text that another admin has changed since. */
export function useArticleToEdit(id: string): ApiQuery<'getAnyArticle'> {
  return useApiQuery('getAnyArticle', { id }, { refetchOnMount: 'always' });
}

export function useOperatorSettings(): ApiQuery<'getOperatorSettings'> {
  return useApiQuery('getOperatorSettings');
}
