import { useForgetOldScans, useForgetOrphanedUploads, useKeptScans } from '@/hooks/use-documents';
import { useForgetUnfollowed } from '@/hooks/use-family';
import { useFaq } from '@/hooks/use-faq';
import { useNotifications } from '@/hooks/use-notifications';
import { useReadiness } from '@/hooks/use-trips';

/** Fetches unasked what a day without a network calls for. It draws nothing. */
export function KeptForTheTrip(): null {
  useKeptScans(useReadiness().data?.orders ?? []);
  useForgetUnfollowed();
  useNotifications();
  useFaq();
  useForgetOldScans();
  useForgetOrphanedUploads();
  return null;
}
