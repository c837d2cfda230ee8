import { bookers, idOf, row } from '../row';
import type { Scene } from '../scene';

const flight = (s: Scene) => ({ kind: 'flight', title: 'Jakarta ke Jeddah', startDate: s.given.inDays(60) }) as const;
const newEntry = (s: Scene) => idOf(s.owner.addTripEntry(flight(s)));

export const tripRows = [
  row('listTrips', bookers),
  row('addTripEntry', bookers, flight),
  row('updateTripEntry', ['owner'], async (s) => ({ ...(await newEntry(s)), ...flight(s) })),
  row('removeTripEntry', ['owner'], newEntry),
];
