import type { AppNotification } from '@sesafar/contract';
import { type Href, router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackend } from '@/contexts/backend';
import { useServices } from '@/contexts/services';
import { type ApiList, useApiList, useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { invalidateTopics } from '@/lib/query-client';
import { toast } from '@/stores/toasts';

export function useNotifications(): ApiList<'listNotifications'> {
  return useApiList('listNotifications', {});
}

export function useUnreadNotifications(): number {
  return useApiQuery('countUnreadNotifications', undefined, { enabled: useUser() !== null }).data?.unread ?? 0;
}

export function useOpenNotification(): (notification: AppNotification) => void {
  const { mutate: markRead } = useApiMutation('markNotificationsRead');
  return ({ id, read, target }) => {
    if (!read) markRead({ ids: [id] });
    router.navigate(target as Href);
  };
}

/** Shows what the channel brings over whichever screen is open. Without a channel, or its permission, there is only the list. */
export function useNotificationChannel(): void {
  const { t } = useTranslation('notifications');
  const { api, queryClient } = useBackend();
  const { createNotificationChannel } = useServices();
  const open = useOpenNotification();

  const raise = useEffectEvent((notification: AppNotification) => {
    toast(notification.title, { action: { label: t('open'), onPress: () => open(notification) } });
    void invalidateTopics(queryClient, ['notifications']);
  });

  useEffect(() => {
    const channel = createNotificationChannel?.(api);
    const listening = channel?.register().then(
      (permitted) => (permitted ? channel.onMessage((notification) => raise(notification)) : undefined),
      () => undefined,
    );
    return () => void listening?.then((stop) => stop?.());
  }, [api, createNotificationChannel]);
}
