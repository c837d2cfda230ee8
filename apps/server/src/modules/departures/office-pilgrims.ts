import { inArray } from 'drizzle-orm';
import { invalidField, officeFields, Refusal, type OfficeDetails, type Parsed } from '@sesafar/contract';
import { newId, rosterEntries } from '@sesafar/database';
import { dayInRiyadh, MAX_OFFICE_PILGRIMS, ministryFields, seatsLeft } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { changeSlot } from '../catalog/edit-slots';
import { discardFiles } from '../files/attach-file';
import { changePeople, choose, lockRoster, refuseBadRooms, showRosterChange, type LockedRoster } from './change-roster';
import { ministryDetailsOf, saveEntries } from './entries';
import { matchPeople } from './match-people';
import type { Person } from './read-roster';

type NewPilgrim = Pick<OfficeDetails, 'name'> & Partial<OfficeDetails>;

/** Gives each a seat, or refuses them all. */
export async function seatOfficePilgrims(
  tx: Transaction,
  roster: LockedRoster,
  pilgrims: NewPilgrim[],
): Promise<{ id: string }[]> {
  const { slot, people } = roster;
  if (pilgrims.length === 0) return [];
  if (slot.endDate < dayInRiyadh(tx.now)) throw new Refusal('offering_unavailable');
  if (pilgrims.length > seatsLeft(slot)) throw new Refusal('quota_full', { seatsLeft: seatsLeft(slot) });
  if (people.filter(({ order }) => !order).length + pilgrims.length > MAX_OFFICE_PILGRIMS)
    throw new Refusal('limit_reached', { limit: MAX_OFFICE_PILGRIMS });
  const entries = pilgrims.map((details) => ({ ...details, id: newId(), orderId: null }));
  await saveEntries(tx, slot.id, entries);
  await changeSlot(tx, roster, { booked: slot.booked + entries.length });
  await showRosterChange(tx, roster);
  return entries;
}

function refuseIfListed(pilgrim: NewPilgrim, others: Person[]): void {
  if (matchPeople([pilgrim], others).some(({ listed, taken }) => listed ?? taken)) throw new Refusal('already_listed');
}

export function addOfficePilgrim(
  { transactOnce }: Services,
  partner: Viewer,
  { id, ...details }: Parsed<'addOfficePilgrim'>,
): Promise<{ id: string }> {
  return transactOnce(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    refuseIfListed(details, roster.people);
    return found(await seatOfficePilgrims(tx, roster, [details]));
  });
}

export function updateRosterPerson(
  { transact }: Services,
  partner: Viewer,
  { id, personId, ...changes }: Parsed<'updateRosterPerson'>,
): Promise<void> {
  return transact(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const person = found(choose(roster.people, partner, [personId]));
    const changed = officeFields.filter((field) => changes[field] !== undefined && changes[field] !== person[field]);
    const touches = (...fields: (keyof OfficeDetails)[]): boolean => fields.some((field) => changed.includes(field));
    const fields = Object.fromEntries(changed.map((field) => [field, changes[field]]));

    if (person.order) {
      const booked = changed.find((field) => !ministryFields.some((asked) => asked === field));
      if (booked) throw invalidField(booked, 'Only the pilgrim can change this');
      const { entry, passportNo } = person;
      return changePeople(tx, roster, [[person, { passportNo, ...ministryDetailsOf(entry, passportNo), ...fields }]]);
    }
    if (touches('name', 'birthDate', 'passportNo', 'nik'))
      refuseIfListed(
        { ...person, ...fields },
        roster.people.filter((other) => other !== person),
      );
    await changePeople(tx, roster, [[person, fields]]);
    if (touches('gender', 'roomType')) await refuseBadRooms(tx, roster, [person]);
  });
}

export function removeOfficePilgrims(
  { transact }: Services,
  partner: Viewer,
  { id, personIds }: Parsed<'removeOfficePilgrims'>,
): Promise<void> {
  return transact(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const wanted = new Set(personIds);
    const leaving = roster.people.filter((person) => wanted.has(person.id));
    if (leaving.some(({ order }) => order))
      throw invalidField('personIds', 'A booked traveller leaves through their order');
    if (leaving.length === 0) return;
    await tx.delete(rosterEntries).where(
      inArray(
        rosterEntries.id,
        leaving.map((person) => person.id),
      ),
    );
    await discardFiles(
      tx,
      leaving.flatMap(({ visaFile }) => visaFile?.key ?? []),
    );
    await changeSlot(tx, roster, { booked: roster.slot.booked - leaving.length });
    await showRosterChange(tx, roster);
  });
}
