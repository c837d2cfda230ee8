import type { Order } from '@sesafar/contract';
import type { OrderTab } from '@sesafar/rules';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeyOf } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';
import { type ApiList, useApiList } from './use-api';
import { useOnScreen } from './use-on-screen';
import { usePollingWithoutSocket } from './use-polling';

/** Gives the tracker an order that came by another route, unless it holds a newer one. */
export function keepOrder(queryClient: QueryClient, accountId: string, order: Order, updatedAt = Date.now()): void {
  const key = queryKeyOf('getOrder', { id: order.id }, accountId);
  if (updatedAt > (queryClient.getQueryState(key)?.dataUpdatedAt ?? 0))
    queryClient.setQueryData(key, order, { updatedAt });
}

/** Every order that a list has shown opens at once, and offline. */
export function useOrders(tab: OrderTab, enabled = true, refetchInterval?: number): ApiList<'listOrders'> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  const list = useApiList('listOrders', { tab }, { enabled, refetchInterval });
  const { data, dataUpdatedAt } = list;
  useEffect(() => {
    for (const order of data?.items ?? []) keepOrder(queryClient, accountId, order, dataUpdatedAt);
  }, [queryClient, accountId, data, dataUpdatedAt]);
  return list;
}

/** A list that someone is looking at, which must stay fresh on a network that blocks the socket. */
export function useShownOrders(tab: OrderTab, enabled = true): ApiList<'listOrders'> {
  const { refetchInterval } = usePollingWithoutSocket();
  return useOrders(tab, enabled, useOnScreen() ? refetchInterval : undefined);
}
