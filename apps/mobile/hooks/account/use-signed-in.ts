import { router } from 'expo-router';
import { useCurrentLink } from '@/hooks/use-current-link';
import { useUser } from '@/hooks/use-session';

/** Wraps a press that needs an account. A guest signs in first, and comes back to this screen, with `query` added to its link. */
export function useSignedIn(query?: string): (act: () => void) => () => void {
  const user = useUser();
  const link = useCurrentLink();
  const next = query ? `${link}${link.includes('?') ? '&' : '?'}${query}` : link;
  return (act) => (user ? act : () => router.push({ pathname: '/welcome', params: { next } }));
}
