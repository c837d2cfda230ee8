import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { saveQueries } from '@/lib/saved-queries';
import { useDeviceSettings } from '@/stores/device-settings';
import { useLocalPrefs } from '@/stores/local-prefs';
import { accountIdOf, useSession } from '@/stores/session';

/**
 * Reads the settings, the session and then that account's cache from the device, and swaps the cache when
 * the account changes. Whatever cannot be read counts as empty, so that the app always starts.
 */
export function useRestored(queryClient: QueryClient): boolean {
  const accountId = useSession(accountIdOf);
  const [storesRead, setStoresRead] = useState(false);
  const [cacheRead, setCacheRead] = useState(false);

  useEffect(() => {
    const reads = [useSession, useDeviceSettings, useLocalPrefs].map(async (store) => store.persist.rehydrate());
    void Promise.allSettled(reads).then(() => setStoresRead(true));
  }, []);

  useEffect(() => {
    if (!storesRead) return;
    const [stop, restored] = saveQueries(queryClient, accountId);
    void Promise.allSettled([restored]).then(() => setCacheRead(true));
    return () => {
      stop();
      queryClient.removeQueries({ queryKey: [accountId] });
    };
  }, [queryClient, accountId, storesRead]);

  return cacheRead;
}
