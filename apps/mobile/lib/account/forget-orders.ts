import type { AppNotification, Order, Paged, RouteName } from '@sesafar/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '@/lib/query-client';
import type { PrivateFolder } from '@/platform/types/private-files';
import { currentAccountId } from '@/stores/session';

type SavedList<Item> = InfiniteData<Paged<Item>>;

const ofRoute = (name: RouteName): { queryKey: unknown[] } => ({ queryKey: [currentAccountId(), name] });

function savedOrders(queryClient: QueryClient): Order[] {
  const opened = queryClient.getQueriesData<Order>(ofRoute('getOrder')).flatMap(([, order]) => order ?? []);
  const pages = queryClient
    .getQueriesData<SavedList<Order>>(ofRoute('listOrders'))
    .flatMap(([, list]) => list?.pages ?? []);
  return [...opened, ...pages.flatMap(({ items }) => items)];
}

function dropFromLists<Item>(queryClient: QueryClient, name: RouteName, goes: (item: Item) => boolean): void {
  queryClient.setQueriesData<SavedList<Item>>(
    ofRoute(name),
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => !goes(item)) })),
      },
  );
}

/** Removes every trace of these orders from the device. Whatever the server still shows of them is fetched anew. */
export async function forgetOrders(
  queryClient: QueryClient,
  folder: PrivateFolder,
  goes: (order: Order) => boolean,
): Promise<void> {
  const ids = savedOrders(queryClient)
    .filter(goes)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  const namesOne = (text: string): boolean => ids.some((id) => text.includes(id));

  dropFromLists<Order>(queryClient, 'listOrders', ({ id }) => namesOne(id));
  dropFromLists<AppNotification>(queryClient, 'listNotifications', ({ target }) => namesOne(target));
  void queryClient.resetQueries({ queryKey: [currentAccountId()], predicate: ({ queryHash }) => namesOne(queryHash) });
  void invalidateTopics(queryClient, ['orders', 'notifications']);
  await Promise.all((await folder.list()).filter(namesOne).map(folder.remove));
}
