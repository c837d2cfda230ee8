import type { ChatThread, TicketSummary } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { OwnConversation } from '@/components/support/help/OwnConversations';
import { EmptyState, Page, PagedList, Segments } from '@/components/ui';
import { useThreads } from '@/hooks/support/use-chat';
import { useTickets } from '@/hooks/support/use-tickets';

const kinds = ['chats', 'tickets'] as const;

function History(): ReactElement {
  const { t } = useTranslation('help', { keyPrefix: 'history' });
  const lists = { chats: useThreads(), tickets: useTickets() };
  const [kind = lists.chats.data?.items.length === 0 ? 'tickets' : 'chats', setKind] =
    useState<(typeof kinds)[number]>();
  return (
    <Page title={t('title')} back="/help" scroll={false} query={lists[kind]}>
      <PagedList<ChatThread | TicketSummary>
        query={lists[kind]}
        gap="sm"
        header={
          <Segments
            label={t('title')}
            options={kinds.map((value) => ({ value, label: t(value) }))}
            value={kind}
            onChange={setKind}
          />
        }
        empty={<EmptyState icon="chatbubbles-outline" title={t(`empty.${kind}`)} body={t('empty.body')} />}
        renderItem={(item) => <OwnConversation item={item} />}
      />
    </Page>
  );
}

export default function HelpHistoryScreen(): ReactElement {
  return (
    <RequireAccount>
      <History />
    </RequireAccount>
  );
}
