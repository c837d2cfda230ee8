import type { ReactElement, ReactNode } from 'react';
import { useIsBooker } from '@/hooks/use-session';
import { RequireAccount } from './RequireAccount';

/** For the screens of those who travel or book. */
export function RequireBooker({ children }: { children: ReactNode }): ReactElement {
  return <RequireAccount roles={useIsBooker() ? undefined : []}>{children}</RequireAccount>;
}
