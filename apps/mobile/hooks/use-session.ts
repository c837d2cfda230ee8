import { hasAccess, isRefusal, type User } from '@sesafar/contract';
import { CODE_RESEND_SECONDS } from '@sesafar/rules';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useBackend } from '@/contexts/backend';
import { updateSessionUser, useSession } from '@/stores/session';
import { type ApiMutation, type ApiQuery, useApi, useApiMutation, useApiQuery } from './use-api';

/** `null` for a guest. */
export function useUser(): User | null {
  return useSession((session) => session.user);
}

export function useRequestCode(): ApiMutation<'requestCode'> {
  const api = useApi();
  return useMutation({
    mutationFn: (to) =>
      api.requestCode(to).catch((error: unknown) => {
        const waitSeconds = isRefusal(error, 'rate_limited') ? Number(error.details?.retryAfterSeconds) : Infinity;
        // A code went there moments ago, before a reload or a lost reply, and it still works.
        if (waitSeconds <= CODE_RESEND_SECONDS)
          return { target: to.phone ?? to.email ?? '', resendAfterSeconds: waitSeconds };
        throw error;
      }),
  });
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

/** Set while the server refuses the account as suspended. `contact` is the operator's e-mail address. */
export function useSuspension(): { contact: string | undefined } | undefined {
  const { error } = useApiQuery('getMe', undefined, { enabled: false });
  if (!isRefusal(error, 'account_suspended')) return undefined;
  const contact = error.details?.contact;
  return { contact: typeof contact === 'string' ? contact : undefined };
}

/** False for a guest, a partner and an admin. */
export function useIsBooker(): boolean {
  return useSession(({ user }) => user !== null && hasAccess('booker', user));
}
