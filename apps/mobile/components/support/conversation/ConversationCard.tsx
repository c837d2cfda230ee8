import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, shortCount, Tag, Text, useLargeText } from '@/components/ui';
import { formatRecent } from '@/lib/elapsed';

interface ConversationCardProps {
  title: string;
  preview: string;
  at: string;
  unread: number;
  chosen?: boolean;
  onPress: () => void;
  /** Tags. */
  children?: ReactNode;
}

/** A chat or a ticket in a list. */
export function ConversationCard({
  title,
  preview,
  at,
  unread,
  chosen,
  onPress,
  children,
}: ConversationCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const stacked = useLargeText();
  return (
    <Card variant={chosen ? 'chosen' : 'hairline'} gap="xs" onPress={onPress}>
      <Row align="baseline" justify="between" wrap={stacked}>
        <Text variant="label" grow={!stacked}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatRecent(at)}
        </Text>
      </Row>
      <Row align="start">
        <Text grow variant="small" tone={unread > 0 ? 'plain' : 'muted'} numberOfLines={2}>
          {preview.replace(/\s+/g, ' ')}
        </Text>
        {unread > 0 && <Tag tone="solid" label={t('unread', { unread: shortCount(unread) })} />}
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}
