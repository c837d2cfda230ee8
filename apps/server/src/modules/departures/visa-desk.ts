import type { Parsed } from '@sesafar/contract';
import { newId } from '@sesafar/database';
import { groupedBy } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { attachFile, discardFiles } from '../files/attach-file';
import { notify, type Notice } from '../notifications/notify';
import { orderPage } from '../orders/pages';
import { downloadVisa } from './arrangements';
import { changePeople, choose, lockRoster, readAudiences, refuseBadRooms, type LockedRoster } from './change-roster';
import { findDeparture } from './departure';
import { readRoster, type Person } from './read-roster';

/** One notice for each order, to its pilgrim and to the relatives whose travellers these are. */
async function tellOfVisas(
  tx: Transaction,
  { offering }: LockedRoster,
  people: Person[],
  news: 'visaIssued' | 'visaRefused' | 'visaAttached',
): Promise<void> {
  const audiences = await readAudiences(tx, people);
  const notices = [...groupedBy(people, ({ order }) => order)].map(([order, party]): Notice => ({
    userIds: (audiences.get(order.userId) ?? []).filter(
      (id) => id === order.userId || party.some(({ traveller }) => traveller?.userId === id),
    ),
    target: orderPage(order),
    urgent: true,
    text: ({ roster }) => roster[news](offering.title, party.map(({ name }) => name).join(', ')),
  }));
  notify(tx, ...notices);
}

export function markRoster(
  { transact }: Services,
  partner: Viewer,
  { id, personIds, visaState, bus, family }: Parsed<'markRoster'>,
): Promise<void> {
  return transact(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const chosen = choose(roster.people, partner, personIds);
    const familyId = family === undefined ? undefined : family ? newId() : null;
    // A visa that is attached stays issued, so that marking a whole roster as applied undoes nobody's.
    const stateOf = (person: Person): Person['visaState'] =>
      person.visaFile ? 'issued' : (visaState ?? person.visaState);
    await changePeople(
      tx,
      roster,
      chosen.map((person) => [person, { visaState: stateOf(person), bus, familyId }]),
    );
    if (family !== undefined) await refuseBadRooms(tx, roster, chosen);
    if (visaState !== 'issued' && visaState !== 'refused') return;
    const decided = chosen.filter((person) => stateOf(person) !== person.visaState);
    await tellOfVisas(tx, roster, decided, visaState === 'issued' ? 'visaIssued' : 'visaRefused');
  });
}

export function attachVisa(
  { transact }: Services,
  partner: Viewer,
  { id, personId, fileKey }: Parsed<'attachVisa'>,
): Promise<void> {
  return transact(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const person = found(choose(roster.people, partner, [personId]));
    const before = person.visaFile?.key ?? null;
    if (fileKey === before) return;
    if (fileKey) await attachFile(tx, { key: fileKey, ownerId: partner.id, purpose: 'visa' });
    await changePeople(tx, roster, [[person, { visaKey: fileKey, visaState: 'issued' }]]);
    if (before) await discardFiles(tx, [before]);
    if (fileKey) await tellOfVisas(tx, roster, [person], 'visaAttached');
  });
}

export async function getRosterVisa(
  services: Services,
  partner: Viewer,
  { id, personId }: Parsed<'getRosterVisa'>,
): Promise<Download> {
  const people = await readRoster(services.db, await findDeparture(services.db, partner, id));
  return downloadVisa(services, found(people.filter((person) => person.id === personId)));
}
