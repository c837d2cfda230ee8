import { useForgetOldScans, useForgetOrphanedUploads, useKeptScans } from '@/hooks/account/use-documents';
import { useForgetUnfollowed } from '@/hooks/account/use-family';
import { useNotifications } from '@/hooks/account/use-notifications';
import { useFaq } from '@/hooks/support/use-faq';
import { useOrderGroups } from '@/hooks/umrah/use-groups';
import { useOrders } from '@/hooks/use-order-list';
import { useTrips } from '@/hooks/use-trips';
import { useWholeList } from '@/hooks/use-whole-list';
import { isAhead } from '@/lib/shown-trip';

/** Fetches unasked what a day without a network calls for. It draws nothing. */
export function KeptForTheTrip(): null {
  useKeptScans(useTrips().data?.find((trip) => trip.travels && isAhead(trip))?.orders ?? []);
  useWholeList(useOrders('active'));
  useOrderGroups();
  useForgetUnfollowed();
  useNotifications();
  useFaq();
  useForgetOldScans();
  useForgetOrphanedUploads();
  return null;
}
