import type { ApiClient } from '@sesafar/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { AppServices } from '@/contexts/services';
import type { PickedFile } from '@/platform/types/file-picker';
import type { AppSocket, UploadOptions } from '@/platform/types/server-link';
import { createApi, requireOnline } from './api';
import { type Outdated, withAppVersion } from './app-version';
import { createAuth, type Auth } from './auth';
import { withIdempotencyKey } from './idempotency';
import { createQueryClient } from './query-client';

/** The server as the app's hooks see it: every call here is made as the current account. */
export interface Backend {
  api: ApiClient;
  auth: Auth;
  socket: AppSocket;
  queryClient: QueryClient;
  outdated: Outdated;
  /** Answers with the file's key. */
  upload: (file: PickedFile, options?: UploadOptions) => Promise<string>;
}

export function createBackend(services: AppServices): Backend {
  const outdated: Outdated = createStore(() => ({}));
  const serverLink = withAppVersion(services.serverLink, outdated);
  const auth = createAuth({ ...services, serverLink });
  return {
    auth,
    outdated,
    api: createApi(serverLink, auth),
    socket: serverLink.createSocket(auth.accessToken),
    queryClient: createQueryClient(),
    async upload(file, options) {
      requireOnline();
      const { fileKey } = await withIdempotencyKey(['uploadFile', file], (idempotencyKey) =>
        auth.withToken((token) => serverLink.upload(file, { ...options, token, idempotencyKey })),
      );
      return fileKey;
    },
  };
}
