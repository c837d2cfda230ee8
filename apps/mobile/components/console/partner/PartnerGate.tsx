import { isRefusal, type Partner } from '@sesafar/contract';
import { Redirect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { SignOutButton } from '@/components/account/auth/SignOutButton';
import { EmptyState, Loaded, Page } from '@/components/ui';
import { useApplication } from '@/hooks/console/partner/use-partner-application';
import { useUser } from '@/hooks/use-session';
import { useSocketEvent } from '@/hooks/use-socket';
import { APPLICATION_PAGE } from '@/lib/consoles';
import { PendingApplication } from './PendingApplication';

interface PartnerGateProps {
  children: (partner: Partner) => ReactNode;
}

function OnceApproved({ children }: PartnerGateProps): ReactElement {
  const { t } = useTranslation(['application', 'consoles']);
  const application = useApplication();
  const title = t('consoles:partner');
  // All that a suspension sends is the end of the socket.
  useSocketEvent('disconnect', () => void application.refetch());

  if (isRefusal(application.error, 'account_suspended')) {
    return (
      <Page title={title} back={false} width="form" centred>
        <EmptyState icon="pause" title={t('suspended.title')} body={t('suspended.body')}>
          <SignOutButton />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Loaded query={application} page={{ title }}>
      {(partner) => (partner.verified ? children(partner) : <PendingApplication partner={partner} />)}
    </Loaded>
  );
}

/** Goes round every screen of the console, and opens it only to an approved partner. A pilgrim is invited to apply. */
export function PartnerGate({ children }: PartnerGateProps): ReactElement {
  const user = useUser();
  const [openedAsStaff] = useState(user?.staff);
  return (
    <RequireAccount>
      {user?.role === 'partner' ? (
        <OnceApproved>{children}</OnceApproved>
      ) : (
        <Redirect href={openedAsStaff ? '/' : APPLICATION_PAGE} />
      )}
    </RequireAccount>
  );
}
