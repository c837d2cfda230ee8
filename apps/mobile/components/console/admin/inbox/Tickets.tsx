import type { ReactElement } from 'react';
import { inboxViews } from '@sesafar/rules';
import { TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { TicketReplies } from '@/components/support/tickets/TicketReplies';
import { Loaded } from '@/components/ui';
import { useInboxList } from '@/hooks/console/admin/use-inbox';
import { useTicket, useTicketChange } from '@/hooks/support/use-tickets';
import { toastError } from '@/lib/toast-error';
import { Inbox, useInboxFilters } from './Inbox';
import { InsertAnswer } from './InsertAnswer';
import { UserBar } from './UserBar';

function OpenTicket({ id, onClosed }: { id: string; onClosed: () => void }): ReactElement {
  const [assigning, closing] = [useTicketChange('assignTicket'), useTicketChange('closeTicket')];
  return (
    <Loaded query={useTicket(id)} skeleton={<TranscriptSkeleton />}>
      {(ticket) => (
        <>
          <UserBar
            conversation={ticket}
            closing={closing.isPending}
            onAssign={(assigneeId) => assigning.mutate({ id, assigneeId }, { onError: toastError })}
            onClose={() =>
              closing.mutate({ id, replyCount: ticket.replyCount }, { onSuccess: onClosed, onError: toastError })
            }
          />
          <TicketReplies ticket={ticket} tools={<InsertAnswer into={ticket} />} />
        </>
      )}
    </Loaded>
  );
}

export function Tickets(): ReactElement {
  const filters = useInboxFilters('tickets', inboxViews);
  return (
    <Inbox
      filters={filters}
      query={useInboxList('listInboxTickets', filters.input)}
      previewOf={({ number, subject }) => `#${number} ${subject}`}
      renderDetail={(id, goOn) => <OpenTicket key={id} id={id} onClosed={goOn} />}
    />
  );
}
