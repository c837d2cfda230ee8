import type { Order } from '@sesafar/contract';
import { chatPath } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useChatWithUser } from '@/hooks/order/use-chat-with-user';

/** With the team, or for an admin with the pilgrim. It is the main button only while nothing else moves the order on. */
export function OrderChatButton({ order: { id, userId, relation, allowedActions } }: { order: Order }): ReactElement {
  const { t } = useTranslation('chat');
  const withPilgrim = useChatWithUser();
  const leads =
    relation !== 'admin' && allowedActions.every((action) => action === 'cancel' || action === 'request_cancel');
  return (
    <Button
      grow
      icon="chatbubbles"
      variant={leads ? 'primary' : 'outline'}
      label={t('button')}
      busy={withPilgrim.isPending}
      onPress={() => (relation === 'admin' ? withPilgrim.mutate({ userId, orderId: id }) : router.push(chatPath(id)))}
    />
  );
}
