import type { ApiClient } from '@sesafar/contract';
import { fileNameOf } from '@sesafar/rules';
import {
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '@/contexts/services';
import { useApi } from '@/hooks/use-api';
import { toastError } from '@/lib/toast-error';
import type { PrivateFolder } from '@/platform/types/private-files';
import { accountIdOf, currentAccountId, useSession } from '@/stores/session';

/** A file that the server gives only to a signed-in user. */
export interface PrivateFile {
  /** Names these very bytes: a file that changes needs a new id. */
  id: string;
  title: string;
  mediaType: string;
  download: (api: ApiClient) => Promise<Blob>;
  /** It leaves the device once it is off screen, as someone else's passport must. */
  temporary?: boolean;
}

export function storedName({ id, mediaType }: Pick<PrivateFile, 'id' | 'mediaType'>): string {
  return fileNameOf(id, mediaType);
}

export function usePrivateFolder(): PrivateFolder {
  const { privateFiles } = useServices();
  const accountId = useSession(accountIdOf);
  return useMemo(() => privateFiles(accountId), [privateFiles, accountId]);
}

function useKeeping(): (file: PrivateFile) => UseQueryOptions<string> {
  const api = useApi();
  const folder = usePrivateFolder();
  const accountId = useSession(accountIdOf);

  async function fetchAndKeep(file: PrivateFile, offScreen: AbortSignal | undefined): Promise<string> {
    const uri = await folder.keep(storedName(file), await file.download(api));
    // A download that outlasts its viewer, or a sign-out, would put back what was just removed.
    if (offScreen?.aborted || accountId !== currentAccountId()) await folder.remove(storedName(file));
    return uri;
  }

  return (file) => ({
    // An address lasts one launch, so this key is not one that the saved cache takes.
    queryKey: ['private-file', accountId, storedName(file)],
    queryFn: async (query) =>
      (await folder.find(storedName(file))) ?? fetchAndKeep(file, file.temporary ? query.signal : undefined),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The file's address on the device. It is downloaded the first time only. */
export function useKeptFile(file: PrivateFile): UseQueryResult<string> {
  const folder = usePrivateFolder();
  const queryCache = useQueryClient().getQueryCache();
  const leaving = file.temporary ? storedName(file) : undefined;
  useEffect(() => {
    if (!leaving) return;
    // Another viewer may take the file over in the same render, as when a tablet is turned.
    const viewed = (): boolean =>
      queryCache.findAll({ type: 'active', predicate: ({ queryKey }) => queryKey.at(-1) === leaving }).length > 0;
    return () => void setTimeout(() => viewed() || folder.remove(leaving));
  }, [folder, leaving, queryCache]);
  return useQuery(useKeeping()(file));
}

/** Saves these for offline use. */
export function useKeptFiles(files: readonly PrivateFile[]): 'saved' | 'saving' | 'notSaved' {
  const results = useQueries({ queries: files.map(useKeeping()) });
  if (results.every(({ isSuccess }) => isSuccess)) return 'saved';
  return results.some(({ isError }) => isError) ? 'notSaved' : 'saving';
}

/** Hands a file to the user, from the device if it is kept there. Without an `id` it is always fetched anew. */
export function useSaveFile(): UseMutationResult<void, Error, Omit<PrivateFile, 'id'> & { id?: string }> {
  const api = useApi();
  const folder = usePrivateFolder();
  const { saveFile } = useServices();
  return useMutation({
    async mutationFn({ id, title, mediaType, download }) {
      const uri = id && (await folder.find(storedName({ id, mediaType })));
      await saveFile(uri ? { uri } : await download(api), { fileName: fileNameOf(title, mediaType), mediaType });
    },
    onError: (error: Error) => toastError(error),
  });
}
