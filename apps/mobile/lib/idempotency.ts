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

export function newKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Whether the request may yet succeed, or may have already. A 401 or a 429 comes before the key is looked up. */
export function isUndecided(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status >= 500 || [401, 429].includes(error.status);
}

function keyFor(request: string): string {
  const recent = store.getState().unanswered.filter(({ sentAtMs }) => Date.now() - sentAtMs < RETRY_WINDOW_MS);
  const earlier = recent.find((entry) => entry.request === request);
  if (earlier) return earlier.key;

  const key = newKey();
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
    if (!isUndecided(error)) forget(key);
    throw error;
  }
}
