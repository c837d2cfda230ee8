import { Refusal } from '@sesafar/contract';
import { hashKey } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { createAccountStore } from '@/stores/account-store';

/** After this long, the same input is a new wish and not a retry. */
const RETRY_WINDOW_MS = 60 * 60_000;

interface Unanswered {
  request: string;
  key: string;
  sentAtMs: number;
}

// Saved, so that a retry after the app was closed still cannot book or pay twice.
const store = createAccountStore<{ unanswered: Unanswered[] }>('unanswered-requests', 1, { unanswered: [] });

function keyFor(request: string): string {
  const recent = store.getState().unanswered.filter(({ sentAtMs }) => Date.now() - sentAtMs < RETRY_WINDOW_MS);
  const earlier = recent.find((entry) => entry.request === request);
  if (earlier) return earlier.key;

  const key = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  store.setState({ unanswered: [...recent, { request, key, sentAtMs: Date.now() }] });
  return key;
}

function forget(key: string): void {
  store.setState(({ unanswered }) => ({ unanswered: unanswered.filter((entry) => entry.key !== key) }));
}

/** Gives the same request the same key until the server has said yes or no to it. */
export async function withIdempotencyKey<Result>(
  request: unknown[],
  send: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = keyFor(hashKey(request));
  try {
    const result = await send(key);
    forget(key);
    return result;
  } catch (error) {
    // These are turned away before the key is looked up, so they say nothing about an earlier try.
    const undecided = !(error instanceof Refusal) || error.status >= 500 || [401, 429].includes(error.status);
    if (!undecided) forget(key);
    throw error;
  }
}
