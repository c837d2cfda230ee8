import type { Order, Ticket } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '@/hooks/use-api';
import { useOnScreen } from '@/hooks/use-on-screen';
import { queryKeyOf } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';

export function useTickets(): ApiList<'listTickets'> {
  return useApiList('listTickets', {});
}

/** Showing a ticket marks it as read. */
export function useTicket(id: string): ApiQuery<'getTicket'> {
  const ticket = useApiQuery('getTicket', { id });
  const { mutate: markRead } = useApiMutation('markTicketRead');
  const unread = useOnScreen() && !ticket.isPaused ? ticket.data?.unread : 0;
  useEffect(() => {
    if (unread) markRead({ id });
  }, [id, unread, markRead]);
  return ticket;
}

/** Any route that changes a ticket and answers with it. */
export function useTicketChange<Name extends 'openTicket' | 'replyToTicket' | 'closeTicket' | 'assignTicket'>(
  name: Name,
): ApiMutation<Name> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  const keep = (ticket: Ticket): unknown =>
    queryClient.setQueryData(queryKeyOf('getTicket', { id: ticket.id }, accountId), ticket);
  return useApiMutation(name, { onSuccess: (ticket) => keep(ticket as Ticket) });
}

/** The user's latest orders, whatever their status. */
export function useOrdersToAskAbout(): Order[] {
  return useApiQuery('listOrders', {}).data?.items ?? [];
}
