import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type ApiQuery, useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { toastError } from '@/lib/toast-error';
import { toast } from '@/stores/toasts';

export function useSavedOfferings(): ApiQuery<'listSavedOfferings'> {
  return useApiQuery('listSavedOfferings', { limit: MAX_PAGE_SIZE }, { enabled: useUser() !== null });
}

/** The heart turns at once, and turns back if the server refuses. */
export function useSavedOffering(id: string): { saved: boolean; toggle: () => void } {
  const { t } = useTranslation('saved');
  const list = useSavedOfferings();

  const save = useApiMutation('saveOffering', {
    onError: toastError,
    onSuccess: () => list.refetch({ cancelRefetch: false }),
  });
  const unsave = useApiMutation('unsaveOffering', {
    onError: toastError,
    onSuccess: () => {
      toast(t('removed'), { action: { label: t('undo'), onPress: () => save.mutate({ id }) } });
      return list.refetch({ cancelRefetch: false });
    },
  });
  const changing = save.isPending || unsave.isPending;
  const saved = changing ? save.isPending : (list.data?.items.some((offering) => offering.id === id) ?? false);

  function toggle(): void {
    if (changing) return;
    if (saved) unsave.mutate({ id });
    else
      save.mutate(
        { id },
        { onSuccess: () => toast(t('added'), { action: { label: t('view'), onPress: () => router.push('/saved') } }) },
      );
  }
  return { saved, toggle };
}
