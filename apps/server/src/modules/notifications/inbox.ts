import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import { MAX_UNREAD_COUNTED, type PageQuery, type Parsed } from '@sesafar/contract';
import { notifications } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';

export async function listNotifications(
  { db }: Services,
  viewer: Viewer,
  page: PageQuery,
): Promise<Answer<'listNotifications'>> {
  const theirs = { by: [notifications.id], where: eq(notifications.userId, viewer.id) };
  const listed = await selectPage(db.select().from(notifications), theirs, page);
  return mapPage(listed, (row) => ({ ...row, id: String(row.id) }));
}

export async function countUnreadNotifications({ db }: Services, viewer: Viewer): Promise<{ unread: number }> {
  const unread = db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.userId, viewer.id), not(notifications.read)))
    .limit(MAX_UNREAD_COUNTED)
    .as('unread');
  return { unread: await db.$count(unread) };
}

async function markRead(tx: Transaction, userId: string, which: SQL | undefined): Promise<void> {
  const { rowCount } = await tx
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), not(notifications.read), which));
  if (rowCount) markStale(tx, [userId], 'notifications');
}

export function markNotificationsRead(
  { transact }: Services,
  viewer: Viewer,
  { ids }: Parsed<'markNotificationsRead'>,
): Promise<void> {
  return transact((tx) => markRead(tx, viewer.id, ids && inArray(notifications.id, ids)));
}

/** For a user who reached the page by another way than its notification. */
export function markTargetSeen(tx: Transaction, userId: string, target: string): Promise<void> {
  return markRead(tx, userId, eq(notifications.target, target));
}

/** Takes back notifications about something that their reader may no longer see. */
export async function withdrawNotifications(tx: Transaction, userId: string, which: SQL): Promise<void> {
  await tx.delete(notifications).where(and(eq(notifications.userId, userId), which));
  markStale(tx, [userId], 'notifications');
}
