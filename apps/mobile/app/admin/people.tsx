import type { ReactElement } from 'react';
import { People } from '@/components/admin/people/People';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function PeopleScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <People />
    </RequireAccount>
  );
}
