import type { CompanionGroup } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Button, Card, Column, ConfirmDialog, IconText, Notice, ProgressBar, Row, Text } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useUser } from '@/hooks/use-session';
import { formatRecent } from '@/lib/elapsed';
import { toastError } from '@/lib/toast-error';
import { awaitingAnswer } from '@/lib/umrah/group-words';
import { endRoll, startRoll } from '@/lib/umrah/roll-sheets';
import { useRollSheets } from '@/stores/roll-sheets';

/** With a signal, a mark is gone from the device well within this. */
const UNSENT_AFTER_MS = 1500;

interface UnderWayProps {
  group: CompanionGroup;
  rollCall: NonNullable<CompanionGroup['rollCall']>;
}

function Answers({ group, rollCall }: UnderWayProps): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'rollCall' });
  const userId = useUser()?.id;
  const answer = useGroupChange('answerRollCall');
  const awaited = awaitingAnswer(group, userId).sort((a, b) => Number(b.id === userId) - Number(a.id === userId));
  if (awaited.length === 0) {
    return (
      <IconText icon="checkmark-circle" variant="label" tone="good">
        {t('answered')}
      </IconText>
    );
  }
  return (
    <>
      {awaited.map(({ id: memberId, name }) => (
        <Button
          key={memberId}
          variant={memberId === userId ? 'featured' : 'outline'}
          icon="hand-left"
          label={memberId === userId ? t('answer') : t('answerFor', { name })}
          busy={answer.isPending && answer.variables.memberId === memberId}
          onPress={() => void answer.mutateAsync({ id: group.id, rollCallId: rollCall.id, memberId }).catch(toastError)}
        />
      ))}
    </>
  );
}

function EndButton({ group, rollCall, tally }: UnderWayProps & { tally: string }): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'rollCall' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outline" label={t('end')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={t('endTitle')}
        body={tally}
        confirmLabel={t(group.departure ? 'end' : 'endAction')}
        onConfirm={() => endRoll(group.id, rollCall)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** A leader's part works with no signal: it is kept on the device and sent later. */
export function RollCall({ group, leads }: { group: CompanionGroup; leads: boolean }): ReactElement | null {
  const { t } = useTranslation('groups', { keyPrefix: 'rollCall' });
  const waiting = useRollSheets(({ sheets }) => sheets.some(({ id }) => id === group.id));
  const [lately] = useDebounce(waiting, UNSENT_AFTER_MS);
  const unsent = waiting && lately;
  const { rollCall, roll } = group;
  if (!leads && (!rollCall || roll.length === 0)) return null;
  if (!rollCall) {
    return (
      <>
        <Button variant="featured" icon="hand-left" label={t('start')} onPress={() => startRoll(group)} />
        {unsent && <Notice tone="waiting" icon="cloud-upload" body={t('unsent')} />}
      </>
    );
  }

  const present = roll.filter(({ presentAt }) => presentAt).length;
  const tally = t('tally', { present, total: roll.length });
  return (
    <Card variant="outlined" padding="lg" gap="md">
      <Row wrap justify="between">
        <Text variant="heading" level={2}>
          {t('title')}
        </Text>
        <Text variant="amount" role="status" tone={present === roll.length ? 'good' : 'plain'}>
          {tally}
        </Text>
      </Row>
      <Column gap="xs">
        <ProgressBar label={t('title')} fraction={present / Math.max(1, roll.length)} />
        {/* One line either way, so that the rows below do not move under the leader's finger. */}
        <Text variant="caption" tone={unsent ? 'waiting' : 'muted'}>
          {unsent ? t('unsent') : t('since', { when: formatRecent(rollCall.startedAt) })}
        </Text>
      </Column>
      {leads ? (
        <EndButton group={group} rollCall={rollCall} tally={tally} />
      ) : (
        <Answers group={group} rollCall={rollCall} />
      )}
    </Card>
  );
}
