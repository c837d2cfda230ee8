import { router } from 'expo-router';
import { useCurrentLink } from '@/hooks/use-current-link';
import { useUser } from '@/hooks/use-session';

/** Wraps a press that needs an account. A guest signs in first, and comes back to this screen. */
export function useSignedIn(): (act: () => void) => () => void {
  const user = useUser();
  const next = useCurrentLink();
  return (act) => (user ? act : () => router.push({ pathname: '/welcome', params: { next } }));
}
