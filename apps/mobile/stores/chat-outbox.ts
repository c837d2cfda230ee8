import type { RefusalCode } from '@sesafar/contract';
import type { PickedFile } from '@/platform/types/file-picker';
import { createAccountStore } from './account-store';

export interface QueuedMessage {
  clientId: string;
  /** The chat, or with `toTicket` the ticket. */
  threadId: string;
  toTicket?: boolean;
  text: string;
  /** Its bytes wait in the account's folder. `attachmentKey` is known once the server has them. */
  file?: PickedFile;
  attachmentKey?: string;
  attachmentType?: string;
  writtenAt: string;
  /** Why the server said no. The message then waits for its writer to retry or delete it. */
  refused?: RefusalCode;
}

/** Messages that the server has not acknowledged, oldest first. */
export const useChatOutbox = createAccountStore<{ queued: QueuedMessage[] }>('chat-outbox', 1, { queued: [] });

export function queueMessage(message: QueuedMessage): void {
  useChatOutbox.setState(({ queued }) => ({ queued: [...queued, message] }));
}

export function changeQueued(clientId: string, changes: Partial<QueuedMessage>): void {
  useChatOutbox.setState(({ queued }) => ({
    queued: queued.map((message) => (message.clientId === clientId ? { ...message, ...changes } : message)),
  }));
}

export function dropQueued(clientId: string): void {
  useChatOutbox.setState(({ queued }) => ({ queued: queued.filter((message) => message.clientId !== clientId) }));
}
