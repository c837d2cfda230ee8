import { topicsChangedBy, type Order, type TravelDocument } from '@sesafar/contract';
import { type DocumentType, isCommitted } from '@sesafar/rules';
import { useEffect } from 'react';
import { useBackend } from '@/contexts/backend';
import { useDocuments, useTravellers } from '@/hooks/use-party';
import { dequeue, dequeueSuperseded, enqueue, fileUpload } from '@/lib/account/queued-uploads';
import { isUndecided } from '@/lib/idempotency';
import { newKey } from '@/lib/new-key';
import { invalidateTopics } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';
import { type QueuedUpload, useUploadQueue } from '@/stores/upload-queue';
import { type PrivateFile, storedName, useKeptFiles, usePrivateFolder } from './use-private-files';
import { useUpload } from './use-upload';

const SCAN_PREFIX = 'own-scan-';
const SHOWN_ON_A_TRIP: DocumentType[] = ['passport', 'visa', 'vaccination'];
/** Enough for a family. The scans of a whole coach would fill a leader's phone. */
const TRAVELLERS_KEPT = 8;

/** Those of the user and of everyone in their care. */

export function scanOf({ fileKey: key, mediaType }: TravelDocument, title: string): PrivateFile {
  return { id: SCAN_PREFIX + key, title, mediaType, download: (api) => api.getFile({ key }) };
}

/** Saves the papers that are asked for on the way, for the user and those who share their confirmed orders. */
export function useKeptScans(orders: readonly Order[]): void {
  const userId = useSession(accountIdOf);
  const party = orders
    .filter(({ status, travellerIds }) => isCommitted(status) && travellerIds.includes(userId))
    .flatMap(({ travellerIds }) => [userId, ...travellerIds]);
  const kept = [...new Set(party)].slice(0, TRAVELLERS_KEPT);
  const papers = useDocuments().data?.filter(
    ({ travellerId, type }) => kept.includes(travellerId) && SHOWN_ON_A_TRIP.includes(type),
  );
  useKeptFiles(papers?.map((document) => scanOf(document, '')) ?? []);
}

/** A scan stays on the device for the trip, until its document is replaced or deleted. */
export function useForgetOldScans(): void {
  const folder = usePrivateFolder();
  const documents = useDocuments().data;
  useEffect(() => {
    if (!documents) return;
    const current = documents.map((document) => storedName(scanOf(document, '')));
    const isOld = (name: string): boolean => name.startsWith(SCAN_PREFIX) && !current.includes(name);
    void folder.list().then((names) => Promise.all(names.filter(isOld).map(folder.remove)));
  }, [folder, documents]);
}

/** A file that was refused because its traveller is gone has no screen on which to be discarded. */
export function useForgetOrphanedUploads(): void {
  const folder = usePrivateFolder();
  const travellers = useTravellers().data;
  const orphan = useUploadQueue(({ uploads }) =>
    uploads.find(({ refusal, traveller }) => refusal && travellers?.every(({ id }) => id !== traveller.id)),
  );
  useEffect(() => void (orphan && dequeue(folder, orphan)), [folder, orphan]);
}

interface DocumentSender {
  /** Throws only the server's definite no. With no answer, the file goes to the queue. */
  send: (upload: Omit<QueuedUpload, 'id'>) => Promise<'sent' | 'queued'>;
  progress: number;
}

export function useSendDocument(): DocumentSender {
  const backend = useBackend();
  const folder = usePrivateFolder();
  const bytes = useUpload();

  const send: DocumentSender['send'] = async (form) => {
    const upload: QueuedUpload = { ...form, id: newKey() };
    try {
      upload.fileKey = await bytes.mutateAsync(upload.file);
      await fileUpload(backend, upload, upload.fileKey);
    } catch (error) {
      if (!isUndecided(error) || bytes.wasStopped()) throw error;
      await enqueue(folder, upload);
      return 'queued';
    }
    void invalidateTopics(backend.queryClient, topicsChangedBy('addDocument'));
    await dequeueSuperseded(folder, upload);
    return 'sent';
  };
  return { send, progress: bytes.progress };
}
