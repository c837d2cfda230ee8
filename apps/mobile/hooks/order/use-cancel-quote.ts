import type { Order, Output } from '@sesafar/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/use-api';
import type { Leaving } from '@/lib/order/leaving';

/** It is never saved or reused, and is asked for again when the order changes, since someone is about to act on it. */
export function useCancelQuote(order: Order, { whole, units }: Leaving): UseQueryResult<Output<'getCancelQuote'>> {
  const api = useApi();
  const { id, status, quantity, paidIdr, startDate, cancelRequest } = order;
  return useQuery({
    queryKey: ['cancel-quote', id, units, status, quantity, paidIdr, startDate, cancelRequest?.id],
    queryFn: ({ signal }) => api.getCancelQuote({ id, travellers: whole ? undefined : units }, { signal }),
    enabled: units > 0 && status !== 'awaiting_payment',
    staleTime: 0,
    gcTime: 0,
  });
}
