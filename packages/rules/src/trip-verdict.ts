import type { CalendarDate } from './calendar';
import { isOneWordName } from './names';
import {
  byUrgency,
  isDocumentStep,
  isOpenCheck,
  lastDayForMeningitisShot,
  type Checklist,
  type Readiness,
  type ReadinessCheck,
} from './readiness';
import { checkTraveller, type ReadinessOrder, type TravellerFacts } from './readiness-checks';
import { isOn, makeTrips, spanOf, travellersOf, type OwnEntry, type TripOf } from './trip';
import { bedlessNights, tripWarnings, type TripWarning } from './trip-warnings';

interface Owned {
  userId: string;
}

/** The orders and entries of some accounts, and everyone whom they name. */
export interface TravelRecords<Order extends ReadinessOrder = ReadinessOrder, Entry extends OwnEntry = OwnEntry> {
  orders: (Order & Owned)[];
  entries: (Entry & Owned)[];
  people: TravellerFacts[];
}

export function tripsOf<Order extends ReadinessOrder, Entry extends OwnEntry>(
  { orders, entries }: TravelRecords<Order, Entry>,
  ...accountIds: string[]
): TripOf<Order & Owned, Entry & Owned>[] {
  const isTheirs = ({ userId }: Owned): boolean => accountIds.includes(userId);
  return makeTrips(orders.filter(isTheirs), entries.filter(isTheirs));
}

/** One traveller's trips, whichever accounts booked their parts. A trip that names nobody is its account holder's. */
export function journeysOf<Order extends ReadinessOrder>(
  records: TravelRecords<Order>,
  { id, userId }: Pick<TravellerFacts, 'id' | 'userId'>,
): TripOf<Order & Owned>[] {
  const bookers = new Set(records.orders.filter((order) => isOn(order, id)).map((order) => order.userId));
  return tripsOf(records, userId, ...bookers).filter((trip) => {
    const party = travellersOf(trip);
    return party.length > 0 ? party.some((each) => each.id === id) : trip.entries.some((entry) => entry.userId === id);
  });
}

/** So a son on his mother's package, with a visa that he ordered himself, stands the same in her trip as in his. */
function journeyIn(trip: TripOf, records: TravelRecords, traveller: TravellerFacts): TripOf<ReadinessOrder> {
  const parts = new Set<object>([...trip.orders, ...trip.entries]);
  const sharing = journeysOf(records, traveller).filter(({ orders, entries }) =>
    [...orders, ...entries].some((part) => parts.has(part)),
  );
  return {
    dates: spanOf(sharing.flatMap(({ dates }) => dates ?? [])),
    orders: [
      ...new Set([...sharing.flatMap(({ orders }) => orders), ...records.orders.filter((order) => parts.has(order))]),
    ],
    entries: sharing.flatMap(({ entries }) => entries),
  };
}

function advise({ name, documents }: TravellerFacts, { dates }: TripOf): Checklist['advice'] {
  const shotOn = documents.find(({ type }) => type === 'vaccination')?.issuedDate;
  const advice: Checklist['advice'] = isOneWordName(name) ? ['one_word_name'] : [];
  if (shotOn && dates && shotOn > lastDayForMeningitisShot(dates.startDate)) advice.push('late_vaccination');
  return advice;
}

export interface Onlooker {
  id: string;
  /** The orders that they may pay for. */
  payableIds: string[];
}

function showCheck(check: ReadinessCheck, { orders }: TripOf, { payableIds }: Onlooker): ReadinessCheck {
  const { step, finding, orderId } = check;
  if (!orderId) return check;
  if (!orders.some(({ id }) => id === orderId))
    return { step, finding: isOpenCheck(check) ? 'other_booking' : 'arranged' };
  const othersToPay = (finding === 'unpaid' || finding === 'balance') && !payableIds.includes(orderId);
  return othersToPay ? { ...check, finding: `others_${finding}` } : check;
}

function withoutDetails(checks: ReadinessCheck[]): ReadinessCheck[] {
  const isPersonal = ({ step }: ReadinessCheck): boolean => step === 'details' || isDocumentStep(step);
  const finding = checks.filter(isPersonal).some(isOpenCheck) ? 'others_not_ready' : 'fine';
  return [{ step: 'documents', finding }, ...checks.filter((check) => !isPersonal(check))];
}

export interface TripVerdict extends Readiness {
  warnings: TripWarning[];
}

/** The verdict is reached on all that is known, and only then cut down to what the onlooker may read. */
export function assessTrip(
  trip: TripOf & { pilgrimId: string },
  records: TravelRecords,
  onlooker: Onlooker,
  today: CalendarDate,
): TripVerdict {
  const named = travellersOf(trip);
  const party = named.length > 0 ? named : records.people.filter(({ id }) => id === trip.pilgrimId);
  const assessed = party.flatMap(({ id, name }) => {
    const facts = records.people.find((person) => person.id === id);
    if (!facts) return [];
    const journey = journeyIn(trip, records, facts);
    const companions = records.people.filter((person) => journey.orders.some((order) => isOn(order, person.id)));
    return { traveller: { id, name }, facts, journey, checks: checkTraveller(facts, journey, companions, today) };
  });

  const everyCheck = assessed.flatMap(({ checks }) => checks);
  const countSteps = (checks: ReadinessCheck[]): number => new Set(checks.map(({ step }) => step)).size;
  return {
    total: countSteps(everyCheck),
    done: countSteps(everyCheck) - countSteps(everyCheck.filter(isOpenCheck)),
    warnings: tripWarnings(
      trip,
      assessed.flatMap(({ journey, traveller }) => bedlessNights(journey, traveller.id)),
    ),
    checklists: assessed.map(({ traveller, facts, journey, checks }) => {
      const isOwn = facts.userId === onlooker.id;
      return {
        traveller,
        left: checks.filter(isOpenCheck).length,
        checks: (isOwn ? checks : withoutDetails(checks))
          .map((check) => showCheck(check, trip, onlooker))
          .sort(byUrgency(today)),
        advice: isOwn ? advise(facts, journey) : [],
      };
    }),
  };
}
