import type { TravelDocument, Traveller } from '@sesafar/contract';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { QueryState } from '@/lib/query-state';
import { useApiList } from './use-api';
import { useWholeList } from './use-whole-list';

/** The user, and those in their care. */
export function useTravellers(): QueryState<Traveller[]> {
  return useWholeList(useApiList('listTravellers', { limit: MAX_PAGE_SIZE }));
}

export function useDocuments(): QueryState<TravelDocument[]> {
  return useWholeList(useApiList('listDocuments', { limit: MAX_PAGE_SIZE }));
}
