import type { ChatMessage, ChatThread } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatSide } from '@sesafar/rules';
import { ReportButton } from '@/components/browse/reports/ReportButton';
import { Transcript, type TranscriptEntry, TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { Button, EmptyState, NotLoaded, OfflineBanner, Scroll } from '@/components/ui';
import { useLiveMessages, useReadMark } from '@/hooks/support/use-chat';
import { useSide, useTeamNames } from '@/hooks/support/use-support';
import { Attachment } from './Attachment';
import { useQueuedEntries } from './use-queued-entries';

function greetingOf({ with: party, orderId }: ChatThread, side: ChatSide): 'team' | 'partner' | 'order' | 'general' {
  if (side !== 'asker') return 'team';
  if (party === 'partner') return 'partner';
  return orderId ? 'order' : 'general';
}

/** The thread's history, followed by what is still in the outbox. */
export function ChatMessages({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation('chat');
  const side = useSide(thread);
  const answering = side !== 'asker';
  const teamNames = useTeamNames();
  const history = useLiveMessages(thread);
  const messages = history.data?.items ?? [];
  const queued = useQueuedEntries(thread.id).filter(({ id }) => !messages.some(({ clientId }) => clientId === id));
  useReadMark(thread, messages.find(({ fromTeam }) => fromTeam !== answering)?.seq ?? 0);

  function toEntry(message: ChatMessage): TranscriptEntry {
    const { id, seq, fromTeam, text, sentAt, attachmentKey, attachmentType, removed } = message;
    const own = fromTeam === answering;
    const mark = seq <= (answering ? thread.userReadSeq : thread.teamReadSeq) ? 'read' : 'sent';
    const reportable = thread.with === 'partner' && !answering && fromTeam && !removed;
    return {
      id,
      own,
      text,
      sentAt,
      removed,
      author: message.senderName ?? teamNames.get(message.senderId),
      mark: own ? mark : undefined,
      attachment: attachmentKey && attachmentType && (
        <Attachment
          route="getChatAttachment"
          id={thread.id}
          fileKey={attachmentKey}
          mediaType={attachmentType}
          temporary={answering}
        />
      ),
      aside: reportable && <ReportButton subject={{ kind: 'message', subjectId: thread.id, seq }} />,
    };
  }

  const entries = [...queued, ...messages.map(toEntry)];
  if (entries.length === 0) {
    const greeting = greetingOf(thread, side);
    return (
      <Scroll centred>
        {history.data ? (
          <EmptyState
            icon="chatbubbles-outline"
            title={t(`empty.${greeting}.title`)}
            body={t(`empty.${greeting}.body`)}
          />
        ) : (
          <NotLoaded query={history} skeleton={<TranscriptSkeleton />} />
        )}
      </Scroll>
    );
  }

  const showEarlier = (): void => void (history.hasNextPage && history.fetchNextPage({ cancelRefetch: false }));
  return (
    <>
      {history.isRefetchError && <OfflineBanner query={history} />}
      <Transcript
        entries={entries}
        onTopReached={showEarlier}
        top={
          history.hasNextPage ? (
            <Button variant="link" label={t('earlier')} busy={history.isFetchingNextPage} onPress={showEarlier} />
          ) : undefined
        }
      />
    </>
  );
}
