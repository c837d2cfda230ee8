import type { Input, RouteName } from '@sesafar/contract';
import { type ApiList, type ApiMutation, type ApiQuery, useApiList, useApiMutation, useApiQuery } from './use-api';

const articles = ['listAllArticles', 'getAnyArticle', 'listArticles', 'getArticle', 'listSavedArticles'] as const;

const changedBy = {
  createArticle: articles,
  updateArticle: articles,
  deleteArticle: articles,
  addVideo: ['listVideos'],
  updateVideo: ['listVideos'],
  deleteVideo: ['listVideos'],
  addEmergencyNumber: ['listEmergencyNumbers'],
  updateEmergencyNumber: ['listEmergencyNumbers'],
  deleteEmergencyNumber: ['listEmergencyNumbers'],
  setExchangeRate: ['listExchangeRates'],
  updateOperatorSettings: ['getOperatorSettings', 'listOfferings', 'getOffering'],
} as const satisfies Partial<Record<RouteName, readonly RouteName[]>>;

export function useContentChange<Name extends keyof typeof changedBy>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: changedBy[name] });
}

export function useAllArticles(filters: Input<'listAllArticles'>): ApiList<'listAllArticles'> {
  return useApiList('listAllArticles', filters, { keepPrevious: true });
}

/** Never from the cache, so that an edit does not start from a text that another admin has changed since. */
export function useArticleToEdit(id: string): ApiQuery<'getAnyArticle'> {
  return useApiQuery('getAnyArticle', { id }, { refetchOnMount: 'always' });
}

export function useVideoPreview(): ApiMutation<'previewVideo'> {
  return useApiMutation('previewVideo');
}

export function useOperatorSettings(): ApiQuery<'getOperatorSettings'> {
  return useApiQuery('getOperatorSettings');
}
