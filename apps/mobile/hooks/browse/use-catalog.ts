import type { Input } from '@sesafar/contract';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';

export function useOfferings(filters: Input<'listOfferings'>): ApiList<'listOfferings'> {
  return useApiList('listOfferings', filters);
}

/** The first few, and the number of all. */
export function useFirstOfferings(
  filters: Input<'listOfferings'>,
  limit: number,
  enabled = true,
): ApiQuery<'listOfferings'> {
  return useApiQuery('listOfferings', { ...filters, limit }, { enabled });
}

export function useDepartureCities(): ApiQuery<'listDepartureCities'> {
  return useApiQuery('listDepartureCities', undefined);
}

export function useOffering(id: string): ApiQuery<'getOffering'> {
  // Seats go by the minute, so every visit asks again.
  return useApiQuery('getOffering', { id }, { staleTime: 0 });
}

export function useSimilarOfferings(id: string): ApiQuery<'listSimilarOfferings'> {
  return useApiQuery('listSimilarOfferings', { id });
}

export function useOfferingReviews(id: string): ApiList<'listOfferingReviews'> {
  return useApiList('listOfferingReviews', { id });
}

export function usePartnerPage(id: string): ApiQuery<'getPartnerPage'> {
  return useApiQuery('getPartnerPage', { id });
}

export function usePartnerReviews(id: string): ApiList<'listPartnerReviews'> {
  return useApiList('listPartnerReviews', { id });
}
