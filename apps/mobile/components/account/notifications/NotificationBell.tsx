import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, shortCount } from '@/components/ui';
import { useUnreadNotifications } from '@/hooks/account/use-notifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const unread = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? t('bell', { unread: shortCount(unread) }) : t('title')}
      count={unread}
      onPress={() => router.push('/notifications')}
    />
  );
}
