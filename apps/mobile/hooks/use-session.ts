import type { User } from '@sesafar/contract';
import { router } from 'expo-router';
import { useBackend } from '@/contexts/backend';
import { updateSessionUser, useSession } from '@/stores/session';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api';

/** `null` for a guest. */
export function useUser(): User | null {
  return useSession((session) => session.user);
}

export function useRequestCode(): ApiMutation<'requestCode'> {
  return useApiMutation('requestCode');
}

export function useVerifyCode(): ApiMutation<'verifyCode'> {
  return useApiMutation('verifyCode', { onSuccess: useBackend().auth.signIn });
}

export function useUpdateMe(): ApiMutation<'updateMe'> {
  return useApiMutation('updateMe', { onSuccess: updateSessionUser, invalidates: ['getMe', 'listTravellers'] });
}

export function useSignOut(): () => Promise<void> {
  const { auth } = useBackend();
  return async () => {
    if (router.canDismiss()) router.dismissAll();
    await auth.signOut();
    router.replace('/welcome');
  };
}

export function useSignInOptions(): ApiQuery<'getSignInOptions'> {
  return useApiQuery('getSignInOptions');
}
