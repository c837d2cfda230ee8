import type { Role } from '@sesafar/rules';
import { Redirect, router } from 'expo-router';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '@/components/ui';
import { useCurrentLink } from '@/hooks/use-current-link';
import { useSuspension } from '@/hooks/use-session';
import { useSession } from '@/stores/session';
import { SuspendedPage } from './SuspendedPage';

function SignInAndReturn(): ReactElement {
  return <Redirect href={{ pathname: '/welcome', params: { next: useCurrentLink() } }} />;
}

/**
 * Goes round a screen's body, or a folder's `_layout`. A guest signs in and comes back to the same link.
 * It only spares people a refusal: the server checks every request itself.
 */
export function RequireAccount({ roles, children }: { roles?: readonly Role[]; children: ReactNode }): ReactElement {
  const { t } = useTranslation('shell');
  const { user, expiredUserId } = useSession();
  const suspension = useSuspension();
  const [openedSignedIn] = useState(user !== null);

  // Whoever signs in after a sign-out starts at Home, not where the last person left off.
  if (!user) return openedSignedIn && !expiredUserId ? <Redirect href="/welcome" /> : <SignInAndReturn />;
  if (suspension) return <SuspendedPage {...suspension} />;
  if (!roles || roles.includes(user.role)) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <Page title={t('appName')}>
      <EmptyState
        icon="lock-closed"
        title={t('otherRole.title')}
        body={t('otherRole.body')}
        action={{ label: t('goHome'), onPress: () => router.navigate('/') }}
      />
    </Page>
  );
}
