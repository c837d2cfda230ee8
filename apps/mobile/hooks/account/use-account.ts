import type { SignedInDevice } from '@sesafar/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type ApiMutation, useApi, useApiList, useApiMutation } from '@/hooks/use-api';
import { useSignOut } from '@/hooks/use-session';
import { useWholeList } from '@/hooks/use-whole-list';
import type { QueryState } from '@/lib/query-state';
import { updateSessionUser } from '@/stores/session';

export function useChangeContact(): ApiMutation<'changeContact'> {
  return useApiMutation('changeContact', { onSuccess: updateSessionUser });
}

export function useRemovePhone(): ApiMutation<'removePhone'> {
  return useApiMutation('removePhone', { onSuccess: updateSessionUser });
}

export function useSessions(): QueryState<SignedInDevice[]> {
  return useWholeList(useApiList('listSessions', {}, { staleTime: 0 }));
}

/** Ends something on the server, and only once that has worked, signs out here and wipes the device. */
export function useLeave(
  name: 'signOutEverywhere' | 'deleteMe',
  onSuccess?: () => void,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const signOut = useSignOut();
  return useMutation({ mutationFn: () => api[name]().then(signOut), onSuccess });
}
