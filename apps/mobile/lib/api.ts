import { createClient, routes, takesKey, type ApiClient } from '@sesafar/contract';
import { onlineManager } from '@tanstack/react-query';
import type { ServerLink } from '@/platform/types/server-link';
import type { Auth } from './auth';
import { ConnectionError } from './connection-error';
import { withIdempotencyKey } from './idempotency';
import { fromThisDevice } from './this-device';

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new ConnectionError('offline');
}

export function createApi(serverLink: ServerLink, auth: Auth): ApiClient {
  return createClient(async (name, input, options) => {
    requireOnline();
    const send = (idempotencyKey: string | undefined) =>
      auth.withToken((token) =>
        serverLink.request(name, input, { ...options, ...fromThisDevice(), token, idempotencyKey }),
      );

    const needsKey = takesKey(routes[name]) && !options?.idempotencyKey;
    return needsKey ? withIdempotencyKey([name, input], send) : send(options?.idempotencyKey);
  });
}
