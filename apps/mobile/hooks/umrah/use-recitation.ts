import { ayahsOf, type SurahSummary } from '@sesafar/companion';
import { SECOND_MS } from '@sesafar/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '@/contexts/services';
import { useApiQuery } from '@/hooks/use-api';
import { useOnline } from '@/hooks/use-online';
import { estimateBytes, readSavedFiles, recitationFile, saveWanted } from '@/lib/umrah/saved-recitation';
import type { PrivateFolder } from '@/platform/types/private-files';
import { useRecitation, useSaving } from '@/stores/recitation';

const RETRY_MS = 5 * SECOND_MS;

/** Beside the accounts' folders, so that signing out leaves it alone. */
export function useRecitationFolder(): PrivateFolder {
  const { privateFiles } = useServices();
  return useMemo(() => privateFiles('recitation'), [privateFiles]);
}

/** Whether the operator has set an address. Without one, no control for sound shows. */
export function useHasRecitation(): boolean {
  return useRecitation(({ url }) => url !== null);
}

/** Copies the operator's setting to the device, and saves what is wanted whenever there is a connection. */
export function useKeepRecitation(): void {
  const folder = useRecitationFolder();
  const online = useOnline();
  const setting = useApiQuery('getRecitation').data;
  const isWaiting = useRecitation(({ url, wanted }) => url !== null && wanted.length > 0);
  useEffect(() => {
    if (setting) useRecitation.setState(setting);
  }, [setting]);
  useEffect(() => {
    if (!isWaiting || !online) return;
    void saveWanted(folder);
    const retrying = setInterval(() => void saveWanted(folder), RETRY_MS);
    return () => clearInterval(retrying);
  }, [folder, isWaiting, online]);
}

export interface SavedPart {
  status: 'none' | 'saving' | 'waiting' | 'paused' | 'complete';
  done: number;
  total: number;
  savedBytes: number;
  /** Until it is complete, and where the host tells its files' sizes. */
  expectedBytes?: number;
}

export function useSavedPart(surahs: SurahSummary[]): SavedPart {
  const folder = useRecitationFolder();
  const online = useOnline();
  const { url, wanted, savedBytes } = useRecitation();
  const { files, cut } = useSaving();
  useEffect(() => {
    if (!files) void readSavedFiles(folder);
  }, [files, folder]);

  const all = ayahsOf(surahs);
  const lacking = all.filter((ayah) => !files?.has(recitationFile(ayah)));
  const done = all.length - lacking.length;
  const estimate = useQuery({
    queryKey: ['device', 'recitation-size', url, surahs.map(({ number }) => number)],
    queryFn: () => estimateBytes(surahs),
    enabled: files !== undefined && lacking.length > 0,
    staleTime: Infinity,
  });

  let status: SavedPart['status'] = done > 0 ? 'paused' : 'none';
  if (lacking.every(({ surah }) => wanted.includes(surah))) status = cut || !online ? 'waiting' : 'saving';
  if (lacking.length === 0) status = 'complete';
  return {
    status,
    done,
    total: all.length,
    savedBytes: surahs.reduce((total, { number }) => total + (savedBytes[number] ?? 0), 0),
    expectedBytes: estimate.data || undefined,
  };
}
