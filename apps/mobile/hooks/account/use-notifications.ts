import { useQuery } from '@tanstack/react-query';
import type { AppNotification } from '@sesafar/contract';
import { type Href, router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { useBackend } from '@/contexts/backend';
import { useServices } from '@/contexts/services';
import { type ApiList, useApiList, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { invalidateTopics } from '@/lib/query-client';
import { useReadNotices } from '@/stores/read-notices';
import { toast } from '@/stores/toasts';
import { lowerNotices, useUrgentNotices } from '@/stores/urgent-notices';

export function useNotifications(): ApiList<'listNotifications'> {
  return useApiList('listNotifications', {});
}

export function useUnreadNotifications(): number {
  const counted = useApiQuery('countUnreadNotifications', undefined, { enabled: useUser() !== null }).data?.unread ?? 0;
  return Math.max(0, counted - useReadNotices(({ ids }) => ids.length));
}

export function openNotification({ id, read, target }: AppNotification): void {
  if (!read) useReadNotices.setState(({ ids }) => ({ ids: [...new Set([...ids, id])] }));
  lowerNotices((notice) => notice.id === id);
  router.navigate(target as Href);
}

/** Tells the server what has been read, as soon as it can be reached. */
export function useSendReadNotices(): void {
  const { api, queryClient } = useBackend();
  const ids = useReadNotices((notices) => notices.ids).slice(0, MAX_PAGE_SIZE);
  async function send(signal: AbortSignal): Promise<null> {
    await api.markNotificationsRead({ ids }, { signal });
    await invalidateTopics(queryClient, ['notifications']);
    if (!signal.aborted) useReadNotices.setState((now) => ({ ids: now.ids.filter((id) => !ids.includes(id)) }));
    return null;
  }
  // A query waits for the network and retries with backoff.
  useQuery({
    queryKey: ['read-notices', ids],
    queryFn: ({ signal }) => send(signal),
    enabled: ids.length > 0,
    retry: true,
    gcTime: 0,
  });
}

/** Shows what the channel brings over whichever screen is open. Without a channel, or its permission, there is only the list. */
export function useNotificationChannel(): void {
  const { t } = useTranslation('notifications');
  const { api, queryClient } = useBackend();
  const { createNotificationChannel } = useServices();

  const raise = useEffectEvent((notification: AppNotification) => {
    if (!useUrgentNotices.getState().raisedIds.includes(notification.id))
      toast(notification.title, { action: { label: t('open'), onPress: () => openNotification(notification) } });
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
