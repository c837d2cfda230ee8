import { hasAccess, type User } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openToAll } from '@/components/account/destinations';
import { TabPage } from '@/components/account/TabPage';
import { useConsoleSwitch } from '@/components/account/use-console-switch';
import { Button, Column, Row, Shortcut, useWide } from '@/components/ui';
import { formatTarget } from '@/lib/account/contact-words';
import { ComingUp } from './ComingUp';
import { DashboardHero } from './DashboardHero';
import { DashboardMenu } from './DashboardMenu';
import { DashboardTiles } from './DashboardTiles';
import { DestinationList } from './DestinationList';
import { LaterTrips } from './LaterTrips';
import { NextTrip } from './NextTrip';
import { ProfileSummary } from './ProfileSummary';
import { RefundNotice } from './RefundNotice';

function PilgrimOverview({ user }: { user: User }): ReactElement {
  const wide = useWide();
  const Frame = wide ? Row : Column;
  return (
    <>
      <RefundNotice />
      <Frame gap={wide ? 'xl' : 'md'} align="stretch">
        <Column grow={wide}>
          <DashboardTiles walletEnabled={user.walletEnabled} />
          {wide && <DestinationList destinations={['saved', 'reading', 'settings', 'privacy']} />}
        </Column>
        <Column grow={wide}>
          <ComingUp />
          <LaterTrips />
        </Column>
      </Frame>
    </>
  );
}

export function AccountDashboard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('dashboard');
  const queryClient = useQueryClient();
  const titleMenu = useConsoleSwitch('dashboard');
  const work = titleMenu?.find(({ current }) => !current);
  const books = hasAccess('booker', user);
  const edit = (
    <Button
      small
      variant="outline"
      label={t('edit')}
      accessibilityLabel={t('editProfile')}
      onPress={() => router.push('/profile')}
    />
  );

  return (
    <TabPage
      title={t('title')}
      titleMenu={titleMenu}
      actions={<DashboardMenu />}
      ground="cream"
      width={books ? 'wide' : 'reading'}
      onRefresh={() => queryClient.refetchQueries({ queryKey: [user.id], type: 'active' })}
      hero={
        <DashboardHero aside={books && <NextTrip />}>
          <ProfileSummary user={user} caption={formatTarget(user.phone ?? user.email ?? '')} action={edit} />
        </DashboardHero>
      }
    >
      {work && <Shortcut icon={work.icon} title={work.label} onPress={work.onPress} />}
      {books ? (
        <PilgrimOverview user={user} />
      ) : (
        <DestinationList destinations={['profile', 'notifications', ...openToAll]} />
      )}
    </TabPage>
  );
}
