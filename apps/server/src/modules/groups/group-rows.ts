import { asc, desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import { companionGroups, groupMembers, onlyRow, users, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';

type GroupRow = typeof companionGroups.$inferSelect;
export type Group = Answer<'joinGroup'>;

export const pageOfGroup = ({ id }: Group): string => `/groups/${id}`;

async function withMembers(db: Database, groups: GroupRow[]): Promise<Group[]> {
  const { groupId, phone, presentAt } = groupMembers;
  const everyone = await db
    .select({ groupId, id: users.id, name: users.name, phone, presentAt })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(
      inArray(
        groupId,
        groups.map(({ id }) => id),
      ),
    )
    .orderBy(asc(groupMembers.id));
  return groups.map((group) => {
    const members = everyone.filter((member) => member.groupId === group.id);
    return { ...group, members, memberIds: members.map(({ id }) => id) };
  });
}

/** The one that was joined last comes first. */
export async function readGroupsOf(db: Database, userId: string): Promise<Group[]> {
  const groups = await db
    .select(getTableColumns(companionGroups))
    .from(groupMembers)
    .innerJoin(companionGroups, eq(companionGroups.id, groupMembers.groupId))
    .where(eq(groupMembers.userId, userId))
    .orderBy(desc(groupMembers.id));
  return withMembers(db, groups);
}

/** Every change to a group or its members holds this lock, so a leader is always a member. */
export async function lockGroup(tx: Transaction, id: string): Promise<Group> {
  const row = found(await tx.select().from(companionGroups).where(eq(companionGroups.id, id)).for('update'));
  return onlyRow(await withMembers(tx, [row]));
}

export async function lockAs(rank: 'member' | 'leader', tx: Transaction, viewer: Viewer, id: string): Promise<Group> {
  const group = await lockGroup(tx, id);
  permit(rank === 'leader' ? group.ownerId === viewer.id : group.memberIds.includes(viewer.id));
  return group;
}

/** Ends every change: gives the group as it now is, and tells those who were or are in it. */
export async function changeGroup(
  tx: Transaction,
  { id, memberIds }: Group,
  changes?: Partial<GroupRow>,
): Promise<Group> {
  if (changes) await tx.update(companionGroups).set(changes).where(eq(companionGroups.id, id));
  const group = await lockGroup(tx, id);
  markStale(tx, [...memberIds, ...group.memberIds], 'groups');
  return group;
}
