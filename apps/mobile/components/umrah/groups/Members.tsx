import type { CompanionGroup, GroupMember } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CardList, IconButton, IconText, ListRow, Row, Section, Tag, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { call } from '@/lib/call';
import { dotted } from '@/lib/figures';
import { MemberPhoneSheet } from './GroupSheets';
import { MemberMenu } from './MemberMenu';

function MemberRow({ group, member }: { group: CompanionGroup; member: GroupMember }): ReactElement {
  const { t } = useTranslation(['groups', 'emergency']);
  const userId = useUser()?.id;
  const [editing, setEditing] = useState(false);
  const { id, name, phone, presentAt } = member;
  const number = formatPhone(phone);
  const own = id === userId;
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={dotted(name, own && t('you'))}
        subtitle={
          <Row wrap gap="xs">
            {group.rollCall && (
              <Tag
                tone={presentAt ? 'good' : 'waiting'}
                label={t(presentAt ? 'rollCall.present' : 'rollCall.absent')}
              />
            )}
            {id === group.ownerId && <Tag tone="solid" label={t('leader')} />}
            <Text variant="caption" tone="muted">
              {number || t('noPhone')}
            </Text>
          </Row>
        }
        action={
          own ? (
            <IconButton icon="create-outline" label={t('changePhone')} onPress={() => setEditing(true)} />
          ) : (
            <Row gap="none">
              {phone ? (
                <IconButton
                  variant="cream"
                  icon="call"
                  size="md"
                  label={t('emergency:call', { name, number })}
                  onPress={() => call(phone)}
                />
              ) : null}
              {group.ownerId === userId && <MemberMenu group={group} member={member} />}
            </Row>
          )
        }
      />
      {editing && <MemberPhoneSheet groupId={group.id} phone={phone} onClose={() => setEditing(false)} />}
    </>
  );
}

/** During a roll call, those who have not answered come first. */
export function Members({ group }: { group: CompanionGroup }): ReactElement {
  const { t } = useTranslation('groups');
  const members = [...group.members].sort((a, b) => Number(a.presentAt !== null) - Number(b.presentAt !== null));
  return (
    <Section title={t('members')}>
      <CardList>
        {members.map((member) => (
          <MemberRow key={member.id} group={group} member={member} />
        ))}
      </CardList>
      <IconText icon="lock-closed" variant="caption" tone="muted">
        {t('privacy')}
      </IconText>
    </Section>
  );
}
