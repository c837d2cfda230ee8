import { loadTravelGuide, type TravelGuide } from '@sesafar/companion';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ApiQuery, useApiQuery } from './use-api';
import { useBundled } from './use-bundled';

export function useTravelGuide(): UseQueryResult<TravelGuide> {
  return useBundled(['travel-guide'], loadTravelGuide);
}

export function useEmergencyNumbers(): ApiQuery<'listEmergencyNumbers'> {
  return useApiQuery('listEmergencyNumbers');
}

export function useExchangeRates(): ApiQuery<'listExchangeRates'> {
  return useApiQuery('listExchangeRates');
}
