import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { NotificationCard } from '@/components/account/notifications/NotificationCard';
import { Button, Column, EmptyState, Page, PagedList, Row, shortCount, Text } from '@/components/ui';
import { useNotifications, useOpenNotification, useUnreadNotifications } from '@/hooks/account/use-notifications';
import { useApiMutation } from '@/hooks/use-api';
import { formatPastDay, isSameDay } from '@/lib/elapsed';
import { toastError } from '@/lib/toast-error';

function UnreadBar({ unread }: { unread: number }): ReactElement {
  const { t } = useTranslation('notifications');
  const marking = useApiMutation('markNotificationsRead');
  const markAll = (): void => marking.mutate({}, { onError: toastError });
  return (
    <Row justify="between" wrap>
      <Text variant="small" tone="muted">
        {t('unread', { unread: shortCount(unread) })}
      </Text>
      <Button
        small
        variant="outline"
        icon="checkmark-done"
        label={t('markAll')}
        busy={marking.isPending}
        onPress={markAll}
      />
    </Row>
  );
}

function Notifications(): ReactElement {
  const { t } = useTranslation('notifications');
  const notifications = useNotifications();
  const unread = useUnreadNotifications();
  const open = useOpenNotification();
  return (
    <Page title={t('title')} back="/" scroll={false} query={notifications}>
      <PagedList
        query={notifications}
        gap="sm"
        header={unread > 0 && <UnreadBar unread={unread} />}
        empty={<EmptyState icon="notifications-outline" title={t('empty.title')} body={t('empty.body')} />}
        renderItem={(notification, index) => (
          <Column gap="sm">
            {!isSameDay(notification.createdAt, notifications.data?.items[index - 1]?.createdAt) && (
              <Column paddingY="xs">
                <Text variant="heading" level={2}>
                  {formatPastDay(notification.createdAt)}
                </Text>
              </Column>
            )}
            <NotificationCard notification={notification} onPress={() => open(notification)} />
          </Column>
        )}
      />
    </Page>
  );
}

export default function NotificationsScreen(): ReactElement {
  return (
    <RequireAccount>
      <Notifications />
    </RequireAccount>
  );
}
