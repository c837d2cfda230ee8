import { and, asc, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import {
  companionGroups,
  groupMembers,
  groupWards,
  rollMarks,
  rosterPeople,
  travellers,
  users,
  type Database,
} from '@sesafar/database';
import { cities, groupedBy } from '@sesafar/rules';
import type { Answer } from '../../http/handler';

export type GroupRow = typeof companionGroups.$inferSelect;
export type People = Pick<Answer<'joinGroup'>, 'members' | 'memberIds' | 'roll'>;

interface Listed {
  groupId: string;
  id: string;
  name: string;
  /** The account that keeps them. */
  keeperId: string | null;
  rooms?: Record<string, string>;
  bus?: number | null;
}

function readMembers(db: Database, groupIds: string[]) {
  const { groupId, phone, byRoster } = groupMembers;
  return db
    .select({ groupId, id: users.id, keeperId: users.id, name: users.name, phone, byRoster })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(inArray(groupId, groupIds))
    .orderBy(asc(groupMembers.id));
}

function readWards(db: Database, groupIds: string[]): Promise<Listed[]> {
  return db
    .select({ groupId: groupWards.groupId, id: travellers.id, name: travellers.name, keeperId: travellers.userId })
    .from(groupWards)
    .innerJoin(travellers, and(eq(travellers.id, groupWards.travellerId), isNull(travellers.removedAt)))
    .where(inArray(groupWards.groupId, groupIds))
    .orderBy(asc(travellers.id));
}

function readRosters(db: Database, groups: GroupRow[], readerId?: string): Promise<Listed[]> {
  const { slotId, name, rooms, bus, travellerId } = rosterPeople;
  const id = sql<string>`coalesce(${travellerId}, ${rosterPeople.id})`;
  const seen = readerId ? or(eq(companionGroups.ownerId, readerId), eq(travellers.userId, readerId)) : undefined;
  return db
    .select({ groupId: companionGroups.id, id, name, rooms, bus, keeperId: travellers.userId })
    .from(rosterPeople)
    .innerJoin(companionGroups, eq(companionGroups.slotId, slotId))
    .leftJoin(travellers, eq(travellers.id, travellerId))
    .where(
      and(
        inArray(
          slotId,
          groups.flatMap((group) => group.slotId ?? []),
        ),
        seen,
      ),
    )
    .orderBy(asc(name), asc(rosterPeople.id));
}

/** Who is present in the roll calls that are under way. */
async function readMarks(db: Database, groups: GroupRow[]): Promise<(typeof rollMarks.$inferSelect)[]> {
  const underWay = groups.flatMap(({ id, rollCall }) =>
    rollCall && !rollCall.ended ? and(eq(rollMarks.groupId, id), eq(rollMarks.rollCallId, rollCall.id)) : [],
  );
  return underWay.length === 0
    ? []
    : db
        .select()
        .from(rollMarks)
        .where(and(or(...underWay), rollMarks.present));
}

const onceEach = <Person extends { id: string }>(people: Person[]): Person[] => [
  ...new Map(people.map((person) => [person.id, person])).values(),
];

const byCity = (rooms: Record<string, string> = {}): People['roll'][number]['rooms'] =>
  cities.flatMap((city) =>
    Object.entries(rooms).flatMap(([key, room]) => (key.startsWith(city) ? { city, room } : [])),
  );

/**
 * A departure's roll is read from its roster each time, so it follows every booking, withdrawal and cancellation. With a
 * `readerId`, only as much of a roster is read as that user may see.
 */
export async function withPeople<Row extends GroupRow>(
  db: Database,
  groups: Row[],
  readerId?: string,
): Promise<(Row & People)[]> {
  if (groups.length === 0) return [];
  const ids = groups.map(({ id }) => id);
  const perGroup = <Item extends { groupId: string }>(items: Item[]): Map<string, Item[]> =>
    groupedBy(items, ({ groupId }) => groupId);
  const rows = perGroup(await readMembers(db, ids));
  const wards = perGroup(groups.some(({ slotId }) => !slotId) ? await readWards(db, ids) : []);
  const rosters = perGroup(groups.some(({ slotId }) => slotId) ? await readRosters(db, groups, readerId) : []);
  const marks = perGroup(await readMarks(db, groups));

  return groups.map((group) => {
    const own = rows.get(group.id) ?? [];
    const joined = own.filter(({ byRoster }) => !byRoster);
    const listed: Listed[] = group.slotId ? (rosters.get(group.id) ?? []) : [...joined, ...(wards.get(group.id) ?? [])];
    const phones = new Map(own.map(({ id, phone }) => [id, phone]));
    const present = new Map(marks.get(group.id)?.map(({ personId, at }) => [personId, at]));
    const counted = ({ id, name }: Listed) => ({ id, name, presentAt: present.get(id) ?? null });
    const members = onceEach([...joined, ...listed.filter(({ id, keeperId }) => id === keeperId)]);
    const memberIds = new Set(members.map(({ id }) => id));
    return {
      ...group,
      memberIds: [...memberIds],
      members: members.map((member) => ({ ...counted(member), phone: phones.get(member.id) ?? '' })),
      roll: onceEach(listed).map((person) => ({
        ...counted(person),
        memberId: person.keeperId && memberIds.has(person.keeperId) ? person.keeperId : null,
        rooms: byCity(person.rooms),
        bus: person.bus ?? null,
      })),
    };
  });
}
