import { type CompanionGroup } from '@sesafar/contract';
import { dayInRiyadh, MINUTE_MS } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, ConfirmButton, Row, Tag, Text } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateTime } from '@/lib/dates';
import { meetingDay, meetingTime } from '@/lib/umrah/group-words';
import { whenOnline } from '@/lib/when-online';
import { MeetingSheet } from './MeetingSheet';

export function MeetingPoint({ group, leads }: { group: CompanionGroup; leads: boolean }): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'meeting' });
  const today = dayInRiyadh(new Date(useServerNow(MINUTE_MS)));
  const clear = useGroupChange('clearMeeting');
  const [editing, setEditing] = useState(false);
  const edit = whenOnline(() => setEditing(true));
  const { id, meeting } = group;
  return (
    <>
      {meeting ? (
        <Banner icon="flag" eyebrow={t('title')} title={meeting.place}>
          <Row wrap gap="md">
            <Text variant="display">{meetingTime(meeting)}</Text>
            <Column gap="none" shrink>
              <Text strong>{meetingDay(meeting)}</Text>
              <Text variant="small">{t('localTime')}</Text>
            </Column>
            {meeting.date < today && <Tag tone="wrong" label={t('past')} />}
          </Row>
          {meeting.note ? <Text>{meeting.note}</Text> : null}
          <Text variant="caption" tone="muted">
            {t('sent', { when: formatDateTime(meeting.sentAt) })}
          </Text>
          {leads && (
            <Row wrap gap="md">
              <Button small label={t('change')} onPress={edit} />
              <ConfirmButton
                small
                danger
                variant="outline"
                action={t('clear')}
                title={t('clearTitle')}
                confirm={t('clearAction')}
                done={t('cleared')}
                onConfirm={() => clear.mutateAsync({ id })}
              />
            </Row>
          )}
        </Banner>
      ) : (
        <Banner icon="flag" title={t('title')} body={t(leads ? 'noneForLeader' : 'none')}>
          {leads && <Button label={t('set')} onPress={edit} />}
        </Banner>
      )}
      {editing && <MeetingSheet group={group} today={today} onClose={() => setEditing(false)} />}
    </>
  );
}
