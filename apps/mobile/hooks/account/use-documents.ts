import { onlineManager } from '@tanstack/react-query';
import { Refusal, toRefusal, type TravelDocument, type TripOrder } from '@sesafar/contract';
import { isCommitted, isOn, MAX_FILE_BYTES, type DocumentType } from '@sesafar/rules';
import { useEffect } from 'react';
import { useDocuments, useTravellers } from '@/hooks/use-party';
import { awaitUpload, dequeue, enqueue } from '@/lib/account/queued-uploads';
import { newKey } from '@/lib/new-key';
import { accountIdOf, useSession } from '@/stores/session';
import { useQueueProgress, useUploadQueue, type QueuedUpload } from '@/stores/upload-queue';
import { type PrivateFile, storedName, useKeptFiles, usePrivateFolder } from './use-private-files';

const SCAN_PREFIX = 'own-scan-';
const SHOWN_ON_A_TRIP: DocumentType[] = ['passport', 'visa', 'vaccination'];
/** Enough for a family. The scans of a whole coach would fill a leader's phone. */
const TRAVELLERS_KEPT = 8;

/** How long a form stays open for the server's answer. The queue goes on without it. */
const FORM_PATIENCE_MS = 6000;

export function scanOf({ fileKey: key, mediaType }: TravelDocument, title: string): PrivateFile {
  return { id: SCAN_PREFIX + key, title, mediaType, download: (api) => api.getFile({ key }) };
}

/** Saves the papers that are asked for on the way, for the user and those who share their confirmed orders. */
export function useKeptScans(orders: readonly TripOrder[]): void {
  const userId = useSession(accountIdOf);
  const party = orders
    .filter((order) => isCommitted(order.status) && isOn(order, userId))
    .flatMap(({ travellers }) => [userId, ...travellers.map(({ id }) => id)]);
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
  /** Queues the file before anything else, so that closing the app loses nothing. Throws only a prompt and definite no. */
  send: (upload: Omit<QueuedUpload, 'id'>) => Promise<'sent' | 'queued'>;
  progress: number;
}

export function useSendDocument(): DocumentSender {
  const folder = usePrivateFolder();
  const progress = useQueueProgress(({ id, awaitedId, fraction }) => (id === null || id === awaitedId ? fraction : 0));

  const send: DocumentSender['send'] = async (form) => {
    if (form.file.sizeBytes > MAX_FILE_BYTES) throw new Refusal('file_too_large');
    const id = newKey();
    useQueueProgress.setState({ fraction: 0 });
    await enqueue(folder, { ...form, id });
    const upload = await awaitUpload(id, onlineManager.isOnline() ? FORM_PATIENCE_MS : 0);
    if (!upload?.refusal) return upload ? 'queued' : 'sent';
    // The form still has the file, and by now knows of any newer version.
    await dequeue(folder, upload);
    throw toRefusal(upload.refusal);
  };
  return { send, progress };
}
