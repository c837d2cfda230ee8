import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { SavedOfferings } from '@/components/browse/compare/SavedOfferings';

export default function SavedScreen(): ReactElement {
  return (
    <RequireAccount>
      <SavedOfferings />
    </RequireAccount>
  );
}
