import type { Order, RouteName } from '@sesafar/contract';
import type { OrderTab } from '@sesafar/rules';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { queryKeyOf } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';
import { type ApiList, type ApiMutation, type ApiQuery, useApiList, useApiMutation, useApiQuery } from './use-api';
import { consoleOrderRoutes } from './use-partner-console';

/** A hotel's Wi-Fi may block the socket, and nobody should be left wondering whether their money arrived. */
export const PAYMENT_POLL_MS = 5000;

/** An order that moves may also move seats and money. */
export const changedByAnOrder: RouteName[] = [
  'getOrder',
  'listOrders',
  'getOffering',
  'listOfferings',
  'prepareCheckout',
  'getWallet',
  'listWalletTx',
  'listRefunds',
  ...consoleOrderRoutes,
];

type OrderChange =
  | 'placeOrder'
  | 'cancelOrder'
  | 'acceptOrder'
  | 'rejectOrder'
  | 'startOrder'
  | 'completeOrder'
  | 'requestCancellation'
  | 'declineCancellation'
  | 'reviewOrder';

/** Gives the tracker an order that came by another route, unless it holds a newer one. */
function keepOrder(queryClient: QueryClient, accountId: string, order: Order, updatedAt = Date.now()): void {
  const key = queryKeyOf('getOrder', { id: order.id }, accountId);
  if (updatedAt > (queryClient.getQueryState(key)?.dataUpdatedAt ?? 0))
    queryClient.setQueryData(key, order, { updatedAt });
}

/** Every order that a list has shown opens at once, and offline. */
export function useOrders(tab: OrderTab, enabled = true): ApiList<'listOrders'> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  const list = useApiList('listOrders', { tab }, { enabled });
  const { data, dataUpdatedAt } = list;
  useEffect(() => {
    for (const order of data?.items ?? []) keepOrder(queryClient, accountId, order, dataUpdatedAt);
  }, [queryClient, accountId, data, dataUpdatedAt]);
  return list;
}

export function useOrder(id: string): ApiQuery<'getOrder'> {
  return useApiQuery(
    'getOrder',
    { id },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data?.status === 'awaiting_payment' ? PAYMENT_POLL_MS : false),
    },
  );
}

/** Any route that changes an order and answers with it. */
export function useOrderChange<Name extends OrderChange>(name: Name): ApiMutation<Name> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  return useApiMutation(name, {
    invalidates: changedByAnOrder,
    onSuccess: (order) => keepOrder(queryClient, accountId, order as Order),
  });
}

/** Debits the wallet, or opens the gateway's page and stays pending for as long as a phone shows it. */
export function usePayOrder(): ApiMutation<'payOrder'> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  const { paymentPage } = useServices();
  return useApiMutation('payOrder', {
    invalidates: changedByAnOrder,
    async onSuccess({ order, paymentUrl }) {
      keepOrder(queryClient, accountId, order);
      if (!paymentUrl) return;
      await paymentPage.open(paymentUrl);
      void queryClient.invalidateQueries({ queryKey: queryKeyOf('getOrder', { id: order.id }, accountId) });
    },
  });
}
