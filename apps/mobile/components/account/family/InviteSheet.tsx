import { routes } from '@sesafar/contract';
import { INVITATION_DAYS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, FormSheet, IconText, SwitchRow, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUser } from '@/hooks/use-session';

const invitation = routes.inviteFamily.input;

/** It shows for as long as it is mounted. */
export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('family');
  const user = useUser();
  const form = useSchemaForm(invitation, { target: '', canBook: false });
  const target = useField(form.control, 'target');
  const { value, onChange } = useField(form.control, 'canBook');
  const invite = useApiMutation('inviteFamily');
  const typed = invitation.shape.target.safeParse(target.value).data;
  const isOwn = typed !== undefined && (typed === user?.email || typed === user?.phone);

  return (
    <FormSheet
      form={form}
      title={t('invite.title')}
      submitLabel={t('invite.send')}
      onSubmit={(input) =>
        invite
          .mutateAsync(input)
          .then(({ state, memberName: name }) =>
            toast(state === 'accepted' ? t('invite.already', { name }) : t('invite.sent')),
          )
      }
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t('invite.intro', { days: INVITATION_DAYS })}
      </Text>
      <TextField
        label={t('invite.target')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...target}
        error={isOwn ? t('invite.own') : target.error}
      />
      <CardList>
        <SwitchRow label={t('followers.canBook')} hint={t('followers.canBookHint')} value={value} onChange={onChange} />
      </CardList>
      <IconText icon="lock-closed">{t('followers.hint')}</IconText>
    </FormSheet>
  );
}
