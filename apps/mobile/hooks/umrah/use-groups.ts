import { useCallback } from 'react';
import type { Output, RouteName } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@sesafar/rules';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '@/hooks/use-api';
import { usePollingWithoutSocket } from '@/hooks/use-polling';
import { useUser } from '@/hooks/use-session';
import { queryKeyOf } from '@/lib/query-client';
import { withSheet } from '@/lib/umrah/roll-sheets';
import { useRollSheets } from '@/stores/roll-sheets';

type GroupChange =
  'removeGroupMember' | { [Name in RouteName]: Output<Name> extends Output<'joinGroup'> ? Name : never }[RouteName];

/** Whole, with members and meeting points, so that one saved answer serves every group offline. Unsent marks show as made. */
export function useGroups(): ApiQuery<'listGroups'> {
  const sheets = useRollSheets((waiting) => waiting.sheets);
  const select = useCallback(
    (page: Output<'listGroups'>) => ({ ...page, items: page.items.map((group) => sheets.reduce(withSheet, group)) }),
    [sheets],
  );
  const user = useUser();
  return useApiQuery('listGroups', undefined, {
    // A departure's leader hears nothing of its orders, so no event says that someone has booked or withdrawn.
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ departure, ownerId }) => departure && ownerId === user?.id) && MINUTE_MS,
    ...usePollingWithoutSocket(),
    enabled: user !== null,
    select,
  });
}

/** The group of each order that the user owns or follows, under that order's id. */
export function useOrderGroups(): ApiQuery<'listOrderGroups'> {
  return useApiQuery('listOrderGroups', undefined, { ...usePollingWithoutSocket(), enabled: useUser() !== null });
}

/** Stays pending until the screen shows the change. */
export function useGroupChange<Name extends GroupChange>(name: Name): ApiMutation<Name> {
  const queryClient = useQueryClient();
  return useApiMutation(name, {
    onSuccess: () =>
      queryClient.refetchQueries({ queryKey: queryKeyOf('listGroups', undefined) }, { cancelRefetch: false }),
  });
}
