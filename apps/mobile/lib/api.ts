import {
  createClient,
  download,
  routes,
  takesKey,
  type ApiClient,
  type Route,
  type RouteName,
} from '@sesafar/contract';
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

/** The server takes a repeat of each of these as it took the first. */
const isRepeatable = ({ method, access }: Route): boolean => method !== 'GET' && access !== 'public';
/** A repeat of these sends no second code and opens no second session. */
const SIGN_IN_STEPS: RouteName[] = ['requestCode', 'verifyCode'];

function giveUp(error: unknown): never {
  throw wasDropped(error) ? new ConnectionError('unanswered', { cause: error }) : error;
}

/** A connection that drops may have lost only the answer, so the request is sent once more. */
function withResend<Result>(request: () => Promise<Result>, isSafe = (): boolean => true): Promise<Result> {
  return request().catch((error: unknown) => {
    if (wasDropped(error) && isSafe() && onlineManager.isOnline()) return request();
    throw error;
  });
}

export function createApi(serverLink: ServerLink, auth: Auth): ApiClient {
  let changesSent = 0;

  /** It is never sent again after a later change, which it could undo. */
  function sendChange<Result>(request: () => Promise<Result>): Promise<Result> {
    const turn = ++changesSent;
    return withResend(request, () => turn === changesSent);
  }

  return createClient(async (name, input, options) => {
    requireOnline();
    const route: Route = routes[name];
    const send = (idempotencyKey: string | undefined) =>
      auth.withToken((token) => {
        const request = () =>
          serverLink.request(name, input, { ...options, ...fromThisDevice(), token, idempotencyKey });
        if (SIGN_IN_STEPS.includes(name)) return sendChange(request);
        if (isRepeatable(route)) return sendChange(request).catch(giveUp);
        // Other reads are queries, which retry by themselves.
        return route.output === download ? withResend(request) : request();
      });

    const needsKey = takesKey(route) && !options?.idempotencyKey;
    return needsKey ? withIdempotencyKey([name, input], send) : send(options?.idempotencyKey);
  });
}
