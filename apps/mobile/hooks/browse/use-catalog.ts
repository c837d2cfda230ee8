import { keepPreviousData } from '@tanstack/react-query';
import { type Input, type OfferingCard } from '@sesafar/contract';
import { MINUTE_MS } from '@sesafar/rules';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';
import { useSeenOfferings } from '@/stores/seen-offerings';

/** Each page that comes in mid-scroll costs a slow phone a few frames, so there are few of them. */
const LATER_PAGE_SIZE = 60;

export function useOfferings(filters: Input<'listOfferings'>): ApiList<'listOfferings'> {
  return useApiList('listOfferings', filters, { laterLimit: LATER_PAGE_SIZE });
}

/** The first few, and the number of all. */
export function useFirstOfferings(
  filters: Input<'listOfferings'>,
  limit: number,
  enabled = true,
): ApiQuery<'listOfferings'> {
  return useApiQuery('listOfferings', { ...filters, limit }, { enabled });
}

/** Those still on sale, at today's prices, the latest seen first. */
export function useSeenLately(): OfferingCard[] {
  const ids = useSeenOfferings((seen) => seen.ids);
  const { data } = useApiQuery(
    'listOfferings',
    { ids: [...ids].sort() },
    { enabled: ids.length > 0, placeholderData: keepPreviousData, gcTime: MINUTE_MS },
  );
  return ids.flatMap((id) => data?.items.find((card) => card.id === id) ?? []);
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
