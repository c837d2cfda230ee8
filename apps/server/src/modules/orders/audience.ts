import { sql } from 'drizzle-orm';
import { arg, onlyRow, sqlStatement, type Database } from '@sesafar/database';
import type { OrderRelation } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { ADMINS_ROOM, userRoom } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';
import { followersOf, readTies } from '../family/ties';
import type { OrderRow } from './order-rows';

export interface Audience {
  pilgrimName: string;
  followers: string[];
  /** The partner's account, or nobody while the order has never been paid. */
  partner: string[];
  rooms: string[];
}

/** A partner learns of an order when it is paid, which is when its answer deadline is set. */
export const reachedPartner = (order: Pick<OrderRow, 'answerBy'>): boolean => order.answerBy !== null;

const selectAudience = sqlStatement<{ pilgrimName: string; followers: string[]; partnerUserId: string }>(sql`
  select name as "pilgrimName",
    array(${followersOf(sql`users.id`)})::text[] as followers,
    (select user_id from partners where id = ${arg('partnerId')}) as "partnerUserId"
  from users where id = ${arg('userId')}`);

/** Everyone who hears about an order. */
export async function readAudience(db: Database, order: OrderRow): Promise<Audience> {
  const { pilgrimName, followers, partnerUserId } = onlyRow(await selectAudience(db, order));
  const partner = reachedPartner(order) ? [partnerUserId] : [];
  return {
    pilgrimName,
    followers,
    partner,
    rooms: [ADMINS_ROOM, ...[order.userId, ...followers, ...partner].map(userRoom)],
  };
}

/** For a change to an order that is not a transition. */
export async function markOrderStale(tx: Transaction, order: OrderRow): Promise<Audience> {
  const audience = await readAudience(tx, order);
  tx.realtime.emit(audience.rooms, 'stale', { routes: ['getOrder', 'listOrders'] });
  return audience;
}

type Parties = Pick<OrderRow, 'userId' | 'bookerId' | 'partnerId'>;

/** How a viewer who may see the order stands to it. `booksFor` is the pilgrims who let them book. */
export function relationOf(viewer: Viewer, order: Parties, booksFor: string[]): OrderRelation {
  if (viewer.role === 'admin') return 'admin';
  if (viewer.id === order.userId) return 'pilgrim';
  if (viewer.partnerId === order.partnerId) return 'partner';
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
