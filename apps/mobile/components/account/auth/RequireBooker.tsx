import type { ReactElement, ReactNode } from 'react';
import { RequireAccount } from './RequireAccount';

/** For the screens of those who travel or book. */
export function RequireBooker({ children }: { children: ReactNode }): ReactElement {
  return <RequireAccount roles={['pilgrim', 'family']}>{children}</RequireAccount>;
}
