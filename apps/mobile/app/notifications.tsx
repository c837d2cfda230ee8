import { type AppNotification, MAX_UNREAD_COUNTED } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { NotificationCard } from '@/components/account/notifications/NotificationCard';
import { Button, Column, EmptyState, Page, PagedList, Row, Text } from '@/components/ui';
import { openNotification, useNotifications, useUnreadNotifications } from '@/hooks/account/use-notifications';
import { useApiMutation } from '@/hooks/use-api';
import { formatPastDay, isSameDay } from '@/lib/elapsed';
import { formatNumber } from '@/lib/figures';
import { toastError } from '@/lib/toast-error';
import { useReadNotices } from '@/stores/read-notices';

function UnreadBar({ unread }: { unread: number }): ReactElement {
  const { t } = useTranslation('notifications');
  const marking = useApiMutation('markNotificationsRead');
  const markAll = (): void => marking.mutate({}, { onError: toastError });
  return (
    <Row justify="between" wrap>
      <Text variant="small" tone="muted">
        {t('unread', { unread: formatNumber(unread) + (unread < MAX_UNREAD_COUNTED ? '' : '+') })}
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

function Listed({ notification }: { notification: AppNotification }): ReactElement {
  const readHere = useReadNotices(({ ids }) => ids.includes(notification.id));
  return (
    <NotificationCard
      notification={{ ...notification, read: notification.read || readHere }}
      onPress={() => openNotification(notification)}
    />
  );
}

function Notifications(): ReactElement {
  const { t } = useTranslation('notifications');
  const notifications = useNotifications();
  const unread = useUnreadNotifications();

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
            <Listed notification={notification} />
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
