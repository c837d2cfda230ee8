import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { NewUserForm } from '@/components/account/auth/NewUserForm';
import { SignIn } from '@/components/account/auth/SignIn';
import { WelcomeFrame } from '@/components/account/auth/WelcomeFrame';
import { LostButton } from '@/components/umrah/emergency/LostButton';
import { useUser } from '@/hooks/use-session';
import { landingOf } from '@/lib/consoles';

/** Anyone can write a link to Welcome, so `next` may only lead to a screen of this app. */
const OWN_PATH = /^\/(?!welcome)\w/;

export default function WelcomeScreen(): ReactElement {
  const user = useUser();
  const { next } = useLocalSearchParams();
  const destination = typeof next === 'string' && OWN_PATH.test(next) ? next : landingOf(user);
  const ready = Boolean(user?.name);

  useEffect(() => {
    if (ready) router.dismissTo(destination);
  }, [ready, destination]);

  return <WelcomeFrame>{user ? !ready && <NewUserForm /> : <SignIn whileExpired={<LostButton />} />}</WelcomeFrame>;
}
