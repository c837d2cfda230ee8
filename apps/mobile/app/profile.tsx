import { hasAccess, type User } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { SignOutDialog } from '@/components/account/auth/SignOutDialog';
import { useDestination } from '@/components/account/destinations';
import { Contacts } from '@/components/account/profile/Contacts';
import { DataChoices } from '@/components/account/profile/DataChoices';
import { Devices } from '@/components/account/profile/Devices';
import { PersonalDetails } from '@/components/account/profile/PersonalDetails';
import { ProfileSummary } from '@/components/trip/dashboard/ProfileSummary';
import { CardList, Column, ListRow, Section } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { formatMonthInFull } from '@/lib/dates';

function Profile({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const destination = useDestination();
  const [leaving, setLeaving] = useState<'here' | 'everywhere'>();
  return (
    <AccountPage title={t('title')}>
      <Column gap="xl">
        <ProfileSummary user={user} caption={t('since', { month: formatMonthInFull(user.createdAt) })} />
        <PersonalDetails user={user} />
        <Contacts user={user} />
        <Devices />
        <Section title={t('account')}>
          <CardList>
            {hasAccess('booker', user) && <ListRow {...destination('family')} title={t('travellers')} />}
            <ListRow {...destination('settings')} />
            <ListRow {...destination('privacy')} />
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
    </AccountPage>
  );
}

export default function ProfileScreen(): ReactElement {
  const user = useUser();
  return <RequireAccount>{user && <Profile user={user} />}</RequireAccount>;
}
