import type { Order, Output, Paged, Trip } from '@sesafar/contract';
import { dayInRiyadh, groupedBy, makeTrips, planOf } from '@sesafar/rules';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { PAGES, queryKeyOf } from './query-client';

/** For an app that was updated from 1.0.0 and has not been online since: it saved orders and their plans, and no trips. */
export function tripsFromSavedOrders(queryClient: QueryClient): Trip[] | undefined {
  const saved = queryClient.getQueryData<InfiniteData<Paged<Order>>>([
    ...queryKeyOf('listOrders', { tab: 'active' }),
    PAGES,
  ]);
  const orders = (saved?.pages ?? [])
    .flatMap(({ items }) => items)
    .map((order) => {
      const facts =
        queryClient.getQueryData<Output<'getOrderPlan'>>(queryKeyOf('getOrderPlan', { id: order.id })) ?? {};
      const dated = { ...order, orderedOn: dayInRiyadh(new Date(order.createdAt)), reviewed: false };
      return { ...dated, ...planOf(dated, { city: null, facts }) };
    });
  const trips = [...groupedBy(orders, ({ userId }) => userId)].flatMap(([pilgrimId, theirs]) =>
    makeTrips(theirs, []).map((trip) => {
      const { id = '', pilgrimName = '' } = trip.orders[0] ?? {};
      return { ...trip, id, pilgrimId, pilgrimName, warnings: [], checklists: [], done: 0, total: 0 };
    }),
  );
  return trips.length > 0 ? trips : undefined;
}
