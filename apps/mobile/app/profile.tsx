import { hasAccess, type User } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { usePlace } from '@/components/dashboard/places';
import { ProfileSummary } from '@/components/dashboard/ProfileSummary';
import { Contacts } from '@/components/profile/Contacts';
import { DataChoices } from '@/components/profile/DataChoices';
import { PersonalDetails } from '@/components/profile/PersonalDetails';
import { CardList, Column, ListRow, Page, Section } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { formatMonthInFull } from '@/lib/dates';

function Profile({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const place = usePlace();
  const [leaving, setLeaving] = useState<'here' | 'everywhere'>();
  return (
    <Page title={t('title')} back="/dashboard">
      <Column gap="xl">
        <ProfileSummary user={user} caption={t('since', { month: formatMonthInFull(user.createdAt) })} />
        <PersonalDetails user={user} />
        <Contacts user={user} />
        <Section title={t('account')}>
          <CardList>
            {hasAccess('booker', user) && <ListRow {...place('family')} title={t('travellers')} />}
            <ListRow {...place('settings')} />
            <ListRow {...place('privacy')} />
            <ListRow icon="log-out" title={t('auth:signOut.action')} onPress={() => setLeaving('here')} />
            <ListRow
              icon="phone-portrait"
              title={t('auth:signOut.everywhere.action')}
              subtitle={t('auth:signOut.everywhere.hint')}
              onPress={() => setLeaving('everywhere')}
            />
          </CardList>
        </Section>
        <DataChoices />
      </Column>
      {leaving && <SignOutDialog everywhere={leaving === 'everywhere'} onClose={() => setLeaving(undefined)} />}
    </Page>
  );
}

export default function ProfileScreen(): ReactElement {
  const user = useUser();
  return <RequireAccount>{user && <Profile user={user} />}</RequireAccount>;
}
