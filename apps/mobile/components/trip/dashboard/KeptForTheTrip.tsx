import { useForgetOldScans, useForgetOrphanedUploads, useKeptScans } from '@/hooks/account/use-documents';
import { useForgetUnfollowed } from '@/hooks/account/use-family';
import { useNotifications } from '@/hooks/account/use-notifications';
import { useFaq } from '@/hooks/support/use-faq';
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
