import { hasAccess } from '@sesafar/contract';
import { colors } from '@sesafar/design-tokens';
import { Stack } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ExpiredSession } from '@/components/account/auth/ExpiredSession';
import { StillOpen } from '@/components/account/auth/SuspendedPage';
import { WelcomeRedirect } from '@/components/account/auth/WelcomeRedirect';
import { UploadQueue } from '@/components/account/documents/UploadQueue';
import { UrgentBanner } from '@/components/account/notifications/UrgentBanner';
import { LostCheckouts } from '@/components/order/checkout/LostCheckouts';
import { OwedRefunds } from '@/components/order/refunds/OwedRefunds';
import { KeptVouchers } from '@/components/order/vouchers/KeptVouchers';
import { LiveAccount } from '@/components/shell/LiveAccount';
import { SideRail } from '@/components/shell/SideRail';
import { UpdateGate } from '@/components/shell/UpdateGate';
import { KeptForTheTrip } from '@/components/trip/dashboard/KeptForTheTrip';
import { Column, KitProvider, Row, useWide } from '@/components/ui';
import { KeptForEmergencies } from '@/components/umrah/emergency/KeptForEmergencies';
import { PrayerReminders } from '@/components/umrah/prayer/PrayerReminders';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// Each screen's Page draws the header.
const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.paper } };

export default function RootLayout(): ReactElement {
  const { user, expiredUserId } = useSession();
  const wide = useWide();
  return (
    <KitProvider>
      <StatusBar style="light" />
      <Column grow gap="none" onLayout={hide}>
        <StillOpen value={<OwedRefunds />}>
          <UpdateGate>
            <UrgentBanner>
              <Row grow gap="none" align="stretch">
                {wide && <SideRail />}
                <Column grow gap="none">
                  <Stack screenOptions={screenOptions} />
                </Column>
              </Row>
            </UrgentBanner>
          </UpdateGate>
        </StillOpen>
      </Column>
      <WelcomeRedirect />
      <PrayerReminders />
      {user && <LiveAccount key={user.id} />}
      {expiredUserId !== null && <ExpiredSession />}
      {user && hasAccess('booker', user) && <LostCheckouts />}
      {user && <KeptVouchers />}
      {user && hasAccess('booker', user) && <KeptForTheTrip />}
      {(!user || hasAccess('booker', user)) && <KeptForEmergencies />}
      {user && <UploadQueue />}
    </KitProvider>
  );
}
