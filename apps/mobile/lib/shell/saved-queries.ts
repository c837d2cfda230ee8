import { download, routes, type Route, type RouteName } from '@sesafar/contract';
import { APP_VERSION } from '@sesafar/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  dehydrate,
  hashKey,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { accountStorage } from '@/lib/account-storage';
import { SAVED_QUERIES } from '@/lib/device-storage';
import { PAGES } from '@/lib/query-client';
import { currentAccountId, GUEST_ID, useSession } from '@/stores/session';
import { answerUpgrades, upgradeAnswer } from './answer-upgrades';

/** Android cannot read back an AsyncStorage value of over 2 MB. */
const MAX_CHARACTERS = 1_000_000;
/** A long scroll through the catalog would crowd everything else out, and be written anew with each page. */
const MAX_PUBLIC_PAGES = 3;
const RELEASE = `${APP_VERSION}/${answerUpgrades.length}`;

type SavedQuery = DehydratedState['queries'][number];

const routeOf = (queryKey: QueryKey): Route | undefined => routes[queryKey[1] as RouteName];
const isPublic = ({ queryKey }: Pick<SavedQuery, 'queryKey'>): boolean => routeOf(queryKey)?.access === 'public';
const maySave = (route: Route | undefined): boolean => route?.output !== download && !route?.confidential;

const asSaved = (state: SavedQuery['state']): SavedQuery['state'] => ({
  ...state,
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
});

function firstPagesOf({ queryKey, state }: SavedQuery): SavedQuery['state'] {
  if (queryKey.at(-1) !== PAGES || !isPublic({ queryKey })) return state;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return {
    ...state,
    data: { pages: pages.slice(0, MAX_PUBLIC_PAGES), pageParams: pageParams.slice(0, MAX_PUBLIC_PAGES) },
  };
}

/** Keeps what fits: the account's own records before the catalog, and the newer before the older. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .map((query): SavedQuery => ({ ...query, state: asSaved(firstPagesOf(query)) }))
    .sort((a, b) => Number(isPublic(a)) - Number(isPublic(b)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Gives nothing for an answer that still does not fit its route, since a screen could not draw it. */
function upgradeQuery(query: SavedQuery): SavedQuery[] {
  const { queryKey, state } = query;
  const list = queryKey.at(-1) === PAGES ? (state.data as InfiniteData<unknown>) : undefined;
  const answers = (list?.pages ?? [state.data]).map((answer) => upgradeAnswer(queryKey[1] as RouteName, answer));
  if (!answers.every((answer) => routeOf(queryKey)?.output?.safeParse(answer).success)) return [];
  return [{ ...query, state: { ...state, data: list ? { ...list, pages: answers } : answers[0] } }];
}

/** A store can update the app on the eve of a trip, so another release's answers are kept. */
function deserialize(saved: string): PersistedClient {
  const client = JSON.parse(saved) as PersistedClient;
  if (client.buster === RELEASE) return client;
  const queries = client.clientState.queries.flatMap(upgradeQuery);
  return { ...client, buster: RELEASE, clientState: { queries, mutations: [] } };
}

/** Loads one account's saved answers, each marked for refetching, and keeps saving new ones until stopped. */
export function saveQueries(queryClient: QueryClient, accountId: string): [stop: () => void, restored: Promise<void>] {
  // What an admin reads is other people's, even where the route is one that pilgrims use.
  const onlyPublic = useSession.getState().user?.role === 'admin';
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: accountStorage(accountId),
      key: SAVED_QUERIES,
      serialize,
      deserialize,
    }),
    maxAge: Infinity,
    buster: RELEASE,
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

/** Drops an account's answers from memory. What a guest saw passes to the account that they signed in to. */
export function leaveQueries(queryClient: QueryClient, accountId: string): void {
  if (accountId === GUEST_ID) {
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: (query) =>
        query.queryKey[0] === GUEST_ID && query.state.data !== undefined && isPublic(query),
    });
    const passed = queries.map((query) => {
      const queryKey = [currentAccountId(), ...query.queryKey.slice(1)];
      return { ...query, queryKey, queryHash: hashKey(queryKey), state: asSaved(query.state) };
    });
    hydrate(queryClient, { queries: passed });
  }
  queryClient.removeQueries({ queryKey: [accountId] });
}
