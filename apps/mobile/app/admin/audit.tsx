import type { ReactElement } from 'react';
import { AuditTrail } from '@/components/admin/AuditTrail';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function AuditTrailScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <AuditTrail />
    </RequireAccount>
  );
}
