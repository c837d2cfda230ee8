import type { Input } from '@sesafar/contract';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';

/** A balance or a bank account from an earlier visit must never be taken for today's. */
const afresh = { staleTime: 0, gcTime: 0 };

export function usePayee(id: string): ApiQuery<'getPayee'> {
  return useApiQuery('getPayee', { id }, afresh);
}

export function useSettlement(
  which: Input<'getSettlement'>,
): [ApiQuery<'getSettlement'>, ApiList<'listSettledOrders'>] {
  return [useApiQuery('getSettlement', which, afresh), useApiList('listSettledOrders', which, afresh)];
}
