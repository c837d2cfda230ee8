import { invalidField, type Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { changePeople, choose, lockRoster, refuseBadRooms, type Change } from './change-roster';
import { hotelsOn } from './departure';
import { proposeRoomsIn, proposeSeats } from './proposals';
import type { Person } from './read-roster';

export async function proposeRooms(
  { transactOnce }: Services,
  partner: Viewer,
  { id }: Parsed<'proposeRooms'>,
): Promise<Answer<'proposeRooms'>> {
  const { count = 0 } = await transactOnce(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const placed = new Map<Person, Pick<Person, 'rooms'>>();
    for (const { key } of hotelsOn(roster))
      for (const [person, number] of proposeRoomsIn(key, roster.people, roster.slot.startDate))
        placed.set(person, { rooms: { ...(placed.get(person) ?? person).rooms, [key]: number } });
    await changePeople(tx, roster, [...placed]);
    return { id, count: placed.size };
  });
  return { placed: count };
}

export function assignRooms(
  { transact }: Services,
  partner: Viewer,
  { id, hotel, places }: Parsed<'assignRooms'>,
): Promise<void> {
  return transact(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const hotels = hotelsOn(roster).filter(({ key }) => key === hotel);
    if (hotels.length === 0) throw invalidField('hotel', "Use the key of one of the roster's hotels");
    const numbers = new Map(places.map(({ personId, number }) => [personId, number]));
    const chosen = choose(roster.people, partner, [...numbers.keys()]);
    const changes = chosen.map((person): Change => {
      const number = numbers.get(person.id);
      const elsewhere = Object.fromEntries(Object.entries(person.rooms).filter(([key]) => key !== hotel));
      return [person, { rooms: number ? { ...elsewhere, [hotel]: number } : elsewhere }];
    });
    await changePeople(tx, roster, changes);
    await refuseBadRooms(tx, roster, chosen, hotels);
  });
}

export async function proposeBuses(
  { transactOnce }: Services,
  partner: Viewer,
  { id, seats }: Parsed<'proposeBuses'>,
): Promise<Answer<'proposeBuses'>> {
  const { count = 0 } = await transactOnce(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const changes = proposeSeats(roster.people, seats).map(([person, bus]): Change => [person, { bus }]);
    await changePeople(tx, roster, changes);
    return { id, count: changes.length };
  });
  return { placed: count };
}
