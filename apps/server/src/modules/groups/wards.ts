import { and, eq, inArray, ne } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { groupWards, travellers } from '@sesafar/database';
import { MAX_GROUP_WARDS } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { keptBy } from '../people/travellers';
import { changeGroup, lockAs, showGroup, type Group, type ShownGroup } from './group-rows';

export async function dropWards(tx: Transaction, group: Group, memberId: string): Promise<void> {
  const theirs = tx.select({ id: travellers.id }).from(travellers).where(eq(travellers.userId, memberId));
  await tx.delete(groupWards).where(and(eq(groupWards.groupId, group.id), inArray(groupWards.travellerId, theirs)));
}

export function setGroupWards(
  { transact }: Services,
  member: Viewer,
  { id, travellerIds }: Parsed<'setGroupWards'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockAs('member', tx, member, id);
    const chosen = [...new Set(travellerIds)];
    const inCare = and(keptBy(member.id), ne(travellers.id, member.id), inArray(travellers.id, chosen));
    permit(!group.departure && (await tx.$count(travellers, inCare)) === chosen.length);
    await dropWards(tx, group, member.id);
    if (chosen.length > 0)
      await tx.insert(groupWards).values(chosen.map((travellerId) => ({ groupId: id, travellerId })));
    const changed = await changeGroup(tx, group);
    if (changed.roll.length - changed.members.length > MAX_GROUP_WARDS)
      throw new Refusal('limit_reached', { limit: MAX_GROUP_WARDS });
    return showGroup(changed, member.id);
  });
}
