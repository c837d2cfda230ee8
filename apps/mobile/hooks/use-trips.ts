import { assessReadiness, type CalendarDate, MINUTE_MS, nextTrip } from '@sesafar/rules';
import { useQueries } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { PlannedOrder, TripReadiness } from '@/lib/planned-order';
import type { QueryState } from '@/lib/query-state';
import { type DocumentWant, documentWants } from '@/lib/document-standing';
import { joinQueries } from '@/lib/join-queries';
import { queryKeyOf } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';
import { useUploadQueue } from '@/stores/upload-queue';
import { useApi } from './use-api';
import { useOrders } from './use-order-list';
import { useDocuments, useTravellers } from './use-party';
import { useServerNow } from './use-server-now';
import { useWholeList } from './use-whole-list';

/** The day where the user is. */
export function useToday(): CalendarDate {
  return dayjs(useServerNow(MINUTE_MS)).format('YYYY-MM-DD');
}

/** Every active order, the user's own and the followed, each with its itinerary. */
export function usePlannedOrders(): QueryState<PlannedOrder[]> {
  const api = useApi();
  const accountId = useSession(accountIdOf);
  const orders = useWholeList(useOrders('active'));
  const packages = orders.data?.filter(({ category }) => category === 'package') ?? [];
  const plans = useQueries({
    queries: packages.map(({ id }) => ({
      queryKey: queryKeyOf('getOrderPlan', { id }, accountId),
      queryFn: () => api.getOrderPlan({ id }),
    })),
  });
  const planned = orders.data?.map((order) => ({
    ...order,
    itinerary: [],
    visaIncluded: false,
    ...plans[packages.indexOf(order)]?.data,
  }));
  return { ...orders, data: plans.some(({ isLoading }) => isLoading) ? undefined : planned };
}

/** Of the user's own next trip, or else that of someone they follow. With neither, `data` is null. */
export function useReadiness(): QueryState<TripReadiness | null> {
  const userId = useSession(accountIdOf);
  const today = useToday();
  const waiting = useUploadQueue(({ uploads }) => uploads).filter(({ refusal }) => !refusal);
  const queries = [usePlannedOrders(), useTravellers(), useDocuments()] as const;
  const [{ data: orders }, { data: travellers }, { data: documents }] = queries;
  if (!orders || !travellers || !documents) return joinQueries<null>(queries, undefined);

  const own = orders.filter((order) => order.userId === userId || order.travellerIds.includes(userId));
  const firstToLeave = nextTrip(orders, today)?.orders[0]?.userId;
  const trip =
    nextTrip(own, today) ??
    nextTrip(
      orders.filter((order) => order.userId === firstToLeave),
      today,
    );
  const party = travellers.map((traveller) => ({
    ...traveller,
    documents: documents.filter(({ travellerId }) => travellerId === traveller.id),
    queued: waiting.filter((upload) => upload.traveller.id === traveller.id).map(({ type }) => type),
  }));
  return joinQueries(queries, trip ? assessReadiness(trip, party) : null);
}

export function useDocumentWants(): DocumentWant[] {
  return documentWants(useReadiness().data, usePlannedOrders().data, useDocuments().data);
}
