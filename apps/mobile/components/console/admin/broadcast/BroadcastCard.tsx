import type { Broadcast } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Tag, Text } from '@/components/ui';
import { formatDateTime, formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';

export function BroadcastCard({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation('broadcast');
  const { title, body, audience, departure, authorName, recipientCount, sentCount, createdAt, finishedAt } = broadcast;
  return (
    <Card>
      <Row wrap justify="between">
        <Text variant="label">{title}</Text>
        {finishedAt ? (
          <Tag tone="good" label={t('sent', { sentCount })} />
        ) : (
          <Tag tone="waiting" label={t('sending', { sentCount, recipientCount })} />
        )}
      </Row>
      <Text selectable variant="small">
        {body}
      </Text>
      {!finishedAt && <ProgressBar label={title} fraction={sentCount / Math.max(1, sentCount, recipientCount)} />}
      <Text variant="caption" tone="muted">
        {dotted(
          departure ? `${departure.title}, ${formatDay(departure.startDate)}` : t(`audiences.${audience}`),
          authorName,
          formatDateTime(createdAt),
        )}
      </Text>
    </Card>
  );
}
