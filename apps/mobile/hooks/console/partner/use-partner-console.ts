import type { Departure, Input, OwnOffering } from '@sesafar/contract';
import { MAX_PAGE_SIZE, MINUTE_MS } from '@sesafar/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { useWholeList } from '@/hooks/use-whole-list';
import type { QueryState } from '@/lib/query-state';

/** A partner is not told of unpaid holds, so whatever shows them asks again. */
const showsHolds = { refetchInterval: MINUTE_MS };

export function usePartnerOverview(): ApiQuery<'getPartnerOverview'> {
  return useApiQuery('getPartnerOverview', undefined, { ...showsHolds, enabled: useUser()?.role === 'partner' });
}

export function useOwnOfferings(filter: Input<'listOwnOfferings'>): ApiList<'listOwnOfferings'> {
  return useApiList('listOwnOfferings', filter);
}

export function useAllOwnOfferings(): QueryState<OwnOffering[]> {
  return useWholeList(useOwnOfferings({ limit: MAX_PAGE_SIZE }));
}

export function useOwnOffering(id = ''): ApiQuery<'getOwnOffering'> {
  return useApiQuery('getOwnOffering', { id }, { staleTime: 0, enabled: id !== '' });
}

export function useSeasons(offeringId: string): ApiQuery<'getOwnOffering'> {
  return useApiQuery('getOwnOffering', { id: offeringId }, { ...showsHolds, staleTime: 0 });
}

export function useDepartures(filter: Input<'listDepartures'>): ApiList<'listDepartures'> {
  return useApiList('listDepartures', filter, showsHolds);
}

export function useCurrentDepartures(): QueryState<Departure[]> {
  return useWholeList(useDepartures({ limit: MAX_PAGE_SIZE }));
}

export function useDeparture(id = ''): ApiQuery<'getDeparture'> {
  return useApiQuery('getDeparture', { id }, { ...showsHolds, staleTime: 0, enabled: id !== '' });
}

export function useAnnouncements(slotId: string): ApiList<'listAnnouncements'> {
  return useApiList('listAnnouncements', { id: slotId });
}

export function useIncomingOrders(filter: Input<'listIncomingOrders'>): ApiList<'listIncomingOrders'> {
  return useApiList('listIncomingOrders', filter, { keepPrevious: true });
}

export function useSales(period: Input<'getSales'>): ApiQuery<'getSales'> {
  return useApiQuery('getSales', period, { placeholderData: keepPreviousData });
}
