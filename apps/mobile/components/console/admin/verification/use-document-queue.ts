import type { QueuedDocument } from '@sesafar/contract';
import { useState } from 'react';
import type { DocumentState } from '@sesafar/rules';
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
export function useDocumentQueue(state: DocumentState, q: string | undefined): QueuePlace {
  const query = useAdminList('listQueuedDocuments', { state, q });
  const listed = query.data?.items ?? [];
  // A decided one leaves at once, without waiting for the list to be fetched again. After that, it may be reopened.
  const [decided, setDecided] = useState<string[]>([]);
  const stillListed = decided.filter((each) => listed.some((document) => document.id === each));
  if (stillListed.length < decided.length) setDecided(stillListed);
  const waiting = listed.filter((document) => !decided.includes(document.id));
  const { id, choose } = useOpenItem(query, { items: waiting, searched: q, waits: state !== 'uploaded' });
  const index = waiting.findIndex((document) => document.id === id);
  // Opening a file goes in the audit trail, so a decided one never opens unasked.
  const next =
    state === 'uploaded' ? (waiting[index + 1] ?? waiting.find((document) => document.id !== id)) : undefined;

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
