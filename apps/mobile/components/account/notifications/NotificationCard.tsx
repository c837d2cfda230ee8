import type { AppNotification } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconDisc, type IconName, Row, Tag, Text, useLargeText } from '@/components/ui';
import { formatTime } from '@/lib/dates';

/** By the first part of the target's path. Anything else is an announcement. */
const icons: Record<string, IconName> = {
  orders: 'receipt',
  refunds: 'arrow-undo',
  wallet: 'wallet',
  documents: 'document-text',
  family: 'people',
  groups: 'flag',
  help: 'chatbubbles',
  partner: 'briefcase',
  umrah: 'kaaba',
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Omit<AppNotification, 'id' | 'userId'>;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const { title, body, target, read, createdAt } = notification;
  const [, section = ''] = target.split(/[/?]/);
  return (
    <Card variant={read ? 'hairline' : 'outlined'} onPress={onPress}>
      <Row gap="md" align="start">
        {!useLargeText() && <IconDisc icon={icons[section] ?? 'megaphone'} />}
        <Column grow gap="xxs">
          <Row align="start">
            <Text grow variant="label">
              {title}
            </Text>
            {!read && <Tag tone="solid" label={t('new')} />}
          </Row>
          <Text variant="small" tone={read ? 'muted' : 'plain'}>
            {body}
          </Text>
          <Text variant="caption" tone="muted">
            {formatTime(createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
