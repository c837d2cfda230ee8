import type { CompanionGroup, GroupMember, RollEntry } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CheckboxRow, IconButton, ListRow, Row, Tag, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { formatTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { markOnRoll } from '@/lib/umrah/roll-sheets';
import { CallMember } from './CallMember';
import { MemberPhoneSheet } from './GroupSheets';
import { MemberMenu } from './MemberMenu';

function MemberActions({ group, member }: { group: CompanionGroup; member: GroupMember }): ReactElement {
  const { t } = useTranslation('groups');
  const userId = useUser()?.id;
  const [editing, setEditing] = useState(false);
  if (member.id === userId) {
    return (
      <>
        <IconButton icon="create-outline" label={t('changePhone')} onPress={() => setEditing(true)} />
        {editing && <MemberPhoneSheet groupId={group.id} phone={member.phone} onClose={() => setEditing(false)} />}
      </>
    );
  }
  return (
    <Row gap="none">
      <CallMember member={member} />
      {group.ownerId === userId && <MemberMenu group={group} member={member} />}
    </Row>
  );
}

/** Someone on the roll, or a member who is not counted. During a roll call, its leader marks them with a tap. */
export function PersonRow({ group, person }: { group: CompanionGroup; person: RollEntry | GroupMember }): ReactElement {
  const { t } = useTranslation(['groups', 'catalog']);
  const userId = useUser()?.id;
  const { id, name, presentAt } = person;
  const entry = 'rooms' in person ? person : undefined;
  const answerer = group.members.find((each) => each.id === (entry?.memberId ?? id));
  const member = answerer?.id === id ? answerer : undefined;
  const rollCall = entry && group.rollCall;

  const title = dotted(name, id === userId && t('you'));
  const rooms = entry?.rooms.map(({ city, room }) => `${t(`catalog:cities.${city}`)} ${room}`).join(', ');
  const details = dotted(
    entry?.bus ? t('bus', { bus: entry.bus }) : undefined,
    rooms && t('rooms', { rooms }),
    answerer && !member && t('with', { name: answerer.name }),
    member && (formatPhone(member.phone) || (!group.departure && t('noPhone'))),
  );
  const action = member ? (
    <MemberActions group={group} member={member} />
  ) : (
    answerer && answerer.id !== userId && <CallMember member={answerer} />
  );

  if (rollCall && group.ownerId === userId) {
    return (
      <CheckboxRow
        label={title}
        hint={dotted(presentAt && t('rollCall.presentAt', { time: formatTime(presentAt) }), details) || undefined}
        value={presentAt !== null}
        onChange={(present) => markOnRoll(group.id, rollCall, person, present)}
        action={action}
      />
    );
  }
  const subtitle = (
    <Row wrap gap="xs">
      {rollCall && (
        <Tag tone={presentAt ? 'good' : 'waiting'} label={t(presentAt ? 'rollCall.present' : 'rollCall.absent')} />
      )}
      {id === group.ownerId && <Tag tone="solid" label={t('leader')} />}
      {details ? (
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      ) : null}
    </Row>
  );
  return <ListRow leading={<Avatar name={name} />} title={title} subtitle={subtitle} action={action} />;
}
