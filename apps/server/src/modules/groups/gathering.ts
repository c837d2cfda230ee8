import { and, eq, inArray, isNull } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { groupMembers, newId, users } from '@sesafar/database';
import { DAY_MS, dayInRiyadh, type CalendarDate, type Language } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { changeGroup, lockAs, pageOfGroup, type Group } from './group-rows';
import { membership } from './membership';

// Each one notifies a whole group.
const SUMMONSES: RateLimit = { name: 'group_summonses', times: 50, perMs: DAY_MS };

const followersOf = ({ memberIds, ownerId }: Group): string[] => memberIds.filter((id) => id !== ownerId);

function toFollowers(group: Group, text: Notice['text']): Notice {
  return { userIds: followersOf(group), target: pageOfGroup(group), text };
}

function spellDay(date: CalendarDate, language: Language): string {
  const format = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString(language === 'en' ? 'en-GB' : language, format);
}

export async function setMeeting(
  { db, transact }: Services,
  leader: Viewer,
  { id, ...plan }: Parsed<'setMeeting'>,
): Promise<Group> {
  await countUse(db, SUMMONSES, leader.id);
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    if (plan.date < dayInRiyadh(tx.now)) throw invalidField('date', 'This day has passed');
    const readers = await tx
      .select()
      .from(users)
      .where(inArray(users.id, followersOf(group)));
    const notices = readers.map((reader): Notice => ({
      userIds: [reader.id],
      target: pageOfGroup(group),
      text: ({ groups }) => groups.meeting(group.name, plan.place, spellDay(plan.date, reader.language), plan.time),
      // Never by SMS: any user can lead a group, and sign-in codes share the daily cap.
      urgent: reader.email !== null,
    }));
    notify(tx, ...notices);
    return changeGroup(tx, group, { meeting: { ...plan, sentAt: tx.now.toISOString() } });
  });
}

export function clearMeeting({ transact }: Services, leader: Viewer, { id }: Parsed<'clearMeeting'>): Promise<Group> {
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    const { meeting, name } = group;
    if (meeting && meeting.date >= dayInRiyadh(tx.now))
      notify(
        tx,
        toFollowers(group, ({ groups }) => groups.meetingCalledOff(name, meeting.place)),
      );
    return changeGroup(tx, group, { meeting: null });
  });
}

export async function startRollCall(
  { db, transact }: Services,
  leader: Viewer,
  { id }: Parsed<'startRollCall'>,
): Promise<Group> {
  await countUse(db, SUMMONSES, leader.id);
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    // A retry must not wipe the answers that have come in.
    if (group.rollCall) return group;
    await tx.update(groupMembers).set({ presentAt: tx.now }).where(membership(group, leader.id));
    notify(
      tx,
      toFollowers(group, ({ groups }) => groups.rollCall(group.name)),
    );
    return changeGroup(tx, group, { rollCall: { id: newId(), startedAt: tx.now.toISOString() } });
  });
}

export function answerRollCall(
  { transact }: Services,
  viewer: Viewer,
  { id, rollCallId, memberId = viewer.id, present }: Parsed<'answerRollCall'>,
): Promise<Group> {
  return transact(async (tx) => {
    const group = await lockAs(memberId === viewer.id ? 'member' : 'leader', tx, viewer, id);
    if (group.rollCall?.id !== rollCallId) throw new Refusal('roll_call_ended');
    await tx
      .update(groupMembers)
      .set({ presentAt: present ? tx.now : null })
      .where(and(membership(group, memberId), present ? isNull(groupMembers.presentAt) : undefined));
    return changeGroup(tx, group);
  });
}

export function endRollCall({ transact }: Services, leader: Viewer, { id }: Parsed<'endRollCall'>): Promise<Group> {
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    await tx.update(groupMembers).set({ presentAt: null }).where(eq(groupMembers.groupId, id));
    return changeGroup(tx, group, { rollCall: null });
  });
}
