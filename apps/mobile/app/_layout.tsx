import { hasAccess } from '@sesafar/contract';
import { colors } from '@sesafar/design-tokens';
import { Stack } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ExpiredSession } from '@/components/auth/ExpiredSession';
import { StillOpen } from '@/components/auth/SuspendedPage';
import { WelcomeRedirect } from '@/components/auth/WelcomeRedirect';
import { LostCheckouts } from '@/components/checkout/LostCheckouts';
import { KeptForTheTrip } from '@/components/dashboard/KeptForTheTrip';
import { UploadQueue } from '@/components/documents/UploadQueue';
import { KeptForEmergencies } from '@/components/emergency/KeptForEmergencies';
import { PrayerReminders } from '@/components/prayer/PrayerReminders';
import { OwedRefunds } from '@/components/refunds/OwedRefunds';
import { LiveAccount } from '@/components/shell/LiveAccount';
import { Column, KitProvider } from '@/components/ui';
import { KeptVouchers } from '@/components/vouchers/KeptVouchers';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// Each screen's Page draws the header.
const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.paper } };

export default function RootLayout(): ReactElement {
  const { user, expiredUserId } = useSession();
  return (
    <KitProvider>
      <StatusBar style="light" />
      <Column grow gap="none" onLayout={hide}>
        <StillOpen value={<OwedRefunds />}>
          <Stack screenOptions={screenOptions} />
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
