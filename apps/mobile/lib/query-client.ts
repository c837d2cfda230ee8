import { isRefusal, Refusal, routesReading, type Input, type RouteName, type Topic } from '@sesafar/contract';
import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { currentAccountId } from '@/stores/session';
import { ConnectionError } from './connection-error';

/** Ends the key of a list that is read page by page. */
export const PAGES = 'pages';

/** The account is part of every key, so that no answer is ever shown to anyone but the one who asked. */
export function queryKeyOf<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  accountId = currentAccountId(),
): QueryKey {
  return [accountId, name, input];
}

/** Refetches what is on screen from these routes, and marks the rest as out of date. */
export async function invalidateRoutes(queryClient: QueryClient, names: readonly RouteName[]): Promise<void> {
  await queryClient.invalidateQueries({
    queryKey: [currentAccountId()],
    predicate: ({ queryKey }) => names.includes(queryKey[1] as RouteName),
  });
}

export function invalidateTopics(queryClient: QueryClient, topics: readonly Topic[]): Promise<void> {
  return invalidateRoutes(queryClient, routesReading(topics));
}

/** A refusal would only be repeated, and a time-out has kept the user waiting long enough. */
function isWorthRetrying(error: Error): boolean {
  return error instanceof Refusal
    ? error.status >= 500
    : error instanceof ConnectionError && error.reason !== 'timeout';
}

/** It is gone, or no longer this user's to see. */
export function isWithdrawn(error: unknown): boolean {
  return isRefusal(error, 'forbidden') || isRefusal(error, 'not_found');
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Otherwise the last answer would stay saved, and open again offline.
    queryCache: new QueryCache({
      onError: (error, query) => isWithdrawn(error) && query.setState({ data: undefined, dataUpdatedAt: Date.now() }),
    }),
    defaultOptions: {
      // Never collected, because what was seen at home must still open on the trip. The saved cache has a size limit.
      queries: {
        staleTime: 15_000,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && isWorthRetrying(error),
      },
      // The default would hold a booking or a payment made offline, and send it whenever the network returned.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
