import type { RefusalCode } from '@sesafar/contract';
import { createAccountStore } from './account-store';

export interface QueuedMessage {
  clientId: string;
  threadId: string;
  text: string;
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

export function setRefused(clientId: string, refused: RefusalCode | undefined): void {
  useChatOutbox.setState(({ queued }) => ({
    queued: queued.map((message) => (message.clientId === clientId ? { ...message, refused } : message)),
  }));
}

export function dropQueued(clientId: string): void {
  useChatOutbox.setState(({ queued }) => ({ queued: queued.filter((message) => message.clientId !== clientId) }));
}
