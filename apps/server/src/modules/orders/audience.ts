import type { Database } from '@sesafar/database';
import type { OrderRelation } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { ADMINS_ROOM, userRoom } from '../../realtime/rooms';
import { readTies } from '../family/ties';
import type { LockedOrder, OrderRow } from './load-order';

/** The partner's owner and those staff who do not hear of it as family, or nobody while the order has never been paid. */
export const partnerOf = ({ paidAt, partner, userId, followerIds }: LockedOrder): string[] =>
  paidAt ? [partner.userId, ...partner.staffIds.filter((id) => id !== userId && !followerIds.includes(id))] : [];

/** The pilgrim, and those of these members who still follow them. */
export const pilgrimAnd = ({ userId, followerIds }: LockedOrder, ...memberIds: (string | null)[]): string[] => [
  userId,
  ...followerIds.filter((id) => memberIds.includes(id)),
];

/** The sockets of everyone who can see an order. */
export const roomsOf = (order: LockedOrder): string[] => [
  ADMINS_ROOM,
  ...[order.userId, ...order.followerIds, ...partnerOf(order)].map(userRoom),
];

type Parties = Pick<OrderRow, 'id' | 'userId' | 'bookerId' | 'partnerId'>;

/** Staff do not act for their employer on an order that they placed, paid, follow or travel on. */
const isStaffsOwn = (viewer: Viewer, { id, bookerId }: Parties): boolean =>
  viewer.ownOrderIds !== undefined && (viewer.id === bookerId || viewer.ownOrderIds.includes(id));

/** How a viewer who may see the order stands to it. `booksFor` is the pilgrims who let them book. */
export function relationOf(viewer: Viewer, order: Parties, booksFor: string[]): OrderRelation {
  if (viewer.role === 'admin') return 'admin';
  if (viewer.id === order.userId) return 'pilgrim';
  if (viewer.partnerId === order.partnerId && !isStaffsOwn(viewer, order)) return 'partner';
  return viewer.id === order.bookerId && booksFor.includes(order.userId) ? 'booker' : 'family';
}

/** 403 unless the viewer has to do with the order. */
export async function requireRelation(db: Database, viewer: Viewer, order: Parties): Promise<OrderRelation> {
  const relation = relationOf(viewer, order, []);
  if (relation !== 'family') return relation;
  const { followed, booksFor } = await readTies(db, viewer.id);
  permit(followed.includes(order.userId));
  return relationOf(viewer, order, booksFor);
}

/** The same for a read, which a partner may not make before the order is paid. */
export async function requireReader(
  db: Database,
  viewer: Viewer,
  order: Parties & Pick<OrderRow, 'paidAt'>,
): Promise<OrderRelation> {
  const relation = await requireRelation(db, viewer, order);
  permit(relation !== 'partner' || order.paidAt);
  return relation;
}
