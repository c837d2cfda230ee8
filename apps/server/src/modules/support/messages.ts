import { and, eq, gt } from 'drizzle-orm';
import { chatMessage, type Parsed, type ParsedEvent } from '@sesafar/contract';
import { chatMessages, chatThreads, onlyRow } from '@sesafar/database';
import { chatPath, later, MINUTE_MS } from '@sesafar/rules';
import type { Answer, Download, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import { threadRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import { recordRead } from '../audit/record-act';
import { attachFile } from '../files/attach-file';
import { downloadFile } from '../files/download-file';
import { markTargetSeen } from '../notifications/inbox';
import { afterWriting, partyTo, speaksForTeam } from './conversations';
import type { ThreadRow } from './read-threads';
import { changeThread, lockThread } from './threads';

/** Someone who is in the chat reads a reply at once, and needs no e-mail about it. */
const NOTIFY_AFTER_MS = 2 * MINUTE_MS;

/** The thread's lock gives each message the next number, and makes a repeat wait for the first try. */
export function sendChatMessage(
  { transact }: Services,
  sender: Viewer,
  input: ParsedEvent<'message:send'>,
): Promise<typeof chatMessages.$inferSelect> {
  const { threadId, clientId, attachmentKey } = input;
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
    if (earlier) return earlier;

    const file = attachmentKey
      ? await attachFile(tx, { key: attachmentKey, ownerId: sender.id, purpose: 'chat', field: 'attachmentKey' })
      : undefined;
    const [seq, fromTeam] = [thread.lastSeq + 1, speaksForTeam(sender, thread)];
    const message = onlyRow(
      await tx
        .insert(chatMessages)
        .values({ ...input, seq, fromTeam, senderId: sender.id, attachmentType: file?.mediaType, sentAt: tx.now })
        .returning(),
    );
    const notifyAt = fromTeam && thread.userUnread === 0 ? later(tx.now, NOTIFY_AFTER_MS) : thread.notifyAt;
    tx.realtime.emit([threadRoom(threadId)], 'message:new', chatMessage.parse(message));
    await changeThread(tx, thread, { ...afterWriting(thread, sender, tx.now), lastSeq: seq, notifyAt });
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
    const [seq, forTeam] = [Math.min(input.seq, thread.lastSeq), speaksForTeam(reader, thread)];
    if (seq <= (forTeam ? thread.teamReadSeq : thread.userReadSeq)) return;
    const unread = await tx.$count(
      chatMessages,
      and(eq(chatMessages.threadId, thread.id), gt(chatMessages.seq, seq), eq(chatMessages.fromTeam, !forTeam)),
    );
    if (!forTeam && unread === 0) await markTargetSeen(tx, reader.id, chatPath(thread.orderId));
    await changeThread(
      tx,
      thread,
      forTeam
        ? { teamReadSeq: seq, teamUnread: unread }
        : { userReadSeq: seq, userUnread: unread, notifyAt: unread > 0 ? later(tx.now, NOTIFY_AFTER_MS) : null },
    );
  });
}

async function readThread({ db }: Services, viewer: Viewer, id: string): Promise<ThreadRow> {
  return partyTo(viewer, await db.select().from(chatThreads).where(eq(chatThreads.id, id)));
}

export async function listMessages(
  services: Services,
  viewer: Viewer,
  { id, ...page }: Parsed<'listMessages'>,
): Promise<Answer<'listMessages'>> {
  await readThread(services, viewer, id);
  const inThread = { by: [chatMessages.seq], where: eq(chatMessages.threadId, id) };
  return selectPage(services.db.select().from(chatMessages), inThread, page);
}

export async function getChatAttachment(
  services: Services,
  viewer: Viewer,
  { id, key }: Parsed<'getChatAttachment'>,
): Promise<Download> {
  const thread = await readThread(services, viewer, id);
  const { fromTeam } = found(
    await services.db
      .select()
      .from(chatMessages)
      .where(and(eq(chatMessages.attachmentKey, key), eq(chatMessages.threadId, id))),
  );
  if (speaksForTeam(viewer, thread) && !fromTeam)
    await recordRead(services, viewer, 'getChatAttachment', { subjectId: key, aboutId: thread.userId });
  return downloadFile(services, key);
}
