import { and, eq, isNotNull, not } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { companionGroups, groupMembers, onlyRow } from '@sesafar/database';
import { HOUR_MS, MAX_GROUP_MEMBERS, MAX_GROUPS_A_USER } from '@sesafar/rules';
import type { Caller, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import { uncountUse, countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { lockUser } from '../people/users';
import {
  changeGroup,
  lockGroup,
  newJoinCode,
  readGroupsOf,
  showGroup,
  type Group,
  type ShownGroup,
} from './group-rows';
import { keepMember } from './membership';

const WRONG_CODES: RateLimit = { name: 'join_codes', times: 10, perMs: HOUR_MS };
// Loose, because several groups share a hotel's Wi-Fi.
const WRONG_CODES_AN_ADDRESS: RateLimit = { name: 'join_codes_address', times: 500, perMs: HOUR_MS };

async function admit(tx: Transaction, group: Group, userId: string, phone: string): Promise<Group> {
  if (group.memberIds.includes(userId)) return group;
  const limits = [
    [eq(groupMembers.groupId, group.id), MAX_GROUP_MEMBERS],
    [eq(groupMembers.userId, userId), MAX_GROUPS_A_USER],
  ] as const;
  for (const [which, limit] of limits)
    if ((await tx.$count(groupMembers, and(which, not(groupMembers.byRoster)))) >= limit)
      throw new Refusal('limit_reached', { limit });
  await keepMember(tx, group, userId, { phone, byRoster: false });
  return changeGroup(tx, group);
}

export async function createGroup(
  { db, transactOnce }: Services,
  leader: Viewer,
  { name, phone }: Parsed<'createGroup'>,
): Promise<ShownGroup> {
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
): Promise<ShownGroup> {
  // Counted before the look-up and given back after a success, so that guesses sent together are all counted.
  await countUse(db, WRONG_CODES, viewer.id);
  await countUse(db, WRONG_CODES_AN_ADDRESS, viewer.address);
  const group = await transact(async (tx) => {
    await lockUser(tx, viewer.id);
    const hasCode = and(eq(companionGroups.joinCode, code), isNotNull(companionGroups.ownerId));
    const [match] = await tx.select().from(companionGroups).where(hasCode).for('update');
    if (!match) throw new Refusal('unknown_join_code');
    return admit(tx, await lockGroup(tx, match.id), viewer.id, phone);
  });
  await Promise.all([uncountUse(db, WRONG_CODES, viewer.id), uncountUse(db, WRONG_CODES_AN_ADDRESS, viewer.address)]);
  return showGroup(group, viewer.id);
}
