import {
  assessTrip,
  dayInRiyadh,
  hasVisaDesk,
  isBuyer,
  isCurrent,
  missingMinistryFields,
  passportNoOf,
  takesMinistryDetails,
  tripsOf,
} from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { ministryDetailsOf } from '../departures/entries';
import { readTies } from '../family/ties';
import { relationOf } from '../orders/audience';
import { readTravelRecords, type BookedTraveller, type RecordedOrder, type Records } from '../people/travel-records';

function lacksDetails(
  { category, status }: RecordedOrder,
  { id, entry }: BookedTraveller,
  { people }: Records,
): boolean {
  const isAsked = hasVisaDesk(category) && takesMinistryDetails(status, entry?.visaState);
  const person = isAsked && people.find((each) => each.id === id);
  if (!person) return false;
  const passportNo = passportNoOf(person) ?? null;
  return missingMinistryFields(ministryDetailsOf(entry, passportNo), person.nationality).length > 0;
}

export async function listTrips({ db, clock }: Services, viewer: Viewer): Promise<Answer<'listTrips'>> {
  const today = dayInRiyadh(clock.now());
  const { followed, booksFor } = await readTies(db, viewer.id);
  const pilgrimIds = [viewer.id, ...followed];
  const read = await readTravelRecords(db, pilgrimIds, today);
  const orders = read.orders.map((order) => ({
    ...order,
    relation: relationOf(viewer, order, booksFor),
    travellers: order.travellers.map((each) => ({ ...each, lacksDetails: lacksDetails(order, each, read) })),
  }));
  const records = { ...read, orders };
  const onlooker = {
    id: viewer.id,
    payableIds: orders.filter(({ relation }) => isBuyer(relation)).map(({ id }) => id),
  };

  const items = pilgrimIds.flatMap((pilgrimId) =>
    tripsOf(records, pilgrimId)
      .filter((trip) => isCurrent(trip, today))
      .map((trip) => ({
        ...trip,
        ...assessTrip({ ...trip, pilgrimId }, records, onlooker, today),
        id: (trip.orders[0] ?? trip.entries[0])?.id ?? '',
        pilgrimId,
        pilgrimName: read.people.find(({ id }) => id === pilgrimId)?.name ?? '',
      })),
  );
  const startOf = ({ dates }: (typeof items)[number]): string => dates?.startDate ?? 'never';
  return { items: items.sort((a, b) => startOf(a).localeCompare(startOf(b))), nextCursor: null };
}
