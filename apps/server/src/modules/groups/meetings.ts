import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import { invalidField, type Parsed } from '@sesafar/contract';
import { users } from '@sesafar/database';
import { DAY_MS, dayInRiyadh, MINUTE_MS, type CalendarDate, type Language } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { changeGroup, lockAs, pageOfGroup, showGroup, type Group, type ShownGroup } from './group-rows';

/** Meetings and roll calls, each of which notifies a whole group. */
export const SUMMONSES: RateLimit = { name: 'group_summonses', times: 50, perMs: DAY_MS };

const followersOf = ({ memberIds, ownerId }: Group): string[] => memberIds.filter((id) => id !== ownerId);

function spellDay(date: CalendarDate, language: Language): string {
  const format = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString(language === 'en' ? 'en-GB' : language, format);
}

/** After this long, the same meeting is a reminder and not a retry. */
const RETRY_MS = 5 * MINUTE_MS;

function wasJustSent({ meeting }: Group, plan: object, now: Date): boolean {
  if (!meeting) return false;
  return (
    isDeepStrictEqual({ ...plan, sentAt: meeting.sentAt }, meeting) &&
    now.getTime() - Date.parse(meeting.sentAt) < RETRY_MS
  );
}

export async function setMeeting(
  { db, transact }: Services,
  leader: Viewer,
  { id, ...plan }: Parsed<'setMeeting'>,
): Promise<ShownGroup> {
  await countUse(db, SUMMONSES, leader.id);
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    if (plan.date < dayInRiyadh(tx.now)) throw invalidField('date', 'This day has passed');
    if (wasJustSent(group, plan, tx.now)) return showGroup(group, leader.id);
    const readers = await tx
      .select()
      .from(users)
      .where(inArray(users.id, followersOf(group)));
    const notices = readers.map((reader): Notice => ({
      userIds: [reader.id],
      target: pageOfGroup(group),
      text: ({ groups }) => groups.meeting(group.name, { ...plan, day: spellDay(plan.date, reader.language) }),
      banner: true,
      // Never by SMS: any user can lead a group, and sign-in codes share the daily cap.
      urgent: reader.email !== null,
    }));
    notify(tx, ...notices);
    return showGroup(await changeGroup(tx, group, { meeting: { ...plan, sentAt: tx.now.toISOString() } }), leader.id);
  });
}

export function clearMeeting(
  { transact }: Services,
  leader: Viewer,
  { id }: Parsed<'clearMeeting'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    const { meeting, name } = group;
    if (meeting && meeting.date >= dayInRiyadh(tx.now)) {
      notify(tx, {
        userIds: followersOf(group),
        target: pageOfGroup(group),
        text: ({ groups }) => groups.meetingCalledOff(name, meeting.place),
        banner: true,
      });
    }
    return showGroup(await changeGroup(tx, group, { meeting: null }), leader.id);
  });
}
