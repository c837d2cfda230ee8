import { detailsOf, hasAccess, type SupportContact, type User } from '@sesafar/contract';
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
        const waitSeconds = detailsOf(error, 'rate_limited')?.retryAfterSeconds ?? Infinity;
        // A code went there moments ago, before a reload or a lost reply, and it still works.
        if (waitSeconds <= CODE_RESEND_SECONDS)
          return { target: to.phone ?? to.email ?? '', resendAfterSeconds: waitSeconds };
        throw error;
      }),
  });
}

export function useUpdateMe(): ApiMutation<'updateMe'> {
  return useApiMutation('updateMe', { onSuccess: updateSessionUser });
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

/** Set while the server refuses the account as suspended. */
export function useSuspension(): { support: SupportContact } | undefined {
  return detailsOf(useApiQuery('getMe', undefined, { enabled: false }).error, 'account_suspended');
}

/** False for a guest, a partner and an admin. */
export function useIsBooker(): boolean {
  return useSession(({ user }) => user !== null && hasAccess('booker', user));
}
