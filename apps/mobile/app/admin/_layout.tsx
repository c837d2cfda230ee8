import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/auth/RequireAccount';

export default function AdminLayout(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Stack screenOptions={{ headerShown: false }} />
    </RequireAccount>
  );
}
