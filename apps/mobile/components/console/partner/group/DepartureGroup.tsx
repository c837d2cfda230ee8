import { leaderWanted, type SlotGroup } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  CardList,
  ConfirmButton,
  FormSheet,
  IconText,
  ListRow,
  Loaded,
  Row,
  Section,
  SkeletonRows,
  TextField,
  useField,
} from '@/components/ui';
import { CallMember } from '@/components/umrah/groups/CallMember';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatTarget } from '@/lib/account/contact-words';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatInSaudi, meetingDay, meetingTime } from '@/lib/umrah/group-words';
import { whenOnline } from '@/lib/when-online';

function InviteSheet({ id, name, onClose }: { id: string; name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('departureGroup');
  const form = useSchemaForm(leaderWanted, { name, target: '' });
  const inviting = useApiMutation('inviteLeader');
  return (
    <FormSheet
      form={form}
      title={t('invite')}
      submitLabel={t('send')}
      onSubmit={(wanted) => inviting.mutateAsync({ id, ...wanted })}
      onClose={onClose}
    >
      <TextField label={t('name')} autoCapitalize="words" {...useField(form.control, 'name')} />
      <TextField
        label={t('target')}
        hint={t('targetHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...useField(form.control, 'target')}
      />
      <IconText icon="lock-closed" variant="caption" tone="muted">
        {t('privacy')}
      </IconText>
    </FormSheet>
  );
}

function Standing({
  id,
  group: { leader, invitation, meeting, rollCall },
}: {
  id: string;
  group: SlotGroup;
}): ReactElement {
  const { t } = useTranslation(['departureGroup', 'groups']);
  const [dismiss, withdraw] = [useApiMutation('dismissLeader'), useApiMutation('withdrawLeaderInvitation')];
  return (
    <CardList>
      {leader ? (
        <ListRow
          leading={<Avatar name={leader.name} />}
          title={leader.name}
          subtitle={dotted(t('groups:leader'), formatPhone(leader.phone))}
          action={<CallMember member={leader} />}
        >
          <Row>
            <ConfirmButton
              {...t('dismiss', { returnObjects: true })}
              small
              danger
              variant="outline"
              onConfirm={() => dismiss.mutateAsync({ id })}
            />
          </Row>
        </ListRow>
      ) : (
        <ListRow icon="person-outline" title={t('noLeader')} subtitle={t('noLeaderHint')} />
      )}
      {invitation && (
        <ListRow
          icon="mail-outline"
          title={formatTarget(invitation.target)}
          subtitle={t('invitedUntil', { date: formatDate(invitation.expiresAt) })}
        >
          <Row>
            <ConfirmButton
              {...t('withdraw', { returnObjects: true })}
              small
              variant="outline"
              onConfirm={() => withdraw.mutateAsync({ id })}
            />
          </Row>
        </ListRow>
      )}
      {meeting && (
        <ListRow
          icon="flag"
          title={meeting.place}
          subtitle={dotted(t('groups:meeting.title'), meetingDay(meeting), meetingTime(meeting))}
        />
      )}
      {rollCall && (
        <ListRow
          icon="hand-left"
          title={t('groups:rollCall.tally', { present: rollCall.present, total: rollCall.total })}
          subtitle={t('lastRollCall', { when: formatInSaudi(rollCall.startedAt) })}
        />
      )}
    </CardList>
  );
}

/** A departure's group as its partner runs it. */
export function DepartureGroup({ slotId: id }: { slotId: string }): ReactElement {
  const { t } = useTranslation('departureGroup');
  const [inviting, setInviting] = useState(false);
  return (
    <Loaded query={useApiQuery('getSlotGroup', { id })} skeleton={<SkeletonRows count={2} />}>
      {({ group }) => (
        <Section title={group?.name ?? t('title')} hint={t('hint')}>
          {group && <Standing id={id} group={group} />}
          <Row>
            <Button
              small
              icon="person-add"
              variant={group?.leader || group?.invitation ? 'outline' : 'primary'}
              label={t(group?.leader || group?.invitation ? 'inviteAnother' : 'invite')}
              onPress={whenOnline(() => setInviting(true))}
            />
          </Row>
          {inviting && <InviteSheet id={id} name={group?.name ?? ''} onClose={() => setInviting(false)} />}
        </Section>
      )}
    </Loaded>
  );
}
