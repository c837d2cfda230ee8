import { Refusal } from '@sesafar/contract';
import { DAY_MS } from '@sesafar/rules';
import { hashKey } from '@tanstack/react-query';
import { forgetRequest, useAwaitedKeys, useUnansweredRequests } from '@/stores/unanswered-requests';
import { newKey } from './new-key';

/** After this long, the same input is a new wish and not a retry. It outlasts a flight with no signal. */
const RETRY_WINDOW_MS = DAY_MS;

/** Whether the request may yet succeed, or may have already. A 401, 426 or 429 comes before the key is looked up. */
export function isUndecided(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status >= 500 || [401, 426, 429].includes(error.status);
}

/** Gives the same request the same key until the server has said yes or no to it. */
export async function withIdempotencyKey<Result>(
  call: unknown[],
  send: (key: string) => Promise<Result>,
): Promise<Result> {
  const request = hashKey(call);
  const recent = useUnansweredRequests
    .getState()
    .unanswered.filter(({ sentAtMs }) => Date.now() - sentAtMs < RETRY_WINDOW_MS);
  const entry = recent.find((each) => each.request === request) ?? { request, key: newKey(), sentAtMs: Date.now() };
  useAwaitedKeys.setState(({ keys }) => ({ keys: [...keys, entry.key] }));
  try {
    // On the device before it leaves. Where the device is full, it is at least in memory.
    await Promise.allSettled([useUnansweredRequests.setState({ unanswered: [...new Set([...recent, entry])] })]);
    const result = await send(entry.key);
    forgetRequest(entry.key);
    return result;
  } catch (error) {
    if (!isUndecided(error)) forgetRequest(entry.key);
    throw error;
  } finally {
    useAwaitedKeys.setState(({ keys }) => ({ keys: keys.filter((key) => key !== entry.key) }));
  }
}
