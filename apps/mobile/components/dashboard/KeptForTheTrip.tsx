import { useForgetOldScans } from '@/hooks/use-documents';
import { useReadiness } from '@/hooks/use-trips';

/** Fetches the schedule, travellers and documents unasked, so that their screens open offline. It draws nothing. */
export function KeptForTheTrip(): null {
  useReadiness();
  useForgetOldScans();
  return null;
}
