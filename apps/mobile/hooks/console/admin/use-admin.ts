import type { Input } from '@sesafar/contract';
import { MINUTE_MS } from '@sesafar/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';

type AdminList =
  | 'listQueuedDocuments'
  | 'findOrders'
  | 'listPayees'
  | 'listBookedDepartures'
  | 'listPartners'
  | 'listModeratedOfferings'
  | 'listModeratedReviews'
  | 'listAccounts'
  | 'listAccountWalletTx';
type AdminRecord =
  | 'getOwedRefund'
  | 'getPartnerRecord'
  | 'previewSuspension'
  | 'getModeratedOffering'
  | 'getModeratedReview'
  | 'getAccount';

/** An order falls overdue with no event to say so. */
export function useQueues(): ApiQuery<'getQueues'> {
  return useApiQuery('getQueues', undefined, { refetchInterval: MINUTE_MS, enabled: useUser()?.role === 'admin' });
}

export function useSalesTrend(input: Input<'getSalesTrend'>): ApiQuery<'getSalesTrend'> {
  return useApiQuery('getSalesTrend', input, { refetchInterval: MINUTE_MS, placeholderData: keepPreviousData });
}

export function useAdminList<Name extends AdminList>(name: Name, input: Input<Name>): ApiList<Name> {
  return useApiList(name, input, { staleTime: 0 });
}

export function useAdminRecord<Name extends AdminRecord>(name: Name, id: string | undefined): ApiQuery<Name> {
  return useApiQuery<AdminRecord>(
    name,
    { id: id ?? '' },
    { enabled: Boolean(id), staleTime: 0, gcTime: 0 },
  ) as ApiQuery<Name>;
}
