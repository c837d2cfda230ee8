import type { CompanionGroup, OrderGroup } from '@sesafar/contract';
import { isOn } from '@sesafar/rules';
import { useGroups, useOrderGroups } from '@/hooks/umrah/use-groups';
import { useUser } from '@/hooks/use-session';
import type { ShownTrip } from '@/lib/shown-trip';

export interface TripGroup extends Partial<Pick<OrderGroup, 'leader' | 'meeting'>> {
  /** Where the user is in it. */
  joined?: CompanionGroup;
  ofDeparture?: OrderGroup;
}

/** As on the lost card: the group of the trip's departure, or else the one that the user joined last. */
export function useTripGroup({ orders, focus, today, own }: ShownTrip): TripGroup {
  const userId = useUser()?.id;
  const groups = useGroups().data?.items ?? [];
  const ofDeparture = useOrderGroups().data?.items.find(({ id }) =>
    orders.some((order) => order.id === id && order.endDate >= today && isOn(order, focus.id)),
  );
  if (ofDeparture) return { ...ofDeparture, ofDeparture, joined: groups.find(({ id }) => id === ofDeparture.groupId) };

  const joined = own ? groups.find(({ departure }) => !departure) : undefined;
  return {
    joined,
    meeting: joined?.meeting,
    leader: joined?.members.find(({ id }) => id === joined.ownerId && id !== userId),
  };
}
