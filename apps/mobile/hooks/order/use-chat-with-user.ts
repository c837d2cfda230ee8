import { router } from 'expo-router';
import { type ApiMutation, useApiMutation } from '@/hooks/use-api';
import { toastError } from '@/lib/toast-error';

/** For an admin who writes first: makes the thread if need be, and opens it in the inbox. */
export function useChatWithUser(): ApiMutation<'openThreadWithUser'> {
  return useApiMutation('openThreadWithUser', {
    onSuccess: ({ id }) => router.push(`/admin/chats?id=${id}`),
    onError: toastError,
  });
}
