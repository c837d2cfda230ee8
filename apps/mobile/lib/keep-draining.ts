import { isRefusal, type Refusal } from '@sesafar/contract';
import { onlineManager } from '@tanstack/react-query';
import { isUndecided } from './idempotency';

const RETRY_STEP_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

interface Outbox<Item> {
  subscribe: (onChange: () => void) => () => void;
  next: () => Item | undefined;
  /** It takes the item out of the outbox once the server has it. */
  send: (item: Item, signal: AbortSignal) => Promise<void>;
  /** After it, `next` must give another item. */
  onRefused: (item: Item, refusal: Refusal) => void;
}

/** Sends an outbox whenever the device is online, one item at a time so that none overtakes another. Returns how to stop. */
export function keepDraining<Item>({ subscribe, next, send, onRefused }: Outbox<Item>): () => void {
  const running = new AbortController();
  let busy = false;
  let failures = 0;

  async function sendNext(): Promise<void> {
    const item = next();
    if (!item || busy || running.signal.aborted || !onlineManager.isOnline()) return;
    busy = true;
    try {
      await send(item, running.signal);
      failures = 0;
    } catch (error) {
      if (running.signal.aborted) return;
      if (isRefusal(error) && !isUndecided(error)) onRefused(item, error);
      else await new Promise((resolve) => setTimeout(resolve, Math.min(RETRY_STEP_MS * failures++, LONGEST_RETRY_MS)));
    }
    busy = false;
    wake();
  }

  const wake = (): void => void sendNext();
  const subscriptions = [subscribe(wake), onlineManager.subscribe(wake)];
  wake();
  return () => {
    running.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
