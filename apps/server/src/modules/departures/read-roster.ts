import { and, asc, eq, isNull } from 'drizzle-orm';
import { Refusal, type Parsed, type RosterPerson } from '@sesafar/contract';
import { files, orders, rosterEntries, type Database } from '@sesafar/database';
import {
  dayInRiyadh,
  groupedBy,
  hasVisaDesk,
  isCommitted,
  MAX_ROSTER_PEOPLE,
  missingMinistryFields,
  passportLasts,
  takesMinistryDetails,
  type CalendarDate,
  type HeldDocument,
} from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { isOnDeparture } from '../partner-console/departures';
import { readManifest, type BookedOrder, type BookedTraveller } from '../partner-console/manifest';
import { readLiveCopies } from '../shared-documents/copies';
import { factsOf, findDeparture, hotelsOn, type Departure } from './departure';
import { ministryDetailsOf, type Entry } from './entries';

export interface Person extends Omit<RosterPerson, 'order' | 'copies'> {
  order: BookedOrder | null;
  /** Of a booked traveller. */
  traveller?: BookedTraveller;
  held: HeldDocument[];
  entry?: Entry;
}

type Known = Omit<Person, 'missingDetails' | 'visaState' | 'visaFile' | 'roomType' | 'familyId' | 'rooms' | 'bus'>;

function officePassport({ passportNo, passportExpiry }: Entry, endDate: CalendarDate): RosterPerson['passport'] {
  if (!passportNo) return 'missing';
  if (!passportExpiry) return 'no_expiry';
  return passportLasts(passportExpiry, endDate) ? 'valid' : 'expires_too_soon';
}

function fromOffice(entry: Entry, endDate: CalendarDate): Known {
  const held: HeldDocument[] = entry.passportExpiry
    ? [{ type: 'passport', state: 'uploaded', expiryDate: entry.passportExpiry }]
    : [];
  return {
    ...entry,
    entry,
    held,
    order: null,
    nationality: 'ID',
    documents: [],
    passport: officePassport(entry, endDate),
  };
}

function fromOrder(order: BookedOrder, traveller: BookedTraveller, entry: Entry | undefined): Known {
  const state = traveller.documents.find(({ type }) => type === 'passport')?.state ?? 'not_asked';
  return {
    ...traveller,
    ...ministryDetailsOf(entry, traveller.passportNo),
    id: traveller.bookedId,
    orderId: order.id,
    ...{ order, traveller, entry },
    phone: isCommitted(order.status) ? order.pilgrim.phone : null,
    passport: state === 'verified' || state === 'uploaded' ? 'valid' : state,
  };
}

/** Those who booked, order by order, and then the office's. */
export async function readRoster(db: Database, departure: Departure): Promise<Person[]> {
  const { slot, offering } = departure;
  const booked = await readManifest(db, {
    where: isOnDeparture(slot.id),
    orderBy: [asc(orders.id)],
    limit: MAX_ROSTER_PEOPLE + 1,
  });
  const rows = await db
    .select({ entry: rosterEntries, visaFile: { key: files.key, mediaType: files.mediaType } })
    .from(rosterEntries)
    .leftJoin(files, eq(files.key, rosterEntries.visaKey))
    .where(and(eq(rosterEntries.slotId, slot.id), isNull(rosterEntries.erasedAt)))
    .orderBy(asc(rosterEntries.id));
  const kept = new Map(rows.map((row) => [row.entry.id, row]));
  const everyone = [
    ...booked.flatMap((order) =>
      order.travellers.map((each) => fromOrder(order, each, kept.get(each.bookedId)?.entry)),
    ),
    ...rows.flatMap(({ entry }) => (entry.orderId ? [] : fromOffice(entry, slot.endDate))),
  ];
  if (everyone.length > MAX_ROSTER_PEOPLE) throw new Refusal('too_many_rows', { limit: MAX_ROSTER_PEOPLE });

  const standardRoom = factsOf(departure).roomSharing ?? 'quad';
  const hotelKeys = hotelsOn(departure).map(({ key }) => key);
  return everyone.map((person) => {
    const { visaState = 'not_started', familyId = null, rooms = {}, bus = null, roomType } = person.entry ?? {};
    const isAsked =
      hasVisaDesk(offering.category) && takesMinistryDetails(person.order?.status ?? 'confirmed', visaState);
    return {
      ...person,
      ...{ visaState, familyId, bus },
      missingDetails: isAsked ? missingMinistryFields(person, person.nationality) : [],
      visaFile: kept.get(person.id)?.visaFile ?? null,
      roomType: person.order?.room ?? roomType ?? standardRoom,
      rooms: Object.fromEntries(Object.entries(rooms).filter(([key]) => hotelKeys.includes(key))),
    };
  });
}

export async function getRoster(
  { db, clock }: Services,
  partner: Viewer,
  { id }: Parsed<'getRoster'>,
): Promise<Answer<'getRoster'>> {
  const departure = await findDeparture(db, partner, id);
  const today = dayInRiyadh(clock.now());
  const copies = groupedBy(await readLiveCopies(db, eq(orders.slotId, id)), (copy) => copy.orderId + copy.travellerId);
  const people = (await readRoster(db, departure)).map(({ order, ...person }) => ({
    ...person,
    order: order && { ...order, overdue: order.balanceIdr > 0 && (order.balanceDueDate ?? today) < today },
    copies: copies.get(`${order?.id}${person.traveller?.id}`)?.map(({ type }) => type) ?? [],
  }));
  return { hotels: hotelsOn(departure), plan: factsOf(departure), people };
}
