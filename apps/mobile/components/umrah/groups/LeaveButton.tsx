import type { CompanionGroup } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, Row } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';

export function LeaveButton({
  group: { id, name, ownerId, members, departure, roll },
  memberId,
}: {
  group: CompanionGroup;
  memberId: string;
}): ReactElement | null {
  const { t } = useTranslation('groups', { keyPrefix: 'leave' });
  const leave = useGroupChange('removeGroupMember');
  // Whoever is on a departure's roster is in its group.
  if (departure && memberId !== ownerId && roll.some((person) => person.id === memberId)) return null;
  const senior = members.find((member) => member.id !== memberId);
  const inOwnGroup = senior ? t('successor', { name: senior.name }) : t('last');
  const asLeader = departure ? t('stepDown', { partner: departure.partnerName }) : inOwnGroup;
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
