import { and, eq } from 'drizzle-orm';
import { invalidField, type Parsed } from '@sesafar/contract';
import {
  companionGroups,
  leaderInvitations,
  offerings,
  onlyRow,
  rollMarks,
  slots,
  type Database,
} from '@sesafar/database';
import { DAY_MS, dayInRiyadh, INVITATION_DAYS, later, shortName } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import { words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { accountsAt } from '../family/links';
import { notify } from '../notifications/notify';
import { sendLetter } from '../notifications/send-message';
import { requireReachable } from '../notifications/sms-reach';
import { changeGroup, lockGroup, newJoinCode, readGroup, type Group } from './group-rows';
import { endInvitation, readInvitation, replaceLeader } from './leader-invitations';

// Each is an e-mail or an SMS to someone who did not ask for it.
const INVITATIONS: RateLimit = { name: 'leader_invitations', times: 30, perMs: DAY_MS };

/** 403 unless the departure is the viewer's company's. */
async function findSlot(
  db: Database,
  partner: Viewer,
  id: string,
): Promise<{ groupId: string | null; endDate: string }> {
  const slot = found(
    await db
      .select({ partnerId: offerings.partnerId, groupId: companionGroups.id, endDate: slots.endDate })
      .from(slots)
      .innerJoin(offerings, eq(offerings.id, slots.offeringId))
      .leftJoin(companionGroups, eq(companionGroups.slotId, slots.id))
      .where(eq(slots.id, id)),
  );
  permit(slot.partnerId === partner.partnerId);
  return slot;
}

export async function getSlotGroup(
  { db, clock }: Services,
  partner: Viewer,
  { id }: { id: string },
): Promise<Answer<'getSlotGroup'>> {
  const { groupId } = await findSlot(db, partner, id);
  if (!groupId) return { group: null };
  const { name, ownerId, members, roll, meeting, rollCall } = await readGroup(db, groupId);
  const present = rollCall && (await readPresent(db, groupId, rollCall.id));
  return {
    group: {
      name,
      meeting,
      leader: members.find((member) => member.id === ownerId) ?? null,
      invitation: (await readInvitation(db, groupId, clock.now())) ?? null,
      rollCall: rollCall && {
        ...rollCall,
        present: roll.filter((each) => present?.has(each.id)).length,
        total: roll.length,
      },
    },
  };
}

async function readPresent(db: Database, groupId: string, rollCallId: string): Promise<Set<string>> {
  const marks = await db
    .select()
    .from(rollMarks)
    .where(and(eq(rollMarks.groupId, groupId), eq(rollMarks.rollCallId, rollCallId), rollMarks.present));
  return new Set(marks.map(({ personId }) => personId));
}

async function invite(tx: Transaction, partner: Viewer, group: Group, target: string): Promise<void> {
  const invited = await accountsAt(tx, target);
  const standing = await readInvitation(tx, group.id, tx.now);
  if (standing?.target === target || invited.some((id) => id === group.ownerId)) return;
  await countUse(tx, INVITATIONS, partner.id);
  await endInvitation(tx, group.id);
  await tx
    .insert(leaderInvitations)
    .values({ groupId: group.id, target, expiresAt: later(tx.now, INVITATION_DAYS * DAY_MS) });

  const [{ language }, company] = [partner, group.departure?.partnerName ?? ''];
  notify(tx, {
    userIds: invited,
    target: '/groups',
    text: ({ groups }) => groups.invitedToLead(company, INVITATION_DAYS),
  });
  const letter = words[language].groups.invitedToLead(shortName(company), INVITATION_DAYS);
  await sendLetter.enqueue(tx, { ...letter, to: target, language, target: '/groups' });
  markStale(tx, invited, 'groups');
}

export async function inviteLeader(
  services: Services,
  partner: Viewer,
  { id, name, target }: Parsed<'inviteLeader'>,
): Promise<Answer<'inviteLeader'>> {
  await services.transact(async (tx) => {
    if ((await findSlot(tx, partner, id)).endDate < dayInRiyadh(tx.now))
      throw invalidField('id', 'This departure is over');
    requireReachable(services, target);
    const made = await tx
      .insert(companionGroups)
      .values({ name, slotId: id, joinCode: newJoinCode() })
      .onConflictDoUpdate({ target: companionGroups.slotId, set: { name } })
      .returning();
    await invite(tx, partner, await changeGroup(tx, await lockGroup(tx, onlyRow(made).id)), target);
  });
  return getSlotGroup(services, partner, { id });
}

export function withdrawLeaderInvitation(
  { transact }: Services,
  partner: Viewer,
  { id }: { id: string },
): Promise<void> {
  return transact(async (tx) => {
    const { groupId } = await findSlot(tx, partner, id);
    if (groupId) await endInvitation(tx, (await lockGroup(tx, groupId)).id);
  });
}

export function dismissLeader({ transact }: Services, partner: Viewer, { id }: { id: string }): Promise<void> {
  return transact(async (tx) => {
    const { groupId } = await findSlot(tx, partner, id);
    const group = groupId ? await lockGroup(tx, groupId) : undefined;
    if (group?.ownerId) await replaceLeader(tx, group, null);
  });
}
