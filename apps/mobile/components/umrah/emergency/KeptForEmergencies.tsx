import { useGroups } from '@/hooks/umrah/use-groups';
import { useKeepLostCards } from '@/hooks/umrah/use-lost-cards';
import { useEmergencyNumbers, useExchangeRates } from '@/hooks/umrah/use-travel-facts';
import { useSocketEvent } from '@/hooks/use-socket';

/** Fetches what must be on the device before it is needed, whether or not its screen was ever opened. */
export function KeptForEmergencies(): null {
  useEmergencyNumbers();
  useExchangeRates();
  useGroups();
  const { refetch } = useKeepLostCards();
  useSocketEvent('order:status', () => void refetch());
  return null;
}
