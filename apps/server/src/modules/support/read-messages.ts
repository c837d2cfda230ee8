import { and, eq, getTableColumns } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { chatMessages, chatThreads, users } from '@sesafar/database';
import type { Answer, Download, Viewer } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { recordRead } from '../audit/record-act';
import { downloadFile } from '../files/download-file';
import { answers, partyTo } from './conversations';
import { blanked, getThread, type MessageRow, type ThreadRow } from './read-threads';

/** A partner's message says which of its people wrote it. */
export function signed(thread: ThreadRow, message: MessageRow, senderName: string): Answer<'postMessage'> {
  return thread.partnerId && message.fromTeam ? { ...message, senderName } : message;
}

export async function listMessages(
  { db }: Services,
  viewer: Viewer,
  { id, ...page }: Parsed<'listMessages'>,
): Promise<Answer<'listMessages'>> {
  const thread = await partyTo(db, viewer, await db.select().from(chatThreads).where(eq(chatThreads.id, id)));
  const named = db
    .select({ ...getTableColumns(chatMessages), name: users.name })
    .from(chatMessages)
    .innerJoin(users, eq(users.id, chatMessages.senderId));
  const messages = await selectPage(named, { by: [chatMessages.seq], where: eq(chatMessages.threadId, id) }, page);
  return mapPage(messages, (row) => signed(thread, viewer.role === 'admin' ? row : blanked(row), row.name));
}

export async function getChatAttachment(
  services: Services,
  viewer: Viewer,
  { id, key }: Parsed<'getChatAttachment'>,
): Promise<Download> {
  const thread = await getThread(services, viewer, { id });
  const sent = await services.db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.attachmentKey, key), eq(chatMessages.threadId, id)));
  const { fromTeam, senderId } = found(sent.filter(({ removed }) => !removed || viewer.role === 'admin'));
  // What a pilgrim sent may be a passport, which a partner has no use for once they are out of touch.
  if (thread.partnerId && !thread.open && !fromTeam && answers(viewer, thread)) throw new Refusal('chat_unavailable');
  if (viewer.role === 'admin' && senderId !== viewer.id && (thread.partnerId || !fromTeam))
    await recordRead(services, viewer, 'getChatAttachment', { subjectId: key, aboutId: thread.userId });
  return downloadFile(services, key);
}
