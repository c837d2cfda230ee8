import type { CompanionGroup } from '@sesafar/contract';
import { formatJoinCode } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useShare } from '@/hooks/use-share';
import { dotted } from '@/lib/figures';

export function GroupHeading({ group: { name, members, ownerId } }: { group: CompanionGroup }): ReactElement {
  const { t } = useTranslation('groups');
  const leader = members.find(({ id }) => id === ownerId);
  return (
    <Column gap="xxs">
      <Text variant="title" level={2}>
        {name}
      </Text>
      <Text variant="small" tone="muted">
        {dotted(t('memberCount', { count: members.length }), leader && t('ledBy', { name: leader.name }))}
      </Text>
    </Column>
  );
}

export function JoinCodeCard({ group: { name, joinCode } }: { group: CompanionGroup }): ReactElement {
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
    </Card>
  );
}
