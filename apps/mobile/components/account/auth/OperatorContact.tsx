import type { SupportContact } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CardList, ListRow, Text, toast } from '@/components/ui';
import { call } from '@/lib/call';

/** For someone who can open neither a chat nor a ticket. */
export function OperatorContact({ email, phone }: SupportContact): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'team' });

  function write(): void {
    Linking.openURL(`mailto:${email}`).catch(() => toast(t('noMailApp'), { tone: 'wrong' }));
  }

  return (
    <CardList variant="chosen">
      <ListRow icon="mail" title={t('write')} subtitle={<Text selectable>{email}</Text>} onPress={write} />
      {phone ? (
        <ListRow
          icon="call"
          title={t('call')}
          subtitle={<Text selectable>{formatPhone(phone)}</Text>}
          onPress={() => call(phone)}
        />
      ) : null}
    </CardList>
  );
}
