import type { CompanionGroup } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, Row } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';

export function LeaveButton({
  group: { id, name, ownerId, members },
  memberId,
}: {
  group: CompanionGroup;
  memberId: string;
}): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'leave' });
  const leave = useGroupChange('removeGroupMember');
  const senior = members.find((member) => member.id !== memberId);
  const asLeader = senior ? t('successor', { name: senior.name }) : t('last');
  return (
    <Row>
      <ConfirmButton
        danger
        variant="dangerOutline"
        action={t('action')}
        title={t('title', { name })}
        body={memberId === ownerId ? asLeader : t('body')}
        confirm={t('confirm')}
        done={t('done')}
        onConfirm={() => leave.mutateAsync({ id, memberId }).then(() => router.dismissTo('/groups'))}
      />
    </Row>
  );
}
