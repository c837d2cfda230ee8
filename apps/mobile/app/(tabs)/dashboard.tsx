import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { AccountDashboard } from '@/components/trip/dashboard/AccountDashboard';
import { GuestDashboard } from '@/components/trip/dashboard/GuestDashboard';
import { useUser } from '@/hooks/use-session';

export default function DashboardScreen(): ReactElement {
  const user = useUser();
  return user ? (
    <RequireAccount>
      <AccountDashboard user={user} />
    </RequireAccount>
  ) : (
    <GuestDashboard />
  );
}
