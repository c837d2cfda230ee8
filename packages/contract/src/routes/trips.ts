import { byId, id, pageOf } from '../fields';
import type { RouteTable } from '../route';
import { trip, tripEntry, tripEntryForm } from '../trips';

export const tripsRoutes = {
  listTrips: {
    method: 'GET',
    path: '/trips',
    summary:
      'The trips of the user and of those they follow, soonest first, each with its plan, warnings and readiness',
    access: 'booker',
    reads: ['trips', 'orders', 'documents', 'travellers', 'family', 'roster'],
    output: pageOf(trip),
  },
  addTripEntry: {
    method: 'POST',
    path: '/trips/entries',
    summary: 'Adds a flight, a hotel or a plan that was arranged elsewhere',
    access: 'booker',
    changes: ['trips'],
    input: tripEntryForm,
    output: tripEntry,
    creates: true,
  },
  updateTripEntry: {
    method: 'PUT',
    path: '/trips/entries/:id',
    summary: "Replaces one of the user's own entries",
    access: 'booker',
    changes: ['trips'],
    input: tripEntryForm.safeExtend({ id }),
    output: tripEntry,
  },
  removeTripEntry: {
    method: 'DELETE',
    path: '/trips/entries/:id',
    summary: "Removes one of the user's own entries",
    access: 'booker',
    changes: ['trips'],
    input: byId,
  },
} as const satisfies RouteTable;
