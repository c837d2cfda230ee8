import { isRefusal, Refusal } from '@sesafar/contract';
import { fileNameOf } from '@sesafar/rules';
import type { Backend } from '@/lib/backend';
import type { PrivateFolder } from '@/platform/types/private-files';
import { changeUpload, type QueuedUpload, useQueueProgress, useUploadQueue } from '@/stores/upload-queue';

const keptName = ({ id, file }: QueuedUpload): string => fileNameOf(`queued-${id}`, file.mimeType);

export async function dequeue(folder: PrivateFolder, upload: QueuedUpload): Promise<void> {
  useUploadQueue.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== upload.id) }));
  await folder.remove(keptName(upload));
}

/** An older file that is still waiting must not arrive later and replace the newer. */
async function dequeueSuperseded(folder: PrivateFolder, { traveller, type, replaces }: QueuedUpload): Promise<void> {
  const older = useUploadQueue
    .getState()
    .uploads.filter((each) => each.type === type && each.traveller.id === traveller.id)
    .filter((each) => type !== 'other' || (replaces && each.replaces === replaces));
  await Promise.all(older.map((upload) => dequeue(folder, upload)));
}

/** Takes its own copy of the file, because a picker's lies in the cache, which the system may clear. */
export async function enqueue(folder: PrivateFolder, upload: QueuedUpload): Promise<void> {
  await folder.keep(keptName(upload), upload.file);
  await dequeueSuperseded(folder, upload);
  useUploadQueue.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

/** Another version was filed while it waited, so the user must say which one stays. */
export const isOvertaken = ({ refusal }: QueuedUpload): boolean => refusal?.code === 'edited_meanwhile';

/** Gives the upload as it is once it has been refused or the time is up, and nothing once it has left the queue. */
export function awaitUpload(id: string, patienceMs: number): Promise<QueuedUpload | undefined> {
  const find = (): QueuedUpload | undefined => useUploadQueue.getState().uploads.find((each) => each.id === id);
  useQueueProgress.setState({ awaitedId: id });
  return new Promise((resolve) => {
    const timer = setTimeout(settle, patienceMs);
    const unsubscribe = useUploadQueue.subscribe(() => (!find() || find()?.refusal) && settle());
    function settle(): void {
      clearTimeout(timer);
      unsubscribe();
      useQueueProgress.setState({ awaitedId: null });
      resolve(find());
    }
  });
}

async function fileUpload(
  { api }: Backend,
  { id, traveller, type, details, replaces }: QueuedUpload,
  fileKey: string,
): Promise<void> {
  await api.addDocument({ ...details, type, fileKey, replaces, travellerId: traveller.id }, { idempotencyKey: id });
}

async function sendBytes(
  backend: Backend,
  folder: PrivateFolder,
  upload: QueuedUpload,
  signal: AbortSignal,
): Promise<string> {
  const uri = await folder.find(keptName(upload));
  if (!uri) throw new Refusal('not_found');
  const onProgress = (fraction: number): void => useQueueProgress.setState({ id: upload.id, fraction });
  onProgress(0);
  const fileKey = await backend.upload({ ...upload.file, uri }, { signal, onProgress });
  changeUpload(upload.id, { fileKey });
  return fileKey;
}

/** One try, which goes on from where the last one stopped. */
export async function sendQueued(
  backend: Backend,
  folder: PrivateFolder,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const upload = useUploadQueue.getState().uploads.find((each) => each.id === id);
  if (!upload) return;
  try {
    const fileKey = upload.fileKey ?? (await sendBytes(backend, folder, upload, signal));
    if (!signal.aborted) await fileUpload(backend, upload, fileKey);
  } catch (error) {
    // Another tab of this browser has filed it, or an earlier try did and a newer one has replaced it.
    if (isRefusal(error, 'key_reused') || isRefusal(error, 'document_replaced')) return;
    // The server drops bytes that nothing has claimed within a day.
    const swept = upload.fileKey && isRefusal(error, 'invalid_request') && error.details?.field === 'fileKey';
    if (!swept) throw error;
    changeUpload(id, { fileKey: undefined });
    await sendQueued(backend, folder, id, signal);
  } finally {
    useQueueProgress.setState({ id: null });
  }
}
