import type { Order } from '@sesafar/contract';
import { chatPath, inTouchSince, partnerChatPath } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, shortCount } from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { usePollingWithoutSocket } from '@/hooks/use-polling';
import { serverNow } from '@/lib/server-clock';
import { toastError } from '@/lib/toast-error';

/** Opens the chat between an order's pilgrim and its partner. An admin gets it once there is something to read. */
export function PartnerChatButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { id, relation, timeline } = order;
  const enabled = relation !== 'family' && relation !== 'booker' && timeline.some(({ status }) => status === 'paid');
  const found = useApiQuery(
    'listThreads',
    { about: id, with: 'partner', limit: 1 },
    { ...usePollingWithoutSocket(), enabled },
  );
  const opening = useApiMutation('openThread', {
    onSuccess: (opened) => router.push(partnerChatPath(opened.id)),
    onError: toastError,
  });
  const thread = found.data?.items.find(({ lastSeq }) => lastSeq > 0);
  const mayWrite = relation !== 'admin' && inTouchSince('paid', timeline, new Date(serverNow()));
  if (!enabled || !(thread || mayWrite)) return null;

  function open(): void {
    if (relation === 'pilgrim') router.push(chatPath(id, 'partner'));
    else if (!thread) opening.mutate({ orderId: id, with: 'partner' });
    else router.push(relation === 'admin' ? `/admin/chats?show=partners&id=${thread.id}` : partnerChatPath(thread.id));
  }

  const unread = thread?.unread ?? 0;
  const name = relation === 'partner' ? order.pilgrimName : order.partnerName;
  const label = unread > 0 ? t('withUnread', { name, unread: shortCount(unread) }) : t('with', { name });
  return (
    <IconButton
      icon="chatbubble"
      size="md"
      variant="solid"
      label={relation === 'admin' ? t('readTheirs', { name }) : label}
      count={unread}
      disabled={opening.isPending}
      onPress={open}
    />
  );
}
