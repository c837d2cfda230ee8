import { type CalendarDate, dayInRiyadh, isCurrent } from '@sesafar/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { dayOnDevice } from '@/lib/device-zone';
import { joinQueries } from '@/lib/join-queries';
import type { QueryState } from '@/lib/query-state';
import { serverNow } from '@/lib/server-clock';
import { type ShownTrip, showTrip } from '@/lib/shown-trip';
import { tripsFromSavedOrders } from '@/lib/trips-from-orders';
import { accountIdOf, useSession } from '@/stores/session';
import { useUploadQueue } from '@/stores/upload-queue';
import { useApiQuery } from './use-api';
import { useNow, watchClock } from './use-now';
import { useIsBooker } from './use-session';

const localDay = (): CalendarDate => dayOnDevice(serverNow());
const saudiDay = (): CalendarDate => dayInRiyadh(new Date(serverNow()));

/** The day where the user is. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watchClock, localDay);
}

/** The start of this minute, by the clock that a trip's days are counted on. */
export function useTripNow(): Date {
  return useNow(serverNow);
}

/** The user's own trips, soonest first, and then those that they follow. The day is the device's, so it moves on offline. */
export function useTrips(): QueryState<ShownTrip[]> {
  const queryClient = useQueryClient();
  const userId = useSession(accountIdOf);
  const uploads = useUploadQueue((queue) => queue.uploads);
  const [atHome, abroad] = [useToday(), useSyncExternalStore(watchClock, saudiDay)];
  const query = useApiQuery('listTrips', undefined, { enabled: useIsBooker() });
  const items = query.data?.items;
  const unreachable = !items && (query.isPaused || query.isError);

  const shown = useMemo(
    () =>
      (unreachable ? tripsFromSavedOrders(queryClient) : items)
        ?.filter((trip) => isCurrent(trip, abroad))
        .map((trip) => showTrip(trip, { userId, uploads, localDay: atHome, saudiDay: abroad }))
        .sort((a, b) => Number(b.own) - Number(a.own)),
    [items, unreachable, queryClient, userId, uploads, atHome, abroad],
  );
  return joinQueries([query], shown);
}
