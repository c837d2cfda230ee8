import type { CompanionGroup } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, ConfirmButton, IconText, ProgressBar, Row, Text } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useUser } from '@/hooks/use-session';
import { formatRecent } from '@/lib/elapsed';
import { toastError } from '@/lib/toast-error';
import { awaitsAnswer } from '@/lib/umrah/group-words';

export function RollCall({ group, leads }: { group: CompanionGroup; leads: boolean }): ReactElement | null {
  const { t } = useTranslation('groups', { keyPrefix: 'rollCall' });
  const userId = useUser()?.id;
  const start = useGroupChange('startRollCall');
  const answer = useGroupChange('answerRollCall');
  const end = useGroupChange('endRollCall');
  const { id, rollCall, members } = group;
  if (!rollCall) {
    if (!leads) return null;
    return (
      <Button
        variant="featured"
        icon="hand-left"
        label={t('start')}
        busy={start.isPending}
        onPress={() => start.mutate({ id }, { onError: toastError })}
      />
    );
  }

  const present = members.filter(({ presentAt }) => presentAt).length;
  const tally = t('tally', { present, total: members.length });
  return (
    <Card variant="outlined" padding="lg" gap="md">
      <Row wrap justify="between">
        <Column gap="none">
          <Text variant="heading" level={2}>
            {t('title')}
          </Text>
          <Text variant="caption" tone="muted">
            {t('since', { when: formatRecent(rollCall.startedAt) })}
          </Text>
        </Column>
        <Text variant="amount" role="status" tone={present === members.length ? 'good' : 'plain'}>
          {tally}
        </Text>
      </Row>
      <ProgressBar label={t('title')} fraction={present / members.length} />
      {awaitsAnswer(group, userId) ? (
        <Button
          variant="featured"
          icon="hand-left"
          label={t('answer')}
          busy={answer.isPending}
          onPress={() => answer.mutate({ id, rollCallId: rollCall.id }, { onError: toastError })}
        />
      ) : (
        !leads && (
          <IconText icon="checkmark-circle" variant="label" tone="good">
            {t('answered')}
          </IconText>
        )
      )}
      {leads && (
        <ConfirmButton
          variant="outline"
          action={t('end')}
          title={t('endTitle')}
          body={tally}
          confirm={t('endAction')}
          done={t('ended')}
          onConfirm={() => end.mutateAsync({ id })}
        />
      )}
    </Card>
  );
}
