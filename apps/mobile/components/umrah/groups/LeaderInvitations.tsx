import { type LeaderInvitation, leaderPhone } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ConfirmButton, FormSheet, Row, TextField, useField } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { whenOnline } from '@/lib/when-online';
import { describeGroup } from './GroupHeading';
import { openGroup, useAccountPhone } from './GroupSheets';

function AcceptSheet({
  invitation: { id, name },
  onClose,
}: {
  invitation: LeaderInvitation;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('groups');
  const form = useSchemaForm(leaderPhone, { phone: useAccountPhone() });
  const accept = useGroupChange('acceptLeaderInvitation');
  return (
    <FormSheet
      form={form}
      title={name}
      submitLabel={t('lead.confirm')}
      onSubmit={(typed) => accept.mutateAsync({ id, ...typed }).then(openGroup)}
      onClose={onClose}
    >
      <TextField
        label={t('phone')}
        hint={t('lead.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        {...useField(form.control, 'phone')}
      />
    </FormSheet>
  );
}

export function LeaderInvitations(): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'lead' });
  const invitations = useApiQuery('listLeaderInvitations').data?.items;
  const decline = useApiMutation('declineLeaderInvitation');
  const [accepting, setAccepting] = useState<LeaderInvitation>();
  return (
    <>
      {invitations?.map((invitation) => (
        <Banner
          key={invitation.id}
          icon="star"
          eyebrow={t('invited')}
          title={invitation.name}
          body={describeGroup(invitation)}
        >
          <Row wrap gap="md">
            <Button small label={t('accept')} onPress={whenOnline(() => setAccepting(invitation))} />
            <ConfirmButton
              {...t('decline', { returnObjects: true })}
              small
              variant="outline"
              onConfirm={() => decline.mutateAsync({ id: invitation.id })}
            />
          </Row>
        </Banner>
      ))}
      {accepting && <AcceptSheet invitation={accepting} onClose={() => setAccepting(undefined)} />}
    </>
  );
}
