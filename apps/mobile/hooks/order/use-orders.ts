import type { Input, Order } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { isActive } from '@sesafar/rules';
import { useServices } from '@/contexts/services';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '@/hooks/use-api';
import { keepOrder } from '@/hooks/use-order-list';
import { useSocketConnected } from '@/hooks/use-socket';
import { queryKeyOf } from '@/lib/query-client';
import { accountIdOf, useSession } from '@/stores/session';

/** A hotel's Wi-Fi may block the socket, and nobody should be left wondering whether their money arrived. */
export const PAYMENT_POLL_MS = 5000;

const awaitsMoney = ({ status, payments }: Order): boolean =>
  status === 'awaiting_payment' || payments.some(({ state }) => state === 'open');
const mayMoveOn = ({ status, refundInProgress }: Order): boolean => isActive(status) || refundInProgress;

type OrderChange =
  | 'placeOrder'
  | 'cancelOrder'
  | 'acceptOrder'
  | 'rejectOrder'
  | 'startOrder'
  | 'completeOrder'
  | 'requestCancellation'
  | 'declineCancellation'
  | 'withdrawTravellers'
  | 'refundOrder'
  | 'remindOrder'
  | 'extendOrder'
  | 'acceptTravellerChange'
  | 'reviewOrder';

export function useOrder(id: string): ApiQuery<'getOrder'> {
  const isWatched = useSocketConnected() ? awaitsMoney : mayMoveOn;
  return useApiQuery(
    'getOrder',
    { id },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data && isWatched(state.data) ? PAYMENT_POLL_MS : false),
    },
  );
}

export function useOrderTerms(id: string): ApiQuery<'getOrderTerms'> {
  return useApiQuery('getOrderTerms', { id });
}

export function useOrderAnnouncements(orderId: string, enabled: boolean): ApiList<'listOrderAnnouncements'> {
  return useApiList('listOrderAnnouncements', { id: orderId }, { enabled });
}

/** Of a departure, or of one order on it, for its partner. */
export function useManifest(filter: Input<'listManifest'>): ApiList<'listManifest'> {
  return useApiList('listManifest', filter, { staleTime: 0 });
}

/** Any route that changes an order and answers with it. */
export function useOrderChange<Name extends OrderChange>(name: Name): ApiMutation<Name> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  return useApiMutation(name, {
    onSuccess: (order) => keepOrder(queryClient, accountId, order as Order),
  });
}

/** Debits the wallet, or opens the gateway's page and stays pending for as long as a phone shows it. */
export function usePayOrder(): ApiMutation<'payOrder'> {
  const queryClient = useQueryClient();
  const accountId = useSession(accountIdOf);
  const { paymentPage } = useServices();
  return useApiMutation('payOrder', {
    async onSuccess({ order, paymentUrl }) {
      keepOrder(queryClient, accountId, order);
      if (!paymentUrl) return;
      await paymentPage.open(paymentUrl);
      void queryClient.invalidateQueries({ queryKey: queryKeyOf('getOrder', { id: order.id }, accountId) });
    },
  });
}
