import type { SupportContact } from '@sesafar/contract';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { OperatorContact } from './OperatorContact';
import { SignOutButton } from './SignOutButton';

/** What a suspended account can still do, which the root layout supplies. */
export const StillOpen = createContext<ReactNode>(null);

/** Chat and tickets are closed to a suspended account, so this says how else to reach the operator. */
export function SuspendedPage({ support }: { support: SupportContact }): ReactElement {
  const { t } = useTranslation(['auth', 'shell']);
  const isPartner = useUser()?.role === 'partner';
  return (
    <Page title={t('shell:appName')} width="form" centred>
      <EmptyState
        icon="pause"
        title={t('suspended.title')}
        body={t(isPartner ? 'suspended.partner' : 'suspended.pilgrim')}
      />
      {use(StillOpen)}
      <OperatorContact {...support} />
      <SignOutButton />
    </Page>
  );
}
