import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CardList, EmptyState, ListRow, Page, Text, toast } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { SignOutButton } from './SignOutButton';

/** Chat and tickets are closed to a suspended account, so this gives the operator's e-mail address. */
export function SuspendedPage({ contact }: { contact: string | undefined }): ReactElement {
  const { t } = useTranslation(['auth', 'shell']);
  const isPartner = useUser()?.role === 'partner';

  function write(): void {
    Linking.openURL(`mailto:${contact}`).catch(() => toast(t('suspended.noMailApp'), { tone: 'wrong' }));
  }

  return (
    <Page title={t('shell:appName')} width="form" centred>
      <EmptyState
        icon="pause"
        title={t('suspended.title')}
        body={t(isPartner ? 'suspended.partner' : 'suspended.pilgrim')}
      />
      {contact ? (
        <CardList variant="chosen">
          <ListRow
            icon="mail"
            title={t('suspended.write')}
            subtitle={<Text selectable>{contact}</Text>}
            onPress={write}
          />
        </CardList>
      ) : null}
      <SignOutButton />
    </Page>
  );
}
