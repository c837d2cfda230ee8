import { randomInt } from 'node:crypto';
import { and, asc, eq, type SQL } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { companionGroups, groupMembers, notifications, onlyRow } from '@sesafar/database';
import { HOUR_MS, JOIN_CODE_LENGTH, MAX_GROUP_MEMBERS, MAX_GROUPS_A_USER, SPOKEN_ALPHABET } from '@sesafar/rules';
import type { Answer, Caller, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import { uncountUse, countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { withdrawNotifications } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { lockUser } from '../people/users';
import { changeGroup, lockAs, lockGroup, pageOfGroup, readGroupsOf, type Group } from './group-rows';

const WRONG_CODES: RateLimit = { name: 'join_codes', times: 10, perMs: HOUR_MS };
// Loose, because several groups share a hotel's Wi-Fi.
const WRONG_CODES_AN_ADDRESS: RateLimit = { name: 'join_codes_address', times: 500, perMs: HOUR_MS };

const newJoinCode = (): string =>
  Array.from({ length: JOIN_CODE_LENGTH }, () => SPOKEN_ALPHABET[randomInt(SPOKEN_ALPHABET.length)]).join('');

export const membership = (group: Group, userId: string): SQL | undefined =>
  and(eq(groupMembers.groupId, group.id), eq(groupMembers.userId, userId));

export async function listGroups({ db }: Services, viewer: Viewer): Promise<Answer<'listGroups'>> {
  return { items: await readGroupsOf(db, viewer.id), nextCursor: null };
}

async function admit(tx: Transaction, group: Group, userId: string, phone: string): Promise<Group> {
  if (group.memberIds.includes(userId)) return group;
  if (group.memberIds.length >= MAX_GROUP_MEMBERS) throw new Refusal('limit_reached', { limit: MAX_GROUP_MEMBERS });
  if ((await tx.$count(groupMembers, eq(groupMembers.userId, userId))) >= MAX_GROUPS_A_USER)
    throw new Refusal('limit_reached', { limit: MAX_GROUPS_A_USER });
  await tx.insert(groupMembers).values({ groupId: group.id, userId, phone });
  return changeGroup(tx, group);
}

export async function createGroup(
  { db, transactOnce }: Services,
  leader: Viewer,
  { name, phone }: Parsed<'createGroup'>,
): Promise<Group> {
  const made = await transactOnce(async (tx) => {
    await lockUser(tx, leader.id);
    const { id } = onlyRow(
      await tx.insert(companionGroups).values({ name, ownerId: leader.id, joinCode: newJoinCode() }).returning(),
    );
    return admit(tx, await lockGroup(tx, id), leader.id, phone);
  });
  return found((await readGroupsOf(db, leader.id)).filter(({ id }) => id === made.id));
}

export async function joinGroup(
  { db, transact }: Services,
  viewer: Viewer & Caller,
  { code, phone }: Parsed<'joinGroup'>,
): Promise<Group> {
  // Counted before the look-up and given back after a success, so that guesses sent together are all counted.
  await countUse(db, WRONG_CODES, viewer.id);
  await countUse(db, WRONG_CODES_AN_ADDRESS, viewer.address);
  const group = await transact(async (tx) => {
    await lockUser(tx, viewer.id);
    const [match] = await tx.select().from(companionGroups).where(eq(companionGroups.joinCode, code)).for('update');
    if (!match) throw new Refusal('unknown_join_code');
    return admit(tx, await lockGroup(tx, match.id), viewer.id, phone);
  });
  await Promise.all([uncountUse(db, WRONG_CODES, viewer.id), uncountUse(db, WRONG_CODES_AN_ADDRESS, viewer.address)]);
  return group;
}

export function setGroupPhone(
  { transact }: Services,
  viewer: Viewer,
  { id, phone }: Parsed<'setGroupPhone'>,
): Promise<Group> {
  return transact(async (tx) => {
    const group = await lockAs('member', tx, viewer, id);
    await tx.update(groupMembers).set({ phone }).where(membership(group, viewer.id));
    return changeGroup(tx, group);
  });
}

async function appoint(tx: Transaction, group: Group, ownerId: string): Promise<Group> {
  notify(tx, {
    userIds: [ownerId],
    target: pageOfGroup(group),
    text: ({ groups }) => groups.nowLeader(group.name),
  });
  return changeGroup(tx, group, { ownerId });
}

export function handOverGroup(
  { transact }: Services,
  leader: Viewer,
  { id, memberId }: Parsed<'handOverGroup'>,
): Promise<Group> {
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    if (!group.memberIds.includes(memberId)) throw new Refusal('not_found');
    return memberId === leader.id ? group : appoint(tx, group, memberId);
  });
}

/** A leader's place goes to the longest-standing member, and a group ends with its last one. */
async function dropMember(tx: Transaction, before: Group, userId: string): Promise<void> {
  await tx.delete(groupMembers).where(membership(before, userId));
  await withdrawNotifications(tx, userId, eq(notifications.target, pageOfGroup(before)));
  const group = await changeGroup(tx, before);
  const [senior] = group.memberIds;
  if (!senior) await tx.delete(companionGroups).where(eq(companionGroups.id, group.id));
  else if (group.ownerId === userId) await appoint(tx, group, senior);
}

export function removeGroupMember(
  { transact }: Services,
  viewer: Viewer,
  { id, memberId }: Parsed<'removeGroupMember'>,
): Promise<void> {
  return transact(async (tx) => {
    const leaving = memberId === viewer.id;
    const group = await lockAs(leaving ? 'member' : 'leader', tx, viewer, id);
    if (!group.memberIds.includes(memberId)) return;
    await dropMember(tx, group, memberId);
    if (leaving) return;
    // They know the old code.
    await changeGroup(tx, group, { joinCode: newJoinCode() });
    notify(tx, { userIds: [memberId], target: '/groups', text: ({ groups }) => groups.removed(group.name) });
  });
}

export async function leaveAllGroups(tx: Transaction, userId: string): Promise<void> {
  // In one order for everyone, so that two people leaving at once cannot deadlock.
  const joined = await tx
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId))
    .orderBy(asc(groupMembers.groupId));
  for (const { groupId } of joined) await dropMember(tx, await lockGroup(tx, groupId), userId);
}
