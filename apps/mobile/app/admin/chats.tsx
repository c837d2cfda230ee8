import type { InboxView } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { Chat } from '@/components/chat/Chat';
import { TranscriptSkeleton } from '@/components/conversation/Transcript';
import { Inbox } from '@/components/inbox/Inbox';
import { InsertAnswer } from '@/components/inbox/InsertAnswer';
import { UserBar } from '@/components/inbox/UserBar';
import { Loaded } from '@/components/ui';
import { useThread } from '@/hooks/use-chat';
import { useInboxThreads, useThreadChange } from '@/hooks/use-inbox';
import { previewOf } from '@/lib/chat-words';
import { toastError } from '@/lib/toast-error';

function OpenChat({ id, onClosed }: { id: string; onClosed: () => void }): ReactElement {
  const [assigning, closing] = [useThreadChange('assignThread'), useThreadChange('closeThread')];
  return (
    <Loaded query={useThread(id)} skeleton={<TranscriptSkeleton />}>
      {(thread) => (
        <>
          <UserBar
            conversation={thread}
            closing={closing.isPending}
            onAssign={(assigneeId) => assigning.mutate({ id, assigneeId }, { onError: toastError })}
            onClose={() =>
              closing.mutate({ id, lastSeq: thread.lastSeq }, { onSuccess: onClosed, onError: toastError })
            }
          />
          <Chat thread={thread} tools={<InsertAnswer into={thread} />} />
        </>
      )}
    </Loaded>
  );
}

function Chats(): ReactElement {
  const [view, setView] = useState<InboxView>('open');
  return (
    <Inbox
      kind="chats"
      query={useInboxThreads(view)}
      view={view}
      onView={setView}
      previewOf={previewOf}
      renderDetail={(id, goOn) => <OpenChat key={id} id={id} onClosed={goOn} />}
    />
  );
}

export default function ChatsScreen(): ReactElement {
  return (
    <RequireAccount roles={['admin']}>
      <Chats />
    </RequireAccount>
  );
}
