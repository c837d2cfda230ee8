import type { ReactElement } from 'react';
import { Verification } from '@/components/admin/verification/Verification';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function VerificationScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Verification />
    </RequireAccount>
  );
}
