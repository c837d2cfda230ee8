import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { chatThreads } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { mapPage, readPage } from '../../http/paging';
import type { Services } from '../../services';
import { inInbox, partyTo, userAndOrder, withUnread, type Selection } from './conversations';

export type ThreadRow = typeof chatThreads.$inferSelect;

const details = { ...userAndOrder, lastMessage: true } as const;

function present<Row extends ThreadRow>(viewer: Viewer, thread: Row): Row & { unread: number; open: boolean } {
  return { ...withUnread(viewer, thread), open: thread.state !== 'closed' };
}

export async function getThread(
  { db }: Services,
  viewer: Viewer,
  { id }: { id: string },
): Promise<Answer<'getThread'>> {
  return present(
    viewer,
    partyTo(viewer, await db.query.chatThreads.findMany({ where: eq(chatThreads.id, id), with: details })),
  );
}

async function readThreads(
  { db }: Services,
  viewer: Viewer,
  selection: Selection,
  page: PageQuery,
): Promise<Answer<'listThreads'>> {
  const threads = await readPage(
    (window) => db.query.chatThreads.findMany({ ...window, with: details }),
    { ...selection, by: [chatThreads.since, chatThreads.id] },
    page,
  );
  return mapPage(threads, (row) => present(viewer, row));
}

function isAbout(about: string): SQL {
  return about === 'general' ? isNull(chatThreads.orderId) : eq(chatThreads.orderId, about);
}

export function listThreads(
  services: Services,
  viewer: Viewer,
  { about, ...page }: Parsed<'listThreads'>,
): Promise<Answer<'listThreads'>> {
  const where = and(eq(chatThreads.userId, viewer.id), about ? isAbout(about) : gt(chatThreads.lastSeq, 0));
  return readThreads(services, viewer, { where }, page);
}

export function listInboxThreads(
  services: Services,
  admin: Viewer,
  { view, ...page }: Parsed<'listInboxThreads'>,
): Promise<Answer<'listInboxThreads'>> {
  return readThreads(services, admin, inInbox(chatThreads, admin, view), page);
}
