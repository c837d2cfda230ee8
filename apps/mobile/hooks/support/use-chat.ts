import type { ChatThread } from '@sesafar/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ChatParty } from '@sesafar/rules';
import { useBackend } from '@/contexts/backend';
import { type ApiList, type ApiQuery, useApi, useApiList, useApiQuery } from '@/hooks/use-api';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useOnline } from '@/hooks/use-online';
import { usePollingWithoutSocket } from '@/hooks/use-polling';
import { useSocketConnected, useSocketEvent } from '@/hooks/use-socket';
import { invalidateTopics, queryKeyOf } from '@/lib/query-client';
import { isUnbroken, keepMessage } from '@/lib/support/chat-history';
import { emitEvent } from '@/lib/support/emit-event';
import { accountIdOf, useSession } from '@/stores/session';
import { useSide } from './use-support';

const CHAT_POLL_MS = 3000;

export function useThreads(enabled = true): ApiList<'listThreads'> {
  return useApiList('listThreads', {}, { enabled });
}

export function useThread(id: string): ApiQuery<'getThread'> {
  return useApiQuery('getThread', { id }, usePollingWithoutSocket(CHAT_POLL_MS));
}

/** The user's chat about an order, or the general one. It is looked up first, since opening it would also undo its closing. */
export function useThreadAbout(orderId: string | undefined, party?: ChatParty): UseQueryResult<ChatThread> {
  const api = useApi();
  const subject = { about: orderId ?? 'general', with: party };
  return useQuery({
    ...usePollingWithoutSocket(CHAT_POLL_MS),
    queryKey: queryKeyOf('listThreads', subject, useSession(accountIdOf)),
    async queryFn() {
      const page = await api.listThreads(subject);
      return { ...page, items: [page.items[0] ?? (await api.openThread({ orderId, with: party }))] as const };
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
  const { socket, api, queryClient } = useBackend();
  const [side, connected, online, onScreen] = [useSide(thread), useSocketConnected(), useOnline(), useOnScreen()];
  const readSeq = { asker: thread.userReadSeq, answerer: thread.teamReadSeq, onlooker: Infinity }[side];
  const due = seq > readSeq && online && onScreen;
  useEffect(() => {
    if (!due) return;
    const marked = connected
      ? emitEvent(socket, 'thread:read', { threadId: thread.id, seq })
      : api.markThreadRead({ id: thread.id, seq }).then(() => invalidateTopics(queryClient, ['threads']));
    // A mark that is lost goes again with the next message, visit or connection.
    marked.catch(() => undefined);
  }, [socket, api, queryClient, connected, thread.id, seq, due]);
}
