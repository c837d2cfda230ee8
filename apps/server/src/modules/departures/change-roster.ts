import { sql } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { roomFault, roomsIn } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';
import { followersOf } from '../family/ties';
import { tellLeader } from '../groups/order-groups';
import { hotelsOn, lockDeparture, refuseOwnOrders, type Departure } from './departure';
import { saveEntries, type EntryChange } from './entries';
import { readRoster, type Person } from './read-roster';

export interface LockedRoster extends Departure {
  people: Person[];
}

export async function lockRoster(tx: Transaction, partner: Viewer, id: string): Promise<LockedRoster> {
  const departure = await lockDeparture(tx, partner, id);
  return { ...departure, people: await readRoster(tx, departure) };
}

/** 404 if any of them has left the roster since it was shown. */
export function choose(people: Person[], partner: Viewer, personIds: string[]): Person[] {
  const wanted = new Set(personIds);
  const chosen = people.filter(({ id }) => wanted.has(id));
  if (chosen.length < wanted.size) throw new Refusal('not_found');
  refuseOwnOrders(
    partner,
    chosen.map(({ orderId }) => orderId),
  );
  return chosen;
}

/** For each of these people's pilgrims, those who can open their orders: themselves and their followers. */
export async function readAudiences(tx: Transaction, people: Person[]): Promise<Map<string, string[]>> {
  const pilgrimIds = people.flatMap(({ order }) => order?.userId ?? []);
  if (pilgrimIds.length === 0) return new Map();
  const { rows } = await tx.execute<{ id: string; followerIds: string[] }>(sql`
    select id, array(${followersOf(sql`users.id`)})::text[] as "followerIds" from users where id in ${[...new Set(pilgrimIds)]}`);
  return new Map(rows.map(({ id, followerIds }) => [id, [id, ...followerIds]]));
}

/** Everyone on the departure hears of it, because one person's room is also their room-mates'. */
export async function showRosterChange(tx: Transaction, { slot, people }: LockedRoster): Promise<void> {
  await tellLeader(tx, slot.id);
  markStale(tx, [...(await readAudiences(tx, people)).values()].flat(), 'roster', 'trips');
}

export type Change = [person: Person, fields: Omit<EntryChange, 'id' | 'orderId'>];

export async function changePeople(tx: Transaction, roster: LockedRoster, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  await saveEntries(
    tx,
    roster.slot.id,
    changes.map(([{ id, orderId }, fields]) => ({ id, orderId, ...fields })),
  );
  await showRosterChange(tx, roster);
}

/** Call it after saving. It looks only at these people's rooms, so that a fault elsewhere blocks nothing. */
export async function refuseBadRooms(
  tx: Transaction,
  roster: LockedRoster,
  changed: Person[],
  hotels = hotelsOn(roster),
): Promise<void> {
  const people = await readRoster(tx, roster);
  const ids = new Set(changed.map(({ id }) => id));
  for (const [, guests] of hotels.flatMap(({ key }) => roomsIn(key, people))) {
    const fault = guests.some(({ id }) => ids.has(id)) && roomFault(guests);
    if (fault) throw new Refusal(fault);
  }
}
