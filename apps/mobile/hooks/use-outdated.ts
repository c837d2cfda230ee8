import type { StoreLinks } from '@sesafar/contract';
import { MINUTE_MS } from '@sesafar/rules';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useBackend } from '@/contexts/backend';

/** Where to update, for as long as the server refuses this version of the app. */
export function useOutdated(): StoreLinks | undefined {
  return useStore(useBackend().outdated, ({ stores }) => stores);
}

/** The operator may allow this version again, and any answer at all shows that. */
export function useAskIfStillOutdated(): void {
  const { api, outdated, queryClient } = useBackend();
  useQuery({
    queryKey: ['device', 'outdated'],
    async queryFn() {
      await api.getSignInOptions();
      outdated.setState({ stores: undefined });
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      return null;
    },
    enabled: useOutdated() !== undefined,
    refetchInterval: MINUTE_MS,
    staleTime: 0,
  });
}
