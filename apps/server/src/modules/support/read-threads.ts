import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { chatThreads } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import {
  inboxListing,
  pageWindow,
  partyTo,
  toConversationPage,
  userAndOrder,
  withUnread,
  type Listing,
} from './conversations';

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

async function readPage(
  { db }: Services,
  viewer: Viewer,
  listing: Listing,
  page: PageQuery,
): Promise<Answer<'listThreads'>> {
  const rows = await db.query.chatThreads.findMany({ ...pageWindow(chatThreads, listing, page), with: details });
  return toConversationPage(
    rows.map((row) => present(viewer, row)),
    page,
  );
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
  return readPage(services, viewer, { where }, page);
}

export function listInboxThreads(
  services: Services,
  admin: Viewer,
  { view, ...page }: Parsed<'listInboxThreads'>,
): Promise<Answer<'listInboxThreads'>> {
  return readPage(services, admin, inboxListing(chatThreads, admin, view), page);
}
