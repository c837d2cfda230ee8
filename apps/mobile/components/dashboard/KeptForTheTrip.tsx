import { useForgetOldScans, useForgetOrphanedUploads } from '@/hooks/use-documents';
import { useFamily } from '@/hooks/use-family';
import { useReadiness } from '@/hooks/use-trips';

/** Fetches the schedule, family and documents unasked, so that their screens open offline. It draws nothing. */
export function KeptForTheTrip(): null {
  useReadiness();
  useFamily();
  useForgetOldScans();
  useForgetOrphanedUploads();
  return null;
}
