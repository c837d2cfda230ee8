import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { QueryState } from '@/lib/query-state';

/** Reads a list to its end, for a screen that counts or compares its items. Only for lists that have a limit. */
export function useWholeList<Item>(list: UseInfiniteQueryResult<{ items: Item[] }>): QueryState<Item[]> {
  const { data, error, fetchStatus, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } = list;
  const due = hasNextPage && fetchStatus === 'idle' && !error;
  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, dataUpdatedAt, fetchNextPage]);
  return { data: data?.items, error, fetchStatus, dataUpdatedAt, refetch };
}
