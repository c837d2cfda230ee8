import type { OfferingFacts } from '@sesafar/contract';
import { assessTrip, dayInRiyadh, planOf, tripsOf } from '@sesafar/rules';
import { onePage, ownedBy, type FakeData, type FakeHandlers } from './fake-data';

/** By the real rules, as if every order had been sold with these facts. */
export function tripHandlers(data: FakeData, facts: OfferingFacts = {}): FakeHandlers {
  return {
    listTrips(_, viewer) {
      const today = dayInRiyadh(new Date());
      const orders = data.orders
        .map((order) => ({ ...order, orderedOn: today, reviewed: false }))
        .map((order) => ({ ...order, ...planOf(order, { city: 'makkah', facts }) }));
      const records = {
        orders,
        entries: [],
        people: [{ ...viewer, userId: viewer.id, documents: ownedBy(viewer, data.documents) }],
      };
      const trips = tripsOf(records, viewer.id).map((trip) => ({
        ...trip,
        id: trip.orders[0]!.id,
        pilgrimId: viewer.id,
        pilgrimName: viewer.name,
      }));
      const onlooker = { id: viewer.id, payableIds: orders.map(({ id }) => id) };
      return onePage(trips.map((trip) => ({ ...trip, ...assessTrip(trip, records, onlooker, today) })));
    },
  };
}
