import { and, eq, sql } from 'drizzle-orm';
import type { chatThreads, tickets } from '@sesafar/database';
import type { InboxView, ThreadState } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { List } from '../../http/paging';
import { found, permit } from '../../http/records';
import { ADMINS_ROOM, userRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { getOrder } from '../orders/read-orders';

/** Chats and tickets are both conversations between one user and the team. */
type ConversationTable = typeof chatThreads | typeof tickets;

interface Conversation {
  id: string;
  userId: string;
  assigneeId: string | null;
  state: ThreadState;
  since: Date;
  userUnread: number;
  teamUnread: number;
}

export const userAndOrder = {
  user: { columns: { id: true, name: true, role: true, language: true, email: true, phone: true } },
  order: { columns: { code: true, title: true } },
} as const;

/** Anyone outside the team may ask, about any order that they can open. */
export async function permitAsking(services: Services, viewer: Viewer, orderId?: string | null): Promise<void> {
  permit(viewer.role !== 'admin');
  if (orderId) await getOrder(services, viewer, { id: orderId });
}

/** The row of a look-up, if the viewer is its user or an admin. */
export function partyTo<Row extends { userId: string }>(viewer: Viewer, rows: Row[]): Row {
  const row = found(rows);
  permit(row.userId === viewer.id || viewer.role === 'admin');
  return row;
}

export const speaksForTeam = (party: Viewer, { userId }: { userId: string }): boolean => party.id !== userId;

export function withUnread<Row extends Conversation>(viewer: Viewer, row: Row): Row & { unread: number } {
  return { ...row, unread: speaksForTeam(viewer, row) ? row.teamUnread : row.userUnread };
}

/** A user who writes again keeps their place in the queue, and the first admin to answer takes the conversation. */
export function afterWriting(
  row: Conversation,
  writer: Viewer,
  now: Date,
): Partial<Conversation> & { state: 'open' | 'answered' } {
  return speaksForTeam(writer, row)
    ? { state: 'answered', since: now, userUnread: row.userUnread + 1, assigneeId: row.assigneeId ?? writer.id }
    : { state: 'open', since: row.state === 'open' ? row.since : now, teamUnread: row.teamUnread + 1 };
}

export function markBothSidesStale(
  tx: Transaction,
  { userId }: { userId: string },
  topic: 'threads' | 'tickets',
): void {
  tx.realtime.stale([userRoom(userId), ADMINS_ROOM], [topic]);
}

export type Selection = Omit<List, 'by'>;

export function inInbox(table: ConversationTable, admin: Viewer, view: InboxView): Selection {
  if (view === 'mine') return { where: and(eq(table.assigneeId, admin.id), sql`${table.state} <> 'closed'`) };
  return { where: eq(table.state, view), oldestFirst: view === 'open' };
}
