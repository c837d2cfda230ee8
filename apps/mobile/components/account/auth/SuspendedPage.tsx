import type { SupportContact } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CardList, EmptyState, ListRow, Page, Text, toast } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { call } from '@/lib/call';
import { SignOutButton } from './SignOutButton';

/** What a suspended account can still do, which the root layout supplies. */
export const StillOpen = createContext<ReactNode>(null);

/** Chat and tickets are closed to a suspended account, so this says how else to reach the operator. */
export function SuspendedPage({ support: { email, phone } }: { support: SupportContact }): ReactElement {
  const { t } = useTranslation(['auth', 'shell']);
  const isPartner = useUser()?.role === 'partner';

  function write(): void {
    Linking.openURL(`mailto:${email}`).catch(() => toast(t('suspended.noMailApp'), { tone: 'wrong' }));
  }

  return (
    <Page title={t('shell:appName')} width="form" centred>
      <EmptyState
        icon="pause"
        title={t('suspended.title')}
        body={t(isPartner ? 'suspended.partner' : 'suspended.pilgrim')}
      />
      {use(StillOpen)}
      <CardList variant="chosen">
        <ListRow icon="mail" title={t('suspended.write')} subtitle={<Text selectable>{email}</Text>} onPress={write} />
        {phone ? (
          <ListRow
            icon="call"
            title={t('suspended.call')}
            subtitle={<Text selectable>{formatPhone(phone)}</Text>}
            onPress={() => call(phone)}
          />
        ) : null}
      </CardList>
      <SignOutButton />
    </Page>
  );
}
