import { useEffect } from 'react';
import { HOUR_MS, type ArticleKind } from '@sesafar/rules';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { type ApiList, type ApiQuery, useApi, useApiList, useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useWatchForNews } from '@/hooks/use-on-screen';
import { useUser } from '@/hooks/use-session';
import { i18n } from '@/lib/i18n';
import { invalidateRoutes, queryKeyOf } from '@/lib/query-client';
import { toastError } from '@/lib/toast-error';

export function useArticles(kind?: ArticleKind): ApiList<'listArticles'> {
  const queryClient = useQueryClient();
  // The server puts the reader's language first.
  useEffect(() => {
    const reorder = (): void => void invalidateRoutes(queryClient, ['listArticles']);
    i18n.on('languageChanged', reorder);
    return () => i18n.off('languageChanged', reorder);
  }, [queryClient]);
  return useApiList('listArticles', { kind }, useWatchForNews());
}

export function useArticle(id: string): ApiQuery<'getArticle'> {
  return useApiQuery('getArticle', { id });
}

/** Also fetches each one's text, so that what was saved on another device opens offline on this one. */
export function useSavedArticles(): ApiQuery<'listSavedArticles'> {
  const api = useApi();
  const saved = useApiQuery('listSavedArticles');
  useQueries({
    queries: (saved.data?.items ?? []).map(({ id }) => ({
      queryKey: queryKeyOf('getArticle', { id }),
      queryFn: () => api.getArticle({ id }),
      staleTime: HOUR_MS,
    })),
  });
  return saved;
}

/** The bookmark turns at once, and turns back if the server refuses. */
export function useBookmark(id: string, onSaved: () => void): { saved: boolean; toggle: () => void } {
  const list = useApiQuery('listSavedArticles', undefined, { enabled: useUser() !== null });
  const listed = list.data?.items.some((article) => article.id === id) ?? false;
  const options = { onError: toastError, onSuccess: () => list.refetch({ cancelRefetch: false }) };
  const [save, unsave] = [useApiMutation('saveArticle', options), useApiMutation('unsaveArticle', options)];
  if (save.isPending || unsave.isPending) return { saved: save.isPending, toggle: () => undefined };
  return {
    saved: listed,
    toggle: () => (listed ? unsave.mutate({ id }) : save.mutate({ id }, { onSuccess: onSaved })),
  };
}
