import { useQuery } from '@tanstack/react-query';
import { useBackend } from '@/contexts/backend';

/** A lost phone's session may run out before its owner ends it, so this asks whenever the app comes back. It draws nothing. */
export function ExpiredSession(): null {
  const { auth } = useBackend();
  useQuery({ queryKey: ['device', 'expired-session'], queryFn: () => auth.checkExpired().then(() => null), gcTime: 0 });
  return null;
}
