import { detailsOf, Refusal } from '@sesafar/contract';
import { fileNameOf } from '@sesafar/rules';
import type { Backend } from '@/lib/backend';
import { newKey } from '@/lib/new-key';
import { invalidateTopics, queryKeyOf } from '@/lib/query-client';
import { serverNow } from '@/lib/server-clock';
import type { PickedFile } from '@/platform/types/file-picker';
import type { PrivateFolder } from '@/platform/types/private-files';
import { changeQueued, dropQueued, type QueuedMessage, queueMessage, useChatOutbox } from '@/stores/chat-outbox';
import { keepDraining } from '@/lib/keep-draining';
import { keepMessage } from './chat-history';
import { emitEvent } from './emit-event';

export type Addressee = Pick<QueuedMessage, 'threadId' | 'toTicket'>;

const keptName = (clientId: string, file: PickedFile): string => fileNameOf(`outbox-${clientId}`, file.mimeType);
const blankMessage = (to: Addressee): QueuedMessage => ({
  ...to,
  clientId: newKey(),
  text: '',
  writtenAt: new Date(serverNow()).toISOString(),
});

export function queueText(to: Addressee, text: string): void {
  queueMessage({ ...blankMessage(to), text });
}

/** Takes its own copy of the file, because a picker's lies in the cache, which the system may clear. */
export async function queueFile(folder: PrivateFolder, to: Addressee, file: PickedFile): Promise<void> {
  const message = { ...blankMessage(to), file, attachmentType: file.mimeType };
  await folder.keep(keptName(message.clientId, file), file);
  queueMessage(message);
}

export async function discardQueued(folder: PrivateFolder, { clientId, file }: QueuedMessage): Promise<void> {
  dropQueued(clientId);
  if (file) await folder.remove(keptName(clientId, file));
}

/** A message keeps its client id, so a repeat is stored once, also when one try went by socket and the other by HTTP. */
async function deliver({ api, socket, queryClient }: Backend, message: QueuedMessage): Promise<void> {
  const { threadId: id, text, attachmentKey, clientId } = message;
  if (message.toTicket) {
    const key = queryKeyOf('getTicket', { id });
    queryClient.setQueryData(key, await api.replyToTicket({ id, text, attachmentKey }, { idempotencyKey: clientId }));
    return void invalidateTopics(queryClient, ['tickets']);
  }
  const stored = socket.connected
    ? emitEvent(socket, 'message:send', { threadId: id, text, attachmentKey, clientId })
    : api.postMessage({ id, text, attachmentKey, clientId });
  keepMessage(queryClient, await stored);
}

/** Returns how to stop. */
export function keepSending(backend: Backend, folder: PrivateFolder): () => void {
  return keepDraining<QueuedMessage>({
    subscribe: useChatOutbox.subscribe,
    next: () => useChatOutbox.getState().queued.find(({ refused }) => !refused),
    async send(message, signal) {
      const { clientId, file, attachmentKey } = message;
      if (!file || attachmentKey) return deliver(backend, message).then(() => discardQueued(folder, message));
      const uri = await folder.find(keptName(clientId, file));
      if (!uri) throw new Refusal('not_found');
      changeQueued(clientId, { attachmentKey: await backend.upload({ ...file, uri }, { signal }) });
    },
    onRefused({ clientId, file }, refusal) {
      // The server drops bytes that nothing has claimed within a day.
      const swept = file && detailsOf(refusal, 'invalid_request')?.field === 'attachmentKey';
      changeQueued(clientId, swept ? { attachmentKey: undefined } : { refused: refusal.code });
    },
  });
}
