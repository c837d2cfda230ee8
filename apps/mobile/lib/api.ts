import { createClient, routes, takesKey, type ApiClient, type Route } from '@sesafar/contract';
import { onlineManager } from '@tanstack/react-query';
import type { ServerLink } from '@/platform/types/server-link';
import type { Auth } from './auth';
import { ConnectionError } from './connection-error';
import { withIdempotencyKey } from './idempotency';
import { fromThisDevice } from './this-device';

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new ConnectionError('offline');
}

const wasDropped = (error: unknown): boolean => error instanceof ConnectionError && error.reason === 'offline';

/** The server takes a repeat of each of these as it took the first. A sign-in code works only once. */
const isRepeatable = ({ method, access }: Route): boolean => method !== 'GET' && access !== 'public';

export function createApi(serverLink: ServerLink, auth: Auth): ApiClient {
  let changesSent = 0;

  /** A connection that drops may have lost only the answer, so the change is sent once more. */
  async function sendChange<Result>(request: () => Promise<Result>): Promise<Result> {
    const turn = ++changesSent;
    try {
      // Never after a later change, which it could undo.
      return await request().catch((error: unknown) => {
        if (wasDropped(error) && turn === changesSent && onlineManager.isOnline()) return request();
        throw error;
      });
    } catch (error) {
      throw wasDropped(error) ? new ConnectionError('unanswered', { cause: error }) : error;
    }
  }

  return createClient(async (name, input, options) => {
    requireOnline();
    const send = (idempotencyKey: string | undefined) =>
      auth.withToken((token) => {
        const request = () =>
          serverLink.request(name, input, { ...options, ...fromThisDevice(), token, idempotencyKey });
        return isRepeatable(routes[name]) ? sendChange(request) : request();
      });

    const needsKey = takesKey(routes[name]) && !options?.idempotencyKey;
    return needsKey ? withIdempotencyKey([name, input], send) : send(options?.idempotencyKey);
  });
}
