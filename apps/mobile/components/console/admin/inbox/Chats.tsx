import type { ReactElement } from 'react';
import { chatViews } from '@sesafar/rules';
import { Chat } from '@/components/support/chat/Chat';
import { TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { Loaded } from '@/components/ui';
import { useInboxList } from '@/hooks/console/admin/use-inbox';
import { useThread } from '@/hooks/support/use-chat';
import { useApiMutation } from '@/hooks/use-api';
import { previewOf } from '@/lib/support/chat-words';
import { toastError } from '@/lib/toast-error';
import { Inbox, useInboxFilters } from './Inbox';
import { InsertAnswer } from './InsertAnswer';
import { UserBar } from './UserBar';

function OpenChat({ id, onClosed }: { id: string; onClosed: () => void }): ReactElement {
  const [assigning, closing] = [useApiMutation('assignThread'), useApiMutation('closeThread')];
  return (
    <Loaded query={useThread(id)} skeleton={<TranscriptSkeleton />}>
      {(thread) => (
        <>
          <UserBar
            conversation={thread}
            readOnly={thread.with === 'partner'}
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

export function Chats(): ReactElement {
  const filters = useInboxFilters('chats', chatViews);
  return (
    <Inbox
      filters={filters}
      query={useInboxList('listInboxThreads', filters.input)}
      previewOf={previewOf}
      renderDetail={(id, goOn) => <OpenChat key={id} id={id} onClosed={goOn} />}
    />
  );
}
