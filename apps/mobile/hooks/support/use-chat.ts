import type { ChatThread } from '@sesafar/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useBackend } from '@/contexts/backend';
import { type ApiList, type ApiQuery, useApi, useApiList, useApiQuery } from '@/hooks/use-api';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useSocketConnected, useSocketEvent } from '@/hooks/use-socket';
import { queryKeyOf } from '@/lib/query-client';
import { isUnbroken, keepMessage } from '@/lib/support/chat-history';
import { emitEvent } from '@/lib/support/emit-event';
import { accountIdOf, useSession } from '@/stores/session';
import { useOnTeam } from './use-support';

export function useThreads(enabled = true): ApiList<'listThreads'> {
  return useApiList('listThreads', {}, { enabled });
}

export function useThread(id: string): ApiQuery<'getThread'> {
  return useApiQuery('getThread', { id });
}

/** The user's chat about an order, or the general one. It is looked up first, since opening it would also undo its closing. */
export function useThreadAbout(orderId: string | undefined): UseQueryResult<ChatThread> {
  const api = useApi();
  const about = orderId ?? 'general';
  return useQuery({
    queryKey: queryKeyOf('listThreads', { about }, useSession(accountIdOf)),
    async queryFn() {
      const page = await api.listThreads({ about });
      return { ...page, items: [page.items[0] ?? (await api.openThread({ orderId }))] as const };
    },
    select: ({ items: [thread] }) => thread,
  });
}

/** A thread's messages, newest first. Events add to them at once, and any number that is missing is fetched. */
export function useLiveMessages({ id, lastSeq }: ChatThread): ApiList<'listMessages'> {
  const { socket, queryClient } = useBackend();
  const connected = useSocketConnected();
  const messages = useApiList('listMessages', { id });
  const [heardOfSeq, setHeardOfSeq] = useState(0);

  useEffect(() => {
    // Should joining fail, `stale` events still bring the thread's `lastSeq`.
    if (connected)
      emitEvent(socket, 'thread:join', { threadId: id }).then(
        (joined) => setHeardOfSeq((seq) => Math.max(seq, joined.lastSeq)),
        () => undefined,
      );
  }, [socket, id, connected]);

  useSocketEvent('message:new', (message) => {
    if (message.threadId !== id) return;
    keepMessage(queryClient, message);
    // A fetch that is under way may have missed this message, and will replace the list.
    if (messages.isFetching) setHeardOfSeq((seq) => Math.max(seq, message.seq));
  });

  const { data, isSuccess, fetchStatus, refetch } = messages;
  const behind = isSuccess && fetchStatus === 'idle' && !isUnbroken(data.items, Math.max(lastSeq, heardOfSeq));
  useEffect(() => {
    if (behind) void refetch();
  }, [behind, refetch]);

  return messages;
}

/** Tells the other side how far the viewer has read, while the chat is in view. */
export function useReadMark(thread: ChatThread, seq: number): void {
  const { socket } = useBackend();
  const [connected, onScreen] = [useSocketConnected(), useOnScreen()];
  const due = seq > (useOnTeam(thread) ? thread.teamReadSeq : thread.userReadSeq) && connected && onScreen;
  useEffect(() => {
    // A mark that is lost goes again with the next message, visit or connection.
    if (due) emitEvent(socket, 'thread:read', { threadId: thread.id, seq }).catch(() => undefined);
  }, [socket, thread.id, seq, due]);
}
