import { useCallback } from 'react';
import type { Output, RouteName } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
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
  return useApiQuery('listGroups', undefined, { ...usePollingWithoutSocket(), enabled: useUser() !== null, select });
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
