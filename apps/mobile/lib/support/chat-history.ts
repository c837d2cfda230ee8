import type { ChatMessage, Paged } from '@sesafar/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '@/lib/query-client';

type Pages = InfiniteData<Paged<ChatMessage>>;

/** Puts a message that came over the socket in its place, however late or often it comes. */
export function keepMessage(queryClient: QueryClient, message: ChatMessage): void {
  queryClient.setQueriesData<Pages>({ queryKey: queryKeyOf('listMessages', { id: message.threadId }) }, (history) => {
    const [newest, ...older] = history?.pages ?? [];
    if (!history || !newest || message.seq < (newest.items.at(-1)?.seq ?? 0)) return history;
    const items = [message, ...newest.items.filter(({ seq }) => seq !== message.seq)].sort((a, b) => b.seq - a.seq);
    return { ...history, pages: [{ ...newest, items }, ...older] };
  });
}

/** Whether these messages, newest first, reach `lastSeq` and skip no number. */
export function isUnbroken(messages: readonly ChatMessage[], lastSeq: number): boolean {
  const newestSeq = messages[0]?.seq ?? 0;
  return newestSeq >= lastSeq && messages.every(({ seq }, index) => seq === newestSeq - index);
}
