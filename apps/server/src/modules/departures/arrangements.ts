import { and, asc, eq, sql } from 'drizzle-orm';
import { Refusal, type Arrangement, type Parsed } from '@sesafar/contract';
import {
  documents,
  files,
  offeringTerms,
  orders,
  orderTravellers,
  rosterEntries,
  rosterPeople,
  travellers,
  type Database,
} from '@sesafar/database';
import { fileNameOf, hotelsOf, missingMinistryFields, showsArrangements, takesMinistryDetails } from '@sesafar/rules';
import type { Answer, Download, Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import type { Services } from '../../services';
import { downloadFile } from '../files/download-file';
import { requireReader, roomsOf } from '../orders/audience';
import { lockOrder, type OrderRow } from '../orders/load-order';
import { ministryDetailsOf, saveEntries } from './entries';

async function readParty(db: Database, viewer: Viewer, order: OrderRow) {
  await requireReader(db, viewer, order);
  if (!showsArrangements(order)) return [];
  const { id, name, travellerId } = orderTravellers;
  const party = await db
    .select({
      id,
      name,
      travellerId,
      person: travellers,
      entry: rosterEntries,
      passportNo: documents.passportNo,
      visaFile: files,
    })
    .from(orderTravellers)
    .innerJoin(travellers, eq(travellers.id, travellerId))
    .leftJoin(documents, and(eq(documents.travellerId, travellerId), eq(documents.type, 'passport')))
    .leftJoin(rosterEntries, eq(rosterEntries.id, id))
    .leftJoin(files, eq(files.key, rosterEntries.visaKey))
    .where(and(eq(orderTravellers.orderId, order.id), eq(orderTravellers.state, 'going')))
    .orderBy(asc(orderTravellers.position));
  return party.map((each) => {
    const isKept = each.person.userId === viewer.id;
    return { ...each, isKept, seesVisa: isKept || order.userId === viewer.id };
  });
}

/** Everyone who has one of these rooms. */
function readRoomMates(db: Database, slotId: string, rooms: Record<string, string>[]) {
  const each = rooms.flatMap((held) => Object.entries(held)).map(([hotel, number]) => ({ [hotel]: number }));
  if (each.length === 0) return [];
  const hasOne = sql`${rosterPeople.rooms} @> any(select jsonb_array_elements(${JSON.stringify(each)}::jsonb))`;
  return db
    .select()
    .from(rosterPeople)
    .where(and(eq(rosterPeople.slotId, slotId), hasOne))
    .orderBy(asc(rosterPeople.name));
}

export async function getArrangements(
  { db }: Services,
  viewer: Viewer,
  input: Parsed<'getArrangements'>,
): Promise<Answer<'getArrangements'>> {
  const order = await findById(db, orders, input.id);
  const party = await readParty(db, viewer, order);
  const guests = await readRoomMates(
    db,
    order.slotId,
    party.map(({ entry }) => entry?.rooms ?? {}),
  );
  const hotels =
    guests.length > 0 ? hotelsOf(order.category, (await findById(db, offeringTerms, order.termsId)).facts.stays) : [];

  const arranged = party.map(({ id, entry, person, isKept, seesVisa, ...traveller }): Arrangement => {
    const visaState = entry?.visaState ?? 'not_started';
    const details = ministryDetailsOf(entry, traveller.passportNo);
    const asked = isKept && takesMinistryDetails(order.status, visaState);
    return {
      ...traveller,
      visaState,
      visaFile: seesVisa ? traveller.visaFile : null,
      bus: entry?.bus ?? null,
      rooms: hotels.flatMap((hotel) => {
        const number = entry?.rooms[hotel.key];
        const mates = guests.filter((guest) => guest.id !== id && guest.rooms[hotel.key] === number);
        return number ? { ...hotel, number, mates: mates.map(({ name }) => name) } : [];
      }),
      ministry: asked ? { details, missing: missingMinistryFields(details, person.nationality) } : null,
    };
  });
  return { travellers: arranged };
}

export function giveMinistryDetails(
  { transact }: Services,
  viewer: Viewer,
  { id: orderId, travellerId, ...given }: Parsed<'giveMinistryDetails'>,
): Promise<void> {
  return transact(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const party = await readParty(tx, viewer, order);
    if (!takesMinistryDetails(order.status)) throw new Refusal('invalid_transition', { status: order.status });
    const { id, entry, passportNo, isKept } = found(party.filter((each) => each.travellerId === travellerId));
    permit(isKept);
    await saveEntries(tx, order.slotId, [
      { id, orderId, passportNo, ...ministryDetailsOf(entry, passportNo), ...given },
    ]);
    tx.realtime.stale(roomsOf(order), ['roster']);
  });
}

export async function getTravellerVisa(
  services: Services,
  viewer: Viewer,
  { id, travellerId }: Parsed<'getTravellerVisa'>,
): Promise<Download> {
  const party = await readParty(services.db, viewer, await findById(services.db, orders, id));
  const { name, visaFile, seesVisa } = found(party.filter((each) => each.travellerId === travellerId));
  permit(seesVisa);
  return downloadVisa(services, { name, visaFile });
}

export function downloadVisa(
  services: Services,
  { name, visaFile }: Pick<Arrangement, 'name' | 'visaFile'>,
): Promise<Download> {
  if (!visaFile) throw new Refusal('not_found');
  return downloadFile(services, visaFile.key, fileNameOf(`Visa ${name}`, visaFile.mediaType));
}
