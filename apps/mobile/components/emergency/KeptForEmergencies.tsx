import { useGroups } from '@/hooks/use-groups';
import { useKeepLostCards } from '@/hooks/use-lost-cards';
import { useSocketEvent } from '@/hooks/use-socket';
import { useEmergencyNumbers, useExchangeRates } from '@/hooks/use-travel-facts';

/** Fetches what must be on the device before it is needed, whether or not its screen was ever opened. */
export function KeptForEmergencies(): null {
  useEmergencyNumbers();
  useExchangeRates();
  useGroups();
  const { refetch } = useKeepLostCards();
  useSocketEvent('order:status', () => void refetch());
  return null;
}
