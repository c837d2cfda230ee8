import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateSessionUser } from '@/stores/session';
import { type ApiMutation, useApi, useApiMutation } from './use-api';
import { useSignOut } from './use-session';

export function useChangeContact(): ApiMutation<'changeContact'> {
  return useApiMutation('changeContact', { onSuccess: updateSessionUser, invalidates: ['getMe', 'listFamilyLinks'] });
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
