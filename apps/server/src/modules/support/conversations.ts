import { orders, type chatThreads, type Database, type tickets } from '@sesafar/database';
import { sideOf, type ThreadState } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import { ADMINS_ROOM, userRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { attachFile } from '../files/attach-file';
import { requireRelation } from '../orders/audience';
import { getOrder } from '../orders/read-orders';
import { accountsOfCompany } from '../people/company-accounts';

/** Chats and tickets are both conversations between one user and whoever answers them. */
export type ConversationTable = typeof chatThreads | typeof tickets;

interface Conversation {
  id: string;
  userId: string;
  orderId: string | null;
  assigneeId: string | null;
  state: ThreadState;
  since: Date;
  userUnread: number;
  teamUnread: number;
  lane: number;
  partnerId?: string | null;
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

/** The row of a look-up, if the viewer is its user, an admin, or acts for the partner that it is with. */
export async function partyTo<Row extends Pick<Conversation, 'userId' | 'orderId' | 'partnerId'>>(
  db: Database,
  viewer: Viewer,
  rows: Row[],
): Promise<Row> {
  const row = found(rows);
  if (row.userId === viewer.id || viewer.role === 'admin') return row;
  permit(row.orderId && row.partnerId && row.partnerId === viewer.partnerId);
  permit((await requireRelation(db, viewer, await findById(db, orders, row.orderId))) === 'partner');
  return row;
}

export const answers = (party: Viewer, row: Pick<Conversation, 'userId' | 'partnerId'>): boolean =>
  sideOf(party, row) === 'answerer';

export function asSeenBy<Row extends Conversation>(
  viewer: Viewer,
  row: Row,
): Row & { unread: number; abroad: boolean } {
  const unread = { asker: row.userUnread, answerer: row.teamUnread, onlooker: 0 }[sideOf(viewer, row)];
  return { ...row, unread, abroad: row.state === 'open' && row.lane === 0 };
}

/**
 * A user who writes again keeps their place in the team's queue, and the first admin to answer takes the conversation.
 * A partner has no queue: its chats go by their last message.
 */
export function afterWriting(
  row: Conversation,
  writer: Viewer,
  now: Date,
): Partial<Omit<Conversation, 'partnerId'>> & { state: 'open' | 'answered' } {
  const withTeam = !row.partnerId;
  const assigneeId = withTeam ? (row.assigneeId ?? writer.id) : null;
  return answers(writer, row)
    ? { state: 'answered', since: now, userUnread: row.userUnread + 1, assigneeId }
    : { state: 'open', since: withTeam && row.state === 'open' ? row.since : now, teamUnread: row.teamUnread + 1 };
}

export async function markAllSidesStale(
  tx: Transaction,
  { userId, partnerId }: Conversation,
  topic: 'threads' | 'tickets',
): Promise<void> {
  const company = partnerId ? await accountsOfCompany(tx, partnerId) : [];
  tx.realtime.stale([ADMINS_ROOM, ...[userId, ...company].map(userRoom)], [topic]);
}

/** Claims the sender's file, if they name one, and gives the columns that keep it. */
export async function takeAttachment(
  tx: Transaction,
  sender: Viewer,
  purpose: 'chat' | 'ticket',
  key: string | null | undefined,
): Promise<{ attachmentKey?: string; attachmentType?: string }> {
  if (!key) return {};
  const file = await attachFile(tx, { key, ownerId: sender.id, purpose, field: 'attachmentKey' });
  return { attachmentKey: key, attachmentType: file.mediaType };
}
