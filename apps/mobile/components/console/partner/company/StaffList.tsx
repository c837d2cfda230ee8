import { routes, type StaffMember } from '@sesafar/contract';
import { INVITATION_DAYS, MAX_STAFF } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  CardList,
  ConfirmButton,
  FormSheet,
  IconDisc,
  ListRow,
  Loaded,
  Section,
  SkeletonRows,
  Text,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUser } from '@/hooks/use-session';
import { formatTarget } from '@/lib/account/contact-words';
import { formatDay } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';

const invitation = routes.inviteStaff.input;

function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('company', { keyPrefix: 'invite' });
  const user = useUser();
  const form = useSchemaForm(invitation, { target: '' });
  const target = useField(form.control, 'target');
  const invite = useApiMutation('inviteStaff');
  const isOwn = [user?.email, user?.phone].includes(invitation.shape.target.safeParse(target.value).data ?? '');
  return (
    <FormSheet
      form={form}
      title={t('action')}
      submitLabel={t('send')}
      onSubmit={(typed) => invite.mutateAsync(typed).then(() => toast(t('sent')))}
      onClose={onClose}
    >
      <Text variant="small">{t('body', { days: INVITATION_DAYS })}</Text>
      <TextField
        autoFocus
        label={t('target')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...target}
        error={isOwn ? t('own') : target.error}
      />
    </FormSheet>
  );
}

function MemberRow({ member: { id, name, target, joinedAt, expiresAt } }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('company');
  const remove = useApiMutation('removeStaff');
  const title = name || formatTarget(target);
  return (
    <ListRow
      leading={joinedAt ? <Avatar name={title} /> : <IconDisc icon="mail-unread" />}
      title={title}
      subtitle={joinedAt ? formatTarget(target) : t('invitedUntil', { day: formatDay(expiresAt) })}
      action={
        <ConfirmButton
          small
          danger
          variant="outline"
          {...t(joinedAt ? 'remove' : 'uninvite', { name: title, returnObjects: true })}
          onConfirm={() => remove.mutateAsync({ id })}
        />
      }
    />
  );
}

export function StaffList(): ReactElement {
  const { t } = useTranslation('company');
  const [inviting, setInviting] = useState(false);
  return (
    <Section title={t('staff')} hint={t('staffHint')}>
      <Loaded query={useApiQuery('listStaff', { limit: MAX_STAFF })} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length > 0 && (
            <CardList>
              {items.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </CardList>
          )
        }
      </Loaded>
      <Button icon="person-add" label={t('invite.action')} onPress={whenOnline(() => setInviting(true))} />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Section>
  );
}
