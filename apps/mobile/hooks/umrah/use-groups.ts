import type { Output, RouteName } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { queryKeyOf } from '@/lib/query-client';

type GroupChange =
  'removeGroupMember' | { [Name in RouteName]: Output<Name> extends Output<'joinGroup'> ? Name : never }[RouteName];

/** Whole, with members and meeting points, so that one saved answer serves every group offline. */
export function useGroups(): ApiQuery<'listGroups'> {
  return useApiQuery('listGroups', undefined, { enabled: useUser() !== null });
}

/** Stays pending until the screen shows the change. */
export function useGroupChange<Name extends GroupChange>(name: Name): ApiMutation<Name> {
  const queryClient = useQueryClient();
  return useApiMutation(name, {
    onSuccess: () =>
      queryClient.refetchQueries({ queryKey: queryKeyOf('listGroups', undefined) }, { cancelRefetch: false }),
  });
}
