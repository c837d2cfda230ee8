import { useIsFocused } from '@react-navigation/native';
import type { Paged } from '@sesafar/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { goBack, useWide } from '@/components/ui';
import { useShortcuts } from '@/hooks/console/use-shortcuts';

export interface OpenItem {
  id: string | undefined;
  choose: (id: string | undefined) => void;
}

interface OpenItemOptions {
  /** The rows on show, where they are not all of the query's. */
  items?: readonly { id: string }[];
  searched?: string;
  /** Leaves a desk's detail empty until something is chosen. */
  waits?: boolean;
}

/**
 * Which of a list's items is open, kept in the link as `?id=`. On a phone it is a screen of its own, so Back closes it.
 * A desk opens the first by itself, and moves on J and K.
 */
export function useOpenItem(
  query: UseInfiniteQueryResult<Paged<{ id: string }>>,
  { items = query.data?.items ?? [], searched, waits }: OpenItemOptions,
): OpenItem {
  const [wide, focused, pathname] = [useWide(), useIsFocused(), usePathname()];
  const params = useLocalSearchParams<{ id?: string }>();
  const id = params.id || undefined;
  const index = items.findIndex((item) => item.id === id);

  function choose(chosen: string | undefined): void {
    if (wide || (chosen && id)) router.setParams({ id: chosen });
    else if (chosen) router.push({ pathname, params: { ...params, id: chosen } });
    else if (id) goBack(pathname);
  }

  const move = (by: 1 | -1) => (): void => choose(items[index + by]?.id ?? id);
  useShortcuts({ j: move(1), k: move(-1) });

  // The router writes to whichever screen is in front.
  const chooseUnasked = useEffectEvent((chosen: string | undefined) => void (wide && focused && choose(chosen)));
  const firstId =
    id || waits || !wide || !focused || query.isFetching || query.isPlaceholderData ? undefined : items[0]?.id;
  useEffect(() => {
    if (firstId) chooseUnasked(firstId);
  }, [firstId]);

  // What was open before a search could be taken for what it found.
  const lastSearched = useRef(searched);
  useEffect(() => {
    if (lastSearched.current !== searched) chooseUnasked(undefined);
    lastSearched.current = searched;
  }, [searched]);

  const { fetchNextPage } = query;
  const nearsEnd = query.hasNextPage && !query.isFetching && !query.isError && index >= items.length - 2;
  useEffect(() => {
    if (nearsEnd) void fetchNextPage();
  }, [nearsEnd, fetchNextPage]);

  return { id, choose };
}
