import type { Order } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CardList, IconButton, ListRow, Row } from '@/components/ui';
import { call } from '@/lib/call';
import { PartnerChatButton } from './PartnerChatButton';

interface PartyRowProps {
  name: string;
  part: string;
  phone: string | null;
  chat: ReactNode;
  onPress?: () => void;
}

function PartyRow({ name, part, phone, chat, onPress }: PartyRowProps): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ? `${part}\n${formatPhone(phone)}` : part}
      chevron={false}
      onPress={onPress}
      action={
        <Row gap="none">
          {phone ? (
            <IconButton
              variant="solid"
              size="md"
              icon="call"
              label={t('sides.call', { name })}
              onPress={() => call(phone)}
            />
          ) : null}
          {chat}
        </Row>
      }
    />
  );
}

/** The buyer sees the seller, the seller the buyer and an admin both, with the ways to reach them. */
export function OtherSide({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker', { keyPrefix: 'sides' });
  const { relation, category, partnerId, pilgrimName } = order;
  const seesPilgrim = (relation === 'partner' || relation === 'admin') && pilgrimName !== '';
  const chat = <PartnerChatButton order={order} />;
  if (relation === 'partner' && !seesPilgrim) return null;
  return (
    <CardList>
      {seesPilgrim && (
        <PartyRow
          name={pilgrimName}
          part={t('pilgrim')}
          phone={order.pilgrimPhone}
          chat={relation === 'partner' && chat}
        />
      )}
      {relation !== 'partner' && (
        <PartyRow
          name={order.partnerName}
          part={t(category === 'package' ? 'agency' : 'partner')}
          phone={order.partnerPhone}
          chat={chat}
          onPress={() => router.push(`/partners/${partnerId}`)}
        />
      )}
    </CardList>
  );
}
