import { download, routes, type Route, type RouteName } from '@sesafar/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient, QueryKey } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useSession } from '@/stores/session';
import { accountStorage } from './account-storage';

/** Android cannot read back an AsyncStorage value of over 2 MB. */
const MAX_CHARACTERS = 1_000_000;

type SavedQuery = DehydratedState['queries'][number];

const routeOf = (queryKey: QueryKey): Route | undefined => routes[queryKey[1] as RouteName];
const isPublic = ({ queryKey }: Pick<SavedQuery, 'queryKey'>): boolean => routeOf(queryKey)?.access === 'public';
const maySave = (route: Route | undefined): boolean => route?.output !== download && !route?.confidential;

/** Keeps what fits: the account's own records before the catalog, and the newer before the older. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .map((query): SavedQuery => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }))
    .sort((a, b) => Number(isPublic(a)) - Number(isPublic(b)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Loads one account's saved answers, each marked for refetching, and keeps saving new ones until stopped. */
export function saveQueries(queryClient: QueryClient, accountId: string): [stop: () => void, restored: Promise<void>] {
  // What an admin reads is other people's, even where the route is one that pilgrims use.
  const onlyPublic = useSession.getState().user?.role === 'admin';
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage: accountStorage(accountId), key: 'queries', serialize }),
    maxAge: Infinity,
    // Another release may expect other shapes.
    buster: Constants.expoConfig?.version,
    // A failed refetch leaves the last answer in place, and that answer is just what is wanted offline.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === accountId &&
        state.data !== undefined &&
        maySave(routeOf(queryKey)) &&
        (!onlyPublic || isPublic({ queryKey })),
    },
  });
}
