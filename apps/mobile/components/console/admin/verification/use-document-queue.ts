import type { QueuedDocument } from '@sesafar/contract';
import { useState } from 'react';
import { type OpenItem, useOpenItem } from '@/components/console/use-open-item';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import type { ApiList } from '@/hooks/use-api';

interface QueuePlace extends OpenItem {
  query: ApiList<'listQueuedDocuments'>;
  waiting: QueuedDocument[];
  /** Missing while `id` names a version that has left the queue. Nothing takes its place unasked. */
  current?: QueuedDocument;
  next?: QueuedDocument;
  onDecided: (id: string) => void;
}

/** Where the admin is in the queue. */
export function useDocumentQueue(): QueuePlace {
  const query = useAdminList('listQueuedDocuments', {});
  // A decided one leaves at once, without waiting for the list to be fetched again.
  const [decided, setDecided] = useState<string[]>([]);
  const waiting = query.data?.items.filter((document) => !decided.includes(document.id)) ?? [];
  const { id, choose } = useOpenItem(query, { items: waiting });
  const index = waiting.findIndex((document) => document.id === id);
  const next = waiting[index + 1] ?? waiting.find((document) => document.id !== id);

  return {
    query,
    waiting,
    id,
    current: waiting[index],
    next,
    choose,
    onDecided(decidedId) {
      setDecided((others) => [...others, decidedId]);
      choose(next?.id);
    },
  };
}
