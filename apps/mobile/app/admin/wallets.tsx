import type { ReactElement } from 'react';
import { WalletControl } from '@/components/admin/people/WalletControl';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function WalletControlScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <WalletControl />
    </RequireAccount>
  );
}
