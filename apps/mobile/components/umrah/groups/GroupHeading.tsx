import type { CompanionGroup } from '@sesafar/contract';
import { formatJoinCode } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useShare } from '@/hooks/use-share';
import { formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

export function describeGroup({
  departure,
  roll = [],
}: Pick<CompanionGroup, 'departure'> & Partial<CompanionGroup>): string {
  return departure
    ? dotted(departure.partnerName, formatDayRange(departure.startDate, departure.endDate))
    : i18n.t('memberCount', { ns: 'groups', count: roll.length });
}

export function GroupHeading({ group }: { group: CompanionGroup }): ReactElement {
  const { t } = useTranslation('groups');
  const { name, members, ownerId } = group;
  const leader = members.find(({ id }) => id === ownerId);
  return (
    <Column gap="xxs">
      <Text variant="title" level={2}>
        {name}
      </Text>
      <Text variant="small" tone="muted">
        {dotted(describeGroup(group), leader && t('ledBy', { name: leader.name }))}
      </Text>
    </Column>
  );
}

export function JoinCodeCard({ group: { name, joinCode, departure } }: { group: CompanionGroup }): ReactElement {
  const { t } = useTranslation('groups');
  const share = useShare();
  const code = formatJoinCode(joinCode);
  return (
    <Card variant="dashed">
      <Row wrap justify="between">
        <Column gap="none">
          <Text variant="caption" tone="muted">
            {t('code')}
          </Text>
          <Text variant="amount" selectable>
            {code}
          </Text>
        </Column>
        <Button
          small
          variant="outline"
          icon="share-social"
          label={t('invite')}
          onPress={() => share(t('invitation', { name, code }), `/groups?code=${code}`)}
        />
      </Row>
      {departure && (
        <Text variant="caption" tone="muted">
          {t('codeOnDeparture')}
        </Text>
      )}
    </Card>
  );
}
