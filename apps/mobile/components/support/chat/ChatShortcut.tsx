import { chatPath } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, shortCount } from '@/components/ui';
import { useThreads } from '@/hooks/support/use-chat';
import { useUnreadSupport } from '@/hooks/support/use-support';

/** A header's way into the general chat, or into whichever one holds an unread reply. */
export function ChatShortcut(): ReactElement {
  const { t } = useTranslation('chat');
  const { chats } = useUnreadSupport();
  const answered = useThreads(chats > 0).data?.items.find(({ unread }) => chats > 0 && unread > 0);
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={chats > 0 ? t('openUnread', { unread: shortCount(chats) }) : t('open')}
      count={chats}
      onPress={() => router.push(chatPath(answered?.orderId, answered?.with))}
    />
  );
}
