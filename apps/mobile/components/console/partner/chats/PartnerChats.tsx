import type { ChatThread } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { CallOtherSide } from '@/components/support/chat/CallOtherSide';
import { Chat } from '@/components/support/chat/Chat';
import { ContextBar } from '@/components/support/conversation/ContextBar';
import { ConversationCard } from '@/components/support/conversation/ConversationCard';
import { TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { Avatar, ListRow, Loaded, SearchField, Text } from '@/components/ui';
import { useThread } from '@/hooks/support/use-chat';
import { useApiList } from '@/hooks/use-api';
import { usePollingWithoutSocket } from '@/hooks/use-polling';
import { dotted } from '@/lib/figures';
import { previewOf } from '@/lib/support/chat-words';

function PilgrimBar({ thread: { user, orderId } }: { thread: ChatThread }): ReactElement {
  return (
    <ContextBar>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        action={orderId && <CallOtherSide orderId={orderId} />}
      />
    </ContextBar>
  );
}

function OpenChat({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useThread(id)} skeleton={<TranscriptSkeleton />}>
      {(thread) => (
        <>
          <PilgrimBar thread={thread} />
          <Chat thread={thread} />
        </>
      )}
    </Loaded>
  );
}

const views = ['waiting'] as const;

export function PartnerChats(): ReactElement {
  const { t } = useTranslation('partnerChats');
  const [view, setView] = useLinkedChoice('show', views);
  const [q, search] = useSearch();
  const query = useApiList('listPartnerThreads', { waiting: view && true, q }, usePollingWithoutSocket());
  const filters = (
    <>
      <SearchField {...search} label={t('search')} />
      <ViewChips withAll views={views} labelOf={() => t('waiting')} value={view} onChange={setView} />
    </>
  );
  return (
    <ConsoleList
      title={t('title')}
      detailTitle={t('one')}
      icon="chatbubbles"
      query={query}
      filters={filters}
      searched={q}
      empty={t(view ? 'noneWaiting' : 'none', { returnObjects: true })}
      // Opening one tells its writer that it was read.
      placeholder={t('choose', { returnObjects: true })}
      renderItem={(thread, choice) => (
        <ConversationCard
          {...choice}
          title={thread.user.name}
          preview={previewOf(thread)}
          at={thread.since}
          unread={thread.unread}
        >
          <Text variant="caption" tone="muted">
            {dotted(thread.order?.code, thread.order?.title)}
          </Text>
        </ConversationCard>
      )}
      renderDetail={(id) => <OpenChat id={id} />}
    />
  );
}
