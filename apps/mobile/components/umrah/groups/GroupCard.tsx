import type { CompanionGroup } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, IconDisc, IconText, Row, Tag, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { dotted } from '@/lib/figures';
import { awaitsAnswer, meetingDay, meetingTime } from '@/lib/umrah/group-words';
import { describeGroup } from './GroupHeading';

export function GroupCard({ group }: { group: CompanionGroup }): ReactElement {
  const { t } = useTranslation('groups');
  const userId = useUser()?.id;
  const { id, name, meeting } = group;
  return (
    <Card variant="chosen" onPress={() => router.push(`/groups/${id}`)}>
      <Row gap="md">
        <IconDisc icon="people" />
        <Column grow gap="xxs">
          <Text variant="heading">{name}</Text>
          <Row wrap>
            <Text variant="caption" tone="muted">
              {describeGroup(group)}
            </Text>
            {awaitsAnswer(group, userId) && <Tag tone="wrong" label={t('rollCall.due')} />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size="sm" />
      </Row>
      {meeting && (
        <IconText icon="flag" variant="label">
          {dotted(meeting.place, meetingDay(meeting), meetingTime(meeting))}
        </IconText>
      )}
    </Card>
  );
}
