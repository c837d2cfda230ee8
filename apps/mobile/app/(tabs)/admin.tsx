import type { ReactElement } from 'react';
import { Overview } from '@/components/admin/overview/Overview';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function AdminConsoleScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Overview />
    </RequireAccount>
  );
}
