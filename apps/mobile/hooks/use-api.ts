import {
  topicsChangedBy,
  type ApiClient,
  type Input,
  type Output,
  type Paged,
  type RouteName,
} from '@sesafar/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useBackend } from '@/contexts/backend';
import { invalidateTopics, PAGES, queryKeyOf } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';

type ListPage = Paged<unknown>;
type ListName = { [Name in RouteName]: Output<Name> extends ListPage ? Name : never }[RouteName];
type Call<Name extends RouteName> = (input: Input<Name>, options?: { signal: AbortSignal }) => Promise<Output<Name>>;

export type ApiQuery<Name extends RouteName> = UseQueryResult<Output<Name>>;
export type ApiList<Name extends ListName> = UseInfiniteQueryResult<Output<Name>>;
export type ApiMutation<Name extends RouteName> = UseMutationResult<Output<Name>, Error, Input<Name>>;

type QueryArguments<Name extends RouteName> = [
  input: Input<Name>,
  options?: Omit<UseQueryOptions<Output<Name>>, 'queryKey' | 'queryFn'>,
];

interface ListOptions {
  enabled?: boolean;
  subscribed?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  /** Leaves the last list on screen while one for new input loads. */
  keepPrevious?: boolean;
  /** The size of each page after the first. */
  laterLimit?: number;
}

type MutationOptions<Name extends RouteName> = Omit<UseMutationOptions<Output<Name>, Error, Input<Name>>, 'mutationFn'>;

export function useApi(): ApiClient {
  return useBackend().api;
}

function useCall<Name extends RouteName>(name: Name): Call<Name> {
  return useApi()[name] as Call<Name>;
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  ...rest: undefined extends Input<Name> ? Partial<QueryArguments<Name>> : QueryArguments<Name>
): ApiQuery<Name> {
  const [input, options] = rest as QueryArguments<Name>;
  const call = useCall(name);
  const queryKey = queryKeyOf(name, input, useSession(accountIdOf));
  return useQuery({ ...options, queryKey, queryFn: ({ signal }) => call(input, { signal }) });
}

function joinPages({ pages }: InfiniteData<ListPage>): ListPage {
  return { ...pages[0], items: pages.flatMap((page) => page.items), nextCursor: pages.at(-1)?.nextCursor ?? null };
}

/** A list read by cursor. Its `data` has the shape of one page, with the items of all those loaded. */
export function useApiList<Name extends ListName>(
  name: Name,
  input: Input<Name>,
  { keepPrevious, laterLimit, ...options }: ListOptions = {},
): ApiList<Name> {
  const call = useCall(name);
  const accountId = useSession(accountIdOf);
  return useInfiniteQuery({
    ...options,
    queryKey: [...queryKeyOf(name, input, accountId), PAGES],
    queryFn: ({ pageParam, signal }) =>
      call(
        Object.assign({}, input, { cursor: pageParam ?? undefined }, pageParam && laterLimit && { limit: laterLimit }),
        { signal },
      ) as Promise<ListPage>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: (previous, query) => (keepPrevious && query?.queryKey[0] === accountId ? previous : undefined),
    select: joinPages,
  }) as ApiList<Name>;
}

/** Fetches again whatever reads the topics that this route changes. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  options: MutationOptions<Name> = {},
): ApiMutation<Name> {
  const call = useCall(name);
  const { queryClient } = useBackend();
  return useMutation({
    ...options,
    // After a failure too: a refusal often means that the screen was out of date, and a lost reply may hide a success.
    mutationFn: (input: Input<Name>) =>
      call(input).finally(() => void invalidateTopics(queryClient, topicsChangedBy(name))),
  });
}
