import type { StaffMember } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ConfirmButton, EmptyState, IconText, Loaded, Page, Row, toast } from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useGoToTab } from '@/hooks/use-open-tab';
import { useUser } from '@/hooks/use-session';
import { toastError } from '@/lib/toast-error';

const terms = [
  ['work', 'briefcase'],
  ['own', 'person'],
  ['apart', 'hand-left'],
] as const;

interface EmployersProps {
  inConsole?: boolean;
}

function Employer({
  member: { id, companyName: name, joinedAt },
  inConsole,
}: EmployersProps & { member: StaffMember }): ReactElement {
  const { t } = useTranslation('company', { keyPrefix: 'join' });
  const [accept, leave] = [useApiMutation('acceptStaffInvitation'), useApiMutation('removeStaff')];
  const [atWork, goToTab] = [useUser()?.staff, useGoToTab()];
  const join = (): void => void accept.mutateAsync({ id }).then(() => toast(t('accepted', { name })), toastError);
  return (
    <Banner icon={joinedAt ? 'briefcase' : 'mail-open'} eyebrow={t(joinedAt ? 'workingFor' : 'invitedBy')} title={name}>
      {terms.map(([term, icon]) => (
        <IconText key={term} icon={icon} variant="small" tone="plain">
          {t(`terms.${term}`)}
        </IconText>
      ))}
      <Row wrap>
        <ConfirmButton
          danger
          variant="outline"
          {...t(joinedAt ? 'leave' : 'decline', { name, returnObjects: true })}
          onConfirm={() => leave.mutateAsync({ id })}
        />
        {!joinedAt && <Button grow label={t('accept')} busy={accept.isPending} onPress={join} />}
        {joinedAt && atWork && !inConsole ? (
          <Button grow label={t('open')} onPress={() => goToTab('/partner')} />
        ) : null}
      </Row>
    </Banner>
  );
}

/** The company that the user works for, and those that have invited them. */
export function Employers({ inConsole }: EmployersProps): ReactElement {
  const { t } = useTranslation('company', { keyPrefix: 'join' });
  return (
    <Loaded query={useApiQuery('listEmployers', {}, { staleTime: 0 })}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon="mail-open" {...t('none', { returnObjects: true })} />
        ) : (
          items.map((member) => <Employer key={member.id} member={member} inConsole={inConsole} />)
        )
      }
    </Loaded>
  );
}

/** Where an invitation leads. Its reader has no console yet. */
export function JoinPage(): ReactElement {
  const { t } = useTranslation('company');
  return (
    <Page title={t('join.title')} back="/" width="form">
      <Employers />
    </Page>
  );
}
