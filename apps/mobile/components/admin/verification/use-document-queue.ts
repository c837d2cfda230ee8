import type { QueuedDocument } from '@sesafar/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useChosen } from '@/components/console/use-chosen';
import { useWide } from '@/components/ui';
import { useAdminList } from '@/hooks/use-admin';
import type { ApiList } from '@/hooks/use-api';
import { useOnScreen } from '@/hooks/use-on-screen';

export interface QueuePlace {
  query: ApiList<'listQueuedDocuments'>;
  waiting: QueuedDocument[];
  id: string | undefined;
  /** Missing while `id` names a version that has left the queue. Nothing takes its place unasked. */
  current?: QueuedDocument;
  next?: QueuedDocument;
  choose: (id: string | undefined) => void;
  move: (by: 1 | -1) => void;
  onDecided: (id: string) => void;
}

/** Where the admin is in the queue. */
export function useDocumentQueue(): QueuePlace {
  const query = useAdminList('listQueuedDocuments', {});
  const [id, choose] = useChosen();
  // A decided one leaves at once, without waiting for the list to be fetched again.
  const [decided, setDecided] = useState<string[]>([]);
  const waiting = query.data?.items.filter((document) => !decided.includes(document.id)) ?? [];
  const index = waiting.findIndex((document) => document.id === id);
  const next = waiting[index + 1] ?? waiting.find((document) => document.id !== id);

  const [wide, onScreen] = [useWide(), useOnScreen()];
  const firstId = wide && onScreen && !id && query.isFetchedAfterMount ? next?.id : undefined;
  const open = useEffectEvent(choose);
  useEffect(() => void (firstId && open(firstId)), [firstId]);

  const { fetchNextPage } = query;
  const nearsEnd = query.hasNextPage && !query.isFetching && !query.isError && index >= waiting.length - 2;
  useEffect(() => void (nearsEnd && fetchNextPage()), [nearsEnd, fetchNextPage]);

  return {
    query,
    waiting,
    id,
    current: waiting[index],
    next,
    choose,
    move: (by) => choose(waiting[index + by]?.id ?? id),
    onDecided(decidedId) {
      setDecided((others) => [...others, decidedId]);
      choose(next?.id);
    },
  };
}
