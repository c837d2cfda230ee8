import { isRefusal } from '@sesafar/contract';
import type { Backend } from '@/lib/backend';
import { isUndecided } from '@/lib/idempotency';
import { dropQueued, setRefused, useChatOutbox } from '@/stores/chat-outbox';
import { keepMessage } from './chat-history';
import { emitEvent } from './emit-event';

const RETRY_MS = 3000;

/**
 * Sends the outbox whenever the socket is up. Each message waits for the one before it to be acknowledged, so none
 * overtakes another, and keeps its client id, so a repeat is stored once. Returns how to stop.
 */
export function keepSending({ socket, queryClient }: Backend): () => void {
  let busy = false;
  let stopped = false;

  async function sendNext(): Promise<void> {
    const next = useChatOutbox.getState().queued.find(({ refused }) => !refused);
    if (!next || busy || stopped || !socket.connected) return;
    const { threadId, text, attachmentKey, clientId } = next;
    busy = true;
    try {
      keepMessage(queryClient, await emitEvent(socket, 'message:send', { threadId, text, attachmentKey, clientId }));
      dropQueued(clientId);
    } catch (error) {
      if (isRefusal(error) && !isUndecided(error)) setRefused(clientId, error.code);
      else if (socket.connected) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
    busy = false;
    wake();
  }

  const wake = (): void => void sendNext();
  const unsubscribe = useChatOutbox.subscribe(wake);
  socket.on('connect', wake);
  return () => {
    stopped = true;
    unsubscribe();
    socket.off('connect', wake);
  };
}
