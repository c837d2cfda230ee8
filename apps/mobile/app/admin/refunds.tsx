import type { ReactElement } from 'react';
import { Refunds } from '@/components/admin/orders/Refunds';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function RefundsScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Refunds />
    </RequireAccount>
  );
}
