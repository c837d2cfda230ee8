import { download, Refusal, routes, sendOverHttp, type Route } from '@sesafar/contract';
import { APP_VERSION } from '@sesafar/rules';
import { io } from 'socket.io-client';
import { ConnectionError } from '@/lib/connection-error';
import { noteServerTime } from '@/lib/server-clock';
import { FILE_TIMEOUT_MS, postForm } from './post-form';
import type { PickedFile } from './types/file-picker';
import type { AppSocket, ServerLink } from './types/server-link';

/** Long enough for a crowded hotel's Wi-Fi, short enough that a retry is offered before people give up. */
const TIMEOUT_MS = 20_000;

/** `readFile` gives what this platform's `FormData` takes as a file. */
export function createServerLink(apiUrl: string, readFile: (file: PickedFile) => Promise<Blob>): ServerLink {
  return {
    async request(name, input, { signal, ...options }) {
      const route: Route = routes[name];
      const attempt = new AbortController();
      const timer = setTimeout(
        () => attempt.abort(),
        route.output === download || route.body === 'file' ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      );
      signal?.addEventListener('abort', () => attempt.abort());
      try {
        return await sendOverHttp(apiUrl, name, input, {
          ...options,
          signal: attempt.signal,
          onServerTime: noteServerTime,
        });
      } catch (error) {
        if (error instanceof Refusal || signal?.aborted) throw error;
        throw new ConnectionError(attempt.signal.aborted ? 'timeout' : 'offline', { cause: error });
      } finally {
        clearTimeout(timer);
      }
    },

    async upload(file, options) {
      const form = new FormData();
      form.append('file', await readFile(file));
      return postForm(apiUrl + routes.uploadFile.path, form, options);
    },

    createSocket: (readToken) =>
      io(apiUrl, {
        autoConnect: false,
        // Long polling would need every request of a client to reach the same copy of the server.
        transports: ['websocket'],
        ackTimeout: TIMEOUT_MS,
        reconnectionDelayMax: 15_000,
        auth: (send) => void readToken().then((token) => send({ token, appVersion: APP_VERSION })),
      }) as AppSocket,
  };
}
