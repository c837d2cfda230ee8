import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { restoreDevice } from '@/lib/device-storage';
import { leaveQueries, saveQueries } from '@/lib/shell/saved-queries';
import { accountIdOf, useSession } from '@/stores/session';

/** No saved store may be used until this is true. */
export function useStoresRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreDevice().then(() => setRestored(true)), []);
  return restored;
}

/** Reads the account's saved answers, and swaps them when the account changes. Whatever cannot be read counts as empty. */
export function useQueriesRestored(queryClient: QueryClient): boolean {
  const accountId = useSession(accountIdOf);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    const [stop, reading] = saveQueries(queryClient, accountId);
    void Promise.allSettled([reading]).then(() => setRestored(true));
    return () => {
      stop();
      leaveQueries(queryClient, accountId);
    };
  }, [queryClient, accountId]);

  return restored;
}
