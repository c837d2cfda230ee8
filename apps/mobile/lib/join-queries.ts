import type { QueryState } from '@/lib/query-state';

/** Several queries as one, for a screen whose `data` is worked out from them all. */
export function joinQueries<Data>(queries: readonly QueryState[], data: Data | undefined): QueryState<Data> {
  return {
    data,
    error: queries.find(({ error }) => error)?.error ?? null,
    fetchStatus: queries.find(({ fetchStatus }) => fetchStatus !== 'idle')?.fetchStatus ?? 'idle',
    dataUpdatedAt: Math.min(...queries.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
