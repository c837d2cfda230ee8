import { randomInt } from 'node:crypto';
import { and, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { companionGroups, groupMembers, offerings, partners, onlyRow, slots, type Database } from '@sesafar/database';
import { JOIN_CODE_LENGTH, SPOKEN_ALPHABET } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';
import { withPeople, type GroupRow, type People } from './group-people';
import { tellThoseAtHome } from './order-groups';

export type ShownGroup = Answer<'joinGroup'>;
type Departure = NonNullable<ShownGroup['departure']> & { partnerId: string };
export type Group = GroupRow & People & { departure: Departure | null };

export const pageOfGroup = ({ id }: Group): string => `/groups/${id}`;

export const newJoinCode = (): string =>
  Array.from({ length: JOIN_CODE_LENGTH }, () => SPOKEN_ALPHABET[randomInt(SPOKEN_ALPHABET.length)]).join('');

export const membership = (group: Group, userId: string): SQL | undefined =>
  and(eq(groupMembers.groupId, group.id), eq(groupMembers.userId, userId));

/** Of a row of `companion_groups`. */
export const departureOfGroup = sql<Departure>`(
  select json_build_object('slotId', slots.id, 'startDate', start_date, 'endDate', end_date,
    'partnerId', partners.id, 'partnerName', company_name)
  from ${slots} join ${offerings} on offerings.id = offering_id join ${partners} on partners.id = partner_id
  where slots.id = companion_groups.slot_id)`;

const selectGroups = (db: Database) =>
  db
    .select({ ...getTableColumns(companionGroups), departure: departureOfGroup as SQL<Departure | null> })
    .from(companionGroups);

/** A departure's pilgrims did not choose each other, so each sees only the leader and their own party. */
export function showGroup(group: Group, viewerId: string): ShownGroup {
  const { ownerId, rollCall, departure } = group;
  permit(ownerId);
  const whole = { ...group, ownerId, rollCall: rollCall?.ended ? null : rollCall };
  if (!departure || ownerId === viewerId) return whole;
  const members = group.members.filter(({ id }) => id === ownerId || id === viewerId);
  const roll = group.roll.filter(({ memberId }) => memberId === viewerId);
  return { ...whole, members, memberIds: members.map(({ id }) => id), roll, joinCode: '' };
}

/** A departure's group comes first, and then the one that was joined last. */
export async function readGroupsOf(db: Database, userId: string): Promise<ShownGroup[]> {
  const isIn = sql`companion_groups.id in (
    select group_id from group_members where user_id = ${userId} and not by_roster
    union select led.id from roster_people join companion_groups led using (slot_id) where traveller_id = ${userId})`;
  const joinedAs = sql`(select id from group_members where group_id = companion_groups.id and user_id = ${userId})`;
  const rows = await selectGroups(db)
    .where(and(isIn, isNotNull(companionGroups.ownerId)))
    .orderBy(isNull(companionGroups.slotId), sql`${joinedAs} desc`);
  return (await withPeople(db, rows, userId)).map((group) => showGroup(group, userId));
}

export async function readGroup(db: Database, id: string): Promise<Group> {
  return onlyRow(await withPeople(db, [found(await selectGroups(db).where(eq(companionGroups.id, id)))]));
}

/** Every change to a group or its members holds this lock, so a leader is always a member. */
export async function lockGroup(tx: Transaction, id: string): Promise<Group> {
  await tx.select().from(companionGroups).where(eq(companionGroups.id, id)).for('update');
  return readGroup(tx, id);
}

export async function lockAs(rank: 'member' | 'leader', tx: Transaction, viewer: Viewer, id: string): Promise<Group> {
  const group = await lockGroup(tx, id);
  permit(rank === 'leader' ? group.ownerId === viewer.id : group.memberIds.includes(viewer.id));
  return group;
}

/** Ends a change that concerns everyone: gives the group as it now is, and tells those who were or are in it. */
export async function changeGroup(
  tx: Transaction,
  { id, memberIds }: Group,
  changes?: Partial<GroupRow>,
): Promise<Group> {
  if (changes) await tx.update(companionGroups).set(changes).where(eq(companionGroups.id, id));
  const group = await readGroup(tx, id);
  markStale(tx, [...memberIds, ...group.memberIds], 'groups');
  if (group.departure) await tellThoseAtHome(tx, group.departure);
  return group;
}
