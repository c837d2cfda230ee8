import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentLink } from '@/hooks/use-current-link';
import { useOutdated } from '@/hooks/use-outdated';
import { useSession } from '@/stores/session';

/** Leads to Welcome from any screen: on a first launch, until a new user has a name, and when a session runs out or is ended. */
export function WelcomeRedirect(): null {
  const pathname = usePathname();
  const link = useCurrentLink();
  const { user, lookingAround } = useSession();
  // An app that is too old cannot save a name, and must still open Umrah Mode.
  const due = !useOutdated() && (user ? !user.name : pathname === '/' && !lookingAround);

  const goToWelcome = useEffectEvent(() => {
    // Someone may be holding the lost card out to a stranger.
    if (pathname !== '/welcome' && pathname !== '/lost')
      router.replace({ pathname: '/welcome', params: link === '/' ? {} : { next: link } });
  });

  useEffect(() => {
    if (due) goToWelcome();
  }, [due, pathname]);

  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (before.user && (session.expiredUserId || session.endedElsewhere)) goToWelcome();
      }),
    [],
  );

  return null;
}
