import type { Handlers } from '../../http/handler';
import { addTripEntry, removeTripEntry, updateTripEntry } from './entries';
import { listTrips } from './list-trips';
import { listLostCards } from './lost-cards';
import { printLostCard } from './print-lost-card';

export const tripsHandlers = {
  listTrips,
  addTripEntry,
  updateTripEntry,
  removeTripEntry,
  listLostCards,
  printLostCard,
} satisfies Partial<Handlers>;
