import { asc, eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { companionGroups, groupMembers, notifications } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { withdrawNotifications } from '../notifications/inbox';
import { notify, type Notice } from '../notifications/notify';
import { accountsOfCompany } from '../people/company-accounts';
import {
  changeGroup,
  lockAs,
  lockGroup,
  membership,
  newJoinCode,
  pageOfGroup,
  readGroup,
  showGroup,
  type Group,
  type ShownGroup,
} from './group-rows';
import { dropWards } from './wards';

/** Someone who has no row yet is a member by the roster, unless `changes` says otherwise. */
export async function keepMember(
  tx: Transaction,
  group: Group,
  userId: string,
  changes: { phone: string; byRoster?: false },
): Promise<void> {
  await tx
    .insert(groupMembers)
    .values({ groupId: group.id, userId, byRoster: true, ...changes })
    .onConflictDoUpdate({ target: [groupMembers.groupId, groupMembers.userId], set: changes });
}

export function setGroupPhone(
  { transact }: Services,
  viewer: Viewer,
  { id, phone }: Parsed<'setGroupPhone'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockAs('member', tx, viewer, id);
    await keepMember(tx, group, viewer.id, { phone });
    return showGroup(await changeGroup(tx, group), viewer.id);
  });
}

export async function tellPartner(tx: Transaction, { departure }: Group, text: Notice['text']): Promise<void> {
  if (!departure) return;
  const userIds = await accountsOfCompany(tx, departure.partnerId);
  notify(tx, { userIds, target: `/partner/departures/${departure.slotId}?tab=group`, text });
  markStale(tx, userIds, 'groups');
}

async function appoint(tx: Transaction, group: Group, ownerId: string): Promise<Group> {
  notify(tx, { userIds: [ownerId], target: pageOfGroup(group), text: ({ groups }) => groups.nowLeader(group.name) });
  return changeGroup(tx, group, { ownerId });
}

/** A departure's leader is its partner's to choose. */
export async function handOverGroup(
  { db, transactOnce }: Services,
  leader: Viewer,
  { id, memberId }: Parsed<'handOverGroup'>,
): Promise<ShownGroup> {
  await transactOnce(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    permit(!group.departure);
    if (!group.memberIds.includes(memberId)) throw new Refusal('not_found');
    if (memberId !== leader.id) await appoint(tx, group, memberId);
  });
  const group = await readGroup(db, id);
  permit(group.memberIds.includes(leader.id));
  return showGroup(group, leader.id);
}

export async function dropMember(tx: Transaction, group: Group, userId: string): Promise<Group> {
  await tx.delete(groupMembers).where(membership(group, userId));
  await dropWards(tx, group, userId);
  await withdrawNotifications(tx, userId, eq(notifications.target, pageOfGroup(group)));
  return changeGroup(tx, group);
}

/** A leader's place goes to the longest-standing member, and a group ends with its last one. A departure's awaits another. */
async function leave(tx: Transaction, before: Group, userId: string): Promise<void> {
  const group = await dropMember(tx, before, userId);
  if (group.ownerId !== userId) return;
  const [senior] = group.memberIds;
  if (group.departure) {
    await tellPartner(tx, await changeGroup(tx, group, { ownerId: null }), ({ groups }) =>
      groups.leaderLeft(group.name),
    );
  } else if (senior) await appoint(tx, group, senior);
  else await tx.delete(companionGroups).where(eq(companionGroups.id, group.id));
}

export function removeGroupMember(
  { transactOnce }: Services,
  viewer: Viewer,
  { id, memberId }: Parsed<'removeGroupMember'>,
): Promise<unknown> {
  return transactOnce(async (tx) => {
    const leaving = memberId === viewer.id;
    const group = await lockAs(leaving ? 'member' : 'leader', tx, viewer, id);
    if (!group.memberIds.includes(memberId)) return;
    const onRoster = group.departure && group.roll.some((person) => person.id === memberId);
    permit(!onRoster || memberId === group.ownerId);
    await leave(tx, group, memberId);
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
  for (const { groupId } of joined) await leave(tx, await lockGroup(tx, groupId), userId);
}
