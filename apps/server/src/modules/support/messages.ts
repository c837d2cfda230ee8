import { and, eq, gt } from 'drizzle-orm';
import { chatMessage, type Parsed, type ParsedEvent } from '@sesafar/contract';
import { chatMessages, chatThreads, onlyRow } from '@sesafar/database';
import { chatPath, later, MINUTE_MS, partnerChatPath } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import { threadRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';
import { markTargetSeen } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { afterWriting, answers, markAllSidesStale, takeAttachment } from './conversations';
import { assignLanes } from './lanes';
import { signed } from './read-messages';
import { blanked, type ThreadRow } from './read-threads';
import { changeThread, lockThread, requireInTouch } from './threads';

/** Someone who is in the chat reads a message at once, and needs no e-mail about it. */
const NOTIFY_AFTER_MS = 2 * MINUTE_MS;

/** Only the first message that a side has not read starts the wait. The team has its queue in place of notices. */
function noticeAfterWriting(thread: ThreadRow, answered: boolean, now: Date): Partial<ThreadRow> {
  const due = later(now, NOTIFY_AFTER_MS);
  if (answered) return thread.userUnread === 0 ? { notifyAt: due } : {};
  return thread.partnerId && thread.teamUnread === 0 ? { notifyPartnerAt: due } : {};
}

/** The thread's lock gives each message the next number, and makes a repeat wait for the first try. */
export function sendChatMessage(
  { transact }: Services,
  sender: Viewer,
  { threadId, text, clientId, attachmentKey }: ParsedEvent<'message:send'>,
): Promise<Answer<'postMessage'>> {
  return transact(async (tx) => {
    const thread = await lockThread(tx, sender, threadId);
    const earlier =
      clientId &&
      (await tx.query.chatMessages.findFirst({
        where: and(
          eq(chatMessages.clientId, clientId),
          eq(chatMessages.threadId, threadId),
          eq(chatMessages.senderId, sender.id),
        ),
      }));
    if (earlier) return signed(thread, blanked(earlier), sender.name);
    if (thread.partnerId && thread.orderId) await requireInTouch(tx, thread.orderId, tx.now);

    const attachment = await takeAttachment(tx, sender, 'chat', attachmentKey);
    const [seq, fromTeam] = [thread.lastSeq + 1, answers(sender, thread)];
    const row = { threadId, seq, text, clientId, ...attachment, fromTeam, senderId: sender.id, sentAt: tx.now };
    const message = signed(thread, onlyRow(await tx.insert(chatMessages).values(row).returning()), sender.name);
    tx.realtime.emit([threadRoom(threadId)], 'message:new', chatMessage.parse(message));
    await changeThread(tx, thread, {
      ...afterWriting(thread, sender, tx.now),
      ...noticeAfterWriting(thread, fromTeam, tx.now),
      lastSeq: seq,
    });
    const joinsQueue = !fromTeam && !thread.partnerId && thread.state !== 'open';
    if (joinsQueue) await assignLanes(tx, chatThreads, eq(chatThreads.id, threadId));
    return message;
  });
}

/** A side's read mark only moves forward. */
export function markThreadRead(
  { transact }: Services,
  reader: Viewer,
  input: ParsedEvent<'thread:read'>,
): Promise<void> {
  return transact(async (tx) => {
    const thread = await lockThread(tx, reader, input.threadId);
    const [seq, answering] = [Math.min(input.seq, thread.lastSeq), answers(reader, thread)];
    if (seq <= (answering ? thread.teamReadSeq : thread.userReadSeq)) return;
    const unread = await tx.$count(
      chatMessages,
      and(eq(chatMessages.threadId, thread.id), gt(chatMessages.seq, seq), eq(chatMessages.fromTeam, !answering)),
    );
    const page = answering
      ? partnerChatPath(thread.id)
      : chatPath(thread.orderId, thread.partnerId ? 'partner' : 'team');
    if (unread === 0) await markTargetSeen(tx, reader.id, page);
    const due = unread > 0 ? later(tx.now, NOTIFY_AFTER_MS) : null;
    await changeThread(
      tx,
      thread,
      answering
        ? { teamReadSeq: seq, teamUnread: unread, notifyPartnerAt: thread.partnerId ? due : null }
        : { userReadSeq: seq, userUnread: unread, notifyAt: due },
    );
  });
}

/** Only what a partner wrote can be removed. Its row stays, as evidence and so that no number is skipped. */
export function removeMessage(
  { transact }: Services,
  admin: Viewer,
  { id, seq, note }: Parsed<'removeMessage'>,
): Promise<void> {
  return transact(async (tx) => {
    const thread = found(await tx.select().from(chatThreads).where(eq(chatThreads.id, id)).for('no key update'));
    const which = and(eq(chatMessages.threadId, id), eq(chatMessages.seq, seq), chatMessages.fromTeam);
    const message = found(thread.partnerId ? await tx.select().from(chatMessages).where(which) : []);
    if (message.removed) return;
    await tx.update(chatMessages).set({ removed: true }).where(which);
    tx.realtime.emit([threadRoom(id)], 'message:new', chatMessage.parse(blanked({ ...message, removed: true })));
    await markAllSidesStale(tx, thread, 'threads');
    notify(tx, {
      userIds: [message.senderId],
      target: partnerChatPath(id),
      text: ({ support }) => support.messageRemoved(note),
    });
    await recordAct(tx, admin, 'removeMessage', { subjectId: id, aboutId: message.senderId, note });
  });
}
