import type { Contact } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ChipRow, ListRow, RemovableChip } from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useChatWithUser } from '@/hooks/order/use-chat-with-user';
import { describeContact, nameAccount } from '@/lib/console/admin/admin-words';

export function openAccount(id: string): void {
  router.push(`/admin/people?id=${id}`);
}

/** A row of a `CardList` that opens the account. */
export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={nameAccount(contact)}
      subtitle={describeContact(contact)}
      onPress={() => openAccount(contact.id)}
    />
  );
}

export function ChatButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const chat = useChatWithUser();
  return (
    <Button
      grow
      variant="outline"
      icon="chatbubbles"
      label={t('button')}
      busy={chat.isPending}
      onPress={() => chat.mutate({ userId })}
    />
  );
}

/** Names the partner or the person that the link narrows a list to, and lets go of them. */
export function NarrowedTo({ partner, person }: { partner?: string; person?: string }): ReactElement | null {
  const { t } = useTranslation(['accounts', 'moderation']);
  const company = useAdminRecord('getPartnerRecord', partner).data;
  const account = useAdminRecord('getAccount', person).data;
  if (!partner && !person) return null;
  return (
    <ChipRow>
      {partner ? (
        <RemovableChip
          label={company?.companyName ?? t('moderation:partners.one')}
          onRemove={() => router.setParams({ partner: undefined })}
        />
      ) : null}
      {person ? (
        <RemovableChip
          label={account ? nameAccount(account) : t('one')}
          onRemove={() => router.setParams({ person: undefined })}
        />
      ) : null}
    </ChipRow>
  );
}
