import type { ChatThread, TicketSummary } from '@sesafar/contract';
import { chatPath } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationCard } from '@/components/support/conversation/ConversationCard';
import { TicketStateTag } from '@/components/support/tickets/TicketStateTag';
import { Column, Section, Text } from '@/components/ui';
import { useThreads } from '@/hooks/support/use-chat';
import { useTickets } from '@/hooks/support/use-tickets';
import { dotted } from '@/lib/figures';
import { previewOf } from '@/lib/support/chat-words';

const LATEST_SHOWN = 2;

export function OwnConversation({ item }: { item: ChatThread | TicketSummary }): ReactElement {
  const { t } = useTranslation(['help', 'tickets', 'chat']);
  if ('subject' in item) {
    return (
      <ConversationCard
        title={item.subject}
        preview={item.body}
        at={item.since}
        unread={item.unread}
        onPress={() => router.push(`/help/tickets/${item.id}`)}
      >
        <TicketStateTag state={item.state} />
        <Text variant="caption" tone="muted">
          {t('tickets:numbered', { number: item.number })}
        </Text>
      </ConversationCard>
    );
  }
  const withTeam = item.order ? t('chatAbout', { title: item.order.title }) : t('chat:open');
  return (
    <ConversationCard
      title={item.with === 'partner' ? dotted(item.partnerName, item.order?.title) : withTeam}
      preview={previewOf(item)}
      at={item.lastMessage?.sentAt ?? item.since}
      unread={item.unread}
      onPress={() => router.push(chatPath(item.orderId, item.with))}
    />
  );
}

/** Every chat and ticket with an unread reply, and the latest of the rest. */
export function LatestConversations(): ReactElement | null {
  const { t } = useTranslation('help');
  const shown = [...(useThreads().data?.items ?? []), ...(useTickets().data?.items ?? [])]
    .sort((a, b) => b.since.localeCompare(a.since))
    .filter(({ unread }, index) => unread > 0 || index < LATEST_SHOWN);
  if (shown.length === 0) return null;
  return (
    <Section
      title={t('history.title')}
      action={{ label: t('history.seeAll'), onPress: () => router.push('/help/history') }}
    >
      <Column gap="sm">
        {shown.map((item) => (
          <OwnConversation key={item.id} item={item} />
        ))}
      </Column>
    </Section>
  );
}
