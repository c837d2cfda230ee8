import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { companionGroups, leaderInvitations, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { accountsAt, targetsOf } from '../family/links';
import { notify } from '../notifications/notify';
import {
  changeGroup,
  departureOfGroup,
  lockGroup,
  newJoinCode,
  showGroup,
  type Group,
  type ShownGroup,
} from './group-rows';
import { dropMember, keepMember, tellPartner } from './membership';

type Invitation = typeof leaderInvitations.$inferSelect;

export function readInvitation(db: Database, groupId: string, now: Date): Promise<Invitation | undefined> {
  const where = and(eq(leaderInvitations.groupId, groupId), gt(leaderInvitations.expiresAt, now));
  return db.query.leaderInvitations.findFirst({ where });
}

export async function endInvitation(tx: Transaction, groupId: string): Promise<void> {
  const [ended] = await tx.delete(leaderInvitations).where(eq(leaderInvitations.groupId, groupId)).returning();
  if (ended) markStale(tx, await accountsAt(tx, ended.target), 'groups');
}

export async function listLeaderInvitations(
  { db, clock }: Services,
  viewer: Viewer,
): Promise<Answer<'listLeaderInvitations'>> {
  const items = await db
    .select({ id: companionGroups.id, name: companionGroups.name, departure: departureOfGroup })
    .from(leaderInvitations)
    .innerJoin(companionGroups, eq(companionGroups.id, leaderInvitations.groupId))
    .where(and(inArray(leaderInvitations.target, targetsOf(viewer)), gt(leaderInvitations.expiresAt, clock.now())))
    .orderBy(asc(companionGroups.id));
  return { items, nextCursor: null };
}

/** The old leader stays only if they are on the roster, and the code that they knew stops working. */
export async function replaceLeader(tx: Transaction, before: Group, ownerId: string | null): Promise<Group> {
  const group = await changeGroup(tx, before, { ownerId, joinCode: newJoinCode() });
  if (!before.ownerId) return group;
  notify(tx, { userIds: [before.ownerId], target: '/groups', text: ({ groups }) => groups.noLongerLeader(group.name) });
  return dropMember(tx, group, before.ownerId);
}

async function takeInvitation(tx: Transaction, group: Group, viewer: Viewer): Promise<void> {
  const invitation = await readInvitation(tx, group.id, tx.now);
  if (!invitation) throw new Refusal('invitation_ended');
  permit(targetsOf(viewer).includes(invitation.target));
  await endInvitation(tx, group.id);
}

export function acceptLeaderInvitation(
  { transact }: Services,
  viewer: Viewer,
  { id, phone }: Parsed<'acceptLeaderInvitation'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockGroup(tx, id);
    if (group.ownerId === viewer.id) return showGroup(group, viewer.id);
    await takeInvitation(tx, group, viewer);
    await keepMember(tx, group, viewer.id, { phone, byRoster: false });
    await tellPartner(tx, group, ({ groups }) => groups.leaderAccepted(group.name));
    return showGroup(await replaceLeader(tx, group, viewer.id), viewer.id);
  });
}

export function declineLeaderInvitation(
  { transactOnce }: Services,
  viewer: Viewer,
  { id }: { id: string },
): Promise<unknown> {
  return transactOnce(async (tx) => {
    const group = await lockGroup(tx, id);
    await takeInvitation(tx, group, viewer);
    await tellPartner(tx, group, ({ groups }) => groups.leaderDeclined(group.name));
  });
}
