import type { ReactElement } from 'react';
import { Partners } from '@/components/admin/partners/Partners';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function PartnersScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Partners />
    </RequireAccount>
  );
}
