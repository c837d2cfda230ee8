import type { ReactElement } from 'react';
import { AllOrders } from '@/components/admin/orders/AllOrders';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function AllOrdersScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <AllOrders />
    </RequireAccount>
  );
}
