import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { SavedOfferings } from '@/components/compare/SavedOfferings';

export default function SavedScreen(): ReactElement {
  return (
    <RequireAccount>
      <SavedOfferings />
    </RequireAccount>
  );
}
