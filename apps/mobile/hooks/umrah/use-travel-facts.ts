import { loadTravelGuide, type TravelGuide } from '@sesafar/companion';
import type { ExchangeRate } from '@sesafar/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ApiQuery, useApiQuery } from '@/hooks/use-api';
import { useBundled } from '@/hooks/use-bundled';
import { useLocalPrefs } from '@/stores/local-prefs';

export function useTravelGuide(): UseQueryResult<TravelGuide> {
  return useBundled(['travel-guide'], loadTravelGuide);
}

export function useEmergencyNumbers(): ApiQuery<'listEmergencyNumbers'> {
  return useApiQuery('listEmergencyNumbers');
}

export function useExchangeRates(): ApiQuery<'listExchangeRates'> {
  return useApiQuery('listExchangeRates');
}

/** The rate that the user typed, or else the operator's latest. */
export function useRate(): ExchangeRate | undefined {
  const ours = useExchangeRates().data?.items[0];
  return useLocalPrefs((prefs) => prefs.ownRate) ?? ours;
}
