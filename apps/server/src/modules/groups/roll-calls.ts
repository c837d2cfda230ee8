import { and, eq, ne, sql } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { newId, rollMarks } from '@sesafar/database';
import { later, MINUTE_MS } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { countUse } from '../../rate-limit';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { changeGroup, lockAs, pageOfGroup, readGroup, showGroup, type Group, type ShownGroup } from './group-rows';
import { SUMMONSES } from './meetings';
import { tellThoseAtHome } from './order-groups';

type Sheet = Omit<Parsed<'saveRollCall'>, 'id'>;

/** A roll call that reaches the server later than this was held face to face, and calling people to it would mislead. */
const WORTH_ANNOUNCING_MS = 10 * MINUTE_MS;

/** A phone's clock may run ahead. */
const notAfter = (now: Date, moment: Date): Date => (moment > now ? now : moment);

/** Marks for people who have left the roll meanwhile are dropped. Only those whom a mark concerns are told of it. */
async function saveMarks(tx: Transaction, group: Group, rollCallId: string, marks: Sheet['marks']): Promise<void> {
  const latest = new Map(
    marks.toSorted((a, b) => a.at.getTime() - b.at.getTime()).map((mark) => [mark.personId, mark]),
  );
  const marked = group.roll.flatMap(({ id, memberId }) => {
    const mark = latest.get(id);
    return mark ? { ...mark, at: notAfter(tx.now, mark.at), groupId: group.id, rollCallId, memberId } : [];
  });
  if (marked.length === 0) return;
  await tx
    .insert(rollMarks)
    .values(marked)
    .onConflictDoUpdate({
      target: [rollMarks.groupId, rollMarks.rollCallId, rollMarks.personId],
      set: { present: sql`excluded.present`, at: sql`excluded.at` },
      setWhere: sql`excluded.at >= ${rollMarks.at}`,
    });
  if (!group.departure) return markStale(tx, group.memberIds, 'groups');
  markStale(
    tx,
    [group.ownerId, ...marked.map(({ memberId }) => memberId)].filter((id) => id !== null),
    'groups',
  );
  await tellThoseAtHome(
    tx,
    group.departure,
    marked.map(({ personId }) => personId),
  );
}

async function announce(tx: Transaction, group: Group, leader: Viewer): Promise<void> {
  await countUse(tx, SUMMONSES, leader.id);
  const called = new Set(group.roll.flatMap(({ memberId }) => (memberId && memberId !== leader.id ? memberId : [])));
  notify(tx, {
    userIds: [...called],
    target: pageOfGroup(group),
    text: ({ groups }) => groups.rollCall(group.name),
    banner: true,
  });
}

/** Sheets may come late, twice or out of order. One for an earlier roll call only adds its marks. */
async function takeSheet(tx: Transaction, group: Group, leader: Viewer, sheet: Sheet): Promise<ShownGroup> {
  const { rollCallId: id, ended } = sheet;
  const [before, startedAt] = [group.rollCall, notAfter(tx.now, sheet.startedAt)];
  const begins = before?.id !== id && (!before || startedAt >= new Date(before.startedAt));
  const ends = before?.id === id && ended && !before.ended;
  let rollCall = ends ? { ...before, ended } : before;
  if (begins) rollCall = { id, startedAt: startedAt.toISOString(), ended };

  await saveMarks(tx, group, id, sheet.marks);
  if (begins && !ended && later(startedAt, WORTH_ANNOUNCING_MS) > tx.now) await announce(tx, group, leader);
  // Only on a departure does anyone ask when someone was last counted.
  const isOver = rollCall && !rollCall.ended ? ne(rollMarks.rollCallId, rollCall.id) : undefined;
  if (!group.departure) await tx.delete(rollMarks).where(and(eq(rollMarks.groupId, group.id), isOver));
  return showGroup(await (begins || ends ? changeGroup(tx, group, { rollCall }) : readGroup(tx, group.id)), leader.id);
}

export function saveRollCall(
  { transact }: Services,
  leader: Viewer,
  { id, ...sheet }: Parsed<'saveRollCall'>,
): Promise<ShownGroup> {
  return transact(async (tx) => takeSheet(tx, await lockAs('leader', tx, leader, id), leader, sheet));
}

export function startRollCall(
  { transact }: Services,
  leader: Viewer,
  { id }: Parsed<'startRollCall'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    // A retry must not wipe the answers that have come in.
    if (group.rollCall && !group.rollCall.ended) return showGroup(group, leader.id);
    const marks = [{ personId: leader.id, present: true, at: tx.now }];
    return takeSheet(tx, { ...group, rollCall: null }, leader, {
      rollCallId: newId(),
      startedAt: tx.now,
      ended: false,
      marks,
    });
  });
}

export function endRollCall(
  { transact }: Services,
  leader: Viewer,
  { id }: Parsed<'endRollCall'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockAs('leader', tx, leader, id);
    if (!group.rollCall) return showGroup(group, leader.id);
    return takeSheet(tx, group, leader, { rollCallId: group.rollCall.id, startedAt: tx.now, ended: true, marks: [] });
  });
}

export function answerRollCall(
  { transact }: Services,
  viewer: Viewer,
  { id, rollCallId, memberId: personId = viewer.id, present }: Parsed<'answerRollCall'>,
): Promise<ShownGroup> {
  return transact(async (tx) => {
    const group = await lockAs('member', tx, viewer, id);
    const person = group.roll.find((each) => each.id === personId);
    permit(group.ownerId === viewer.id || person?.memberId === viewer.id);
    if (group.rollCall?.id !== rollCallId || group.rollCall.ended) throw new Refusal('roll_call_ended');
    if (present !== Boolean(person?.presentAt))
      await saveMarks(tx, group, rollCallId, [{ personId, present, at: tx.now }]);
    return showGroup(await readGroup(tx, id), viewer.id);
  });
}
