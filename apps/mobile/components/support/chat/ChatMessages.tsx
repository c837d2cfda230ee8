import type { ChatMessage, ChatThread } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Transcript, type TranscriptEntry, TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { Button, EmptyState, NotLoaded, OfflineBanner, Scroll } from '@/components/ui';
import { useLiveMessages, useReadMark } from '@/hooks/support/use-chat';
import { useOnTeam, useTeamNames } from '@/hooks/support/use-support';
import { type QueuedMessage, useChatOutbox } from '@/stores/chat-outbox';
import { Attachment, AttachmentLabel } from './Attachment';
import { NotSent } from './NotSent';

function toQueuedEntry({ clientId, text, writtenAt, attachmentType, refused }: QueuedMessage): TranscriptEntry {
  return {
    id: clientId,
    own: true,
    text,
    sentAt: writtenAt,
    mark: refused ? undefined : 'sending',
    attachment: attachmentType && <AttachmentLabel mediaType={attachmentType} />,
    note: refused && <NotSent clientId={clientId} refused={refused} />,
  };
}

/** The thread's history, followed by what is still in the outbox. */
export function ChatMessages({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation('chat');
  const onTeam = useOnTeam(thread);
  const teamNames = useTeamNames();
  const history = useLiveMessages(thread);
  const messages = history.data?.items ?? [];
  const queued = useChatOutbox((outbox) => outbox.queued).filter(
    ({ threadId, clientId }) => threadId === thread.id && !messages.some((stored) => stored.clientId === clientId),
  );
  useReadMark(thread, messages.find(({ fromTeam }) => fromTeam !== onTeam)?.seq ?? 0);

  function toEntry({
    id,
    seq,
    senderId,
    fromTeam,
    text,
    sentAt,
    attachmentKey,
    attachmentType,
  }: ChatMessage): TranscriptEntry {
    const own = fromTeam === onTeam;
    const mark = seq <= (onTeam ? thread.userReadSeq : thread.teamReadSeq) ? 'read' : 'sent';
    return {
      id,
      own,
      text,
      sentAt,
      author: teamNames.get(senderId),
      mark: own ? mark : undefined,
      attachment: attachmentKey && attachmentType && (
        <Attachment threadId={thread.id} fileKey={attachmentKey} mediaType={attachmentType} temporary={onTeam} />
      ),
    };
  }

  const entries = [...queued.map(toQueuedEntry).reverse(), ...messages.map(toEntry)];
  if (entries.length === 0) {
    const greeting = onTeam ? 'team' : thread.orderId ? 'order' : 'general';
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
