import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { Refusal, type Paged, type PageQuery, type Parsed } from '@sesafar/contract';
import { orders, type Database } from '@sesafar/database';
import { isActive, orderStatuses, tabStatuses } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage, selectPage, type PageWindow } from '../../http/paging';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { orderPage } from '../orders/announce';
import { markOrderStale, reachedPartner } from '../orders/audience';
import { newestOrders, presentPage } from '../orders/list-orders';
import { lockOrder } from '../orders/order-rows';
import { getOrder, type OrderView } from '../orders/read-orders';
import { newestWithin, searchOrders } from '../orders/search-orders';
import { companyNameOf, partnerIdOf } from './company';

type Query = Parsed<'listIncomingOrders'>;
type Found = Paged<{ id: string }>;

function mostUrgent(db: Database, which: SQL | undefined, page: PageQuery): Promise<Found> {
  const { id, answerBy } = orders;
  const unanswered = { by: [answerBy, id], where: and(which, sql`${orders.status} = 'paid'`), oldestFirst: true };
  return selectPage(db.select({ id, answerBy }).from(orders), unanswered, page);
}

function findIncoming(db: Database, partnerId: string, { state, slotId, q, ...page }: Query): Promise<Found> {
  const which = and(
    eq(orders.partnerId, partnerId),
    isNotNull(orders.answerBy),
    slotId ? eq(orders.slotId, slotId) : undefined,
  );
  if (state === 'paid' && !q) return mostUrgent(db, which, page);

  const statuses = state === 'cancelled' ? tabStatuses.cancelled : state ? [state] : orderStatuses;
  function newest(window: PageWindow): Promise<{ id: string }[]> {
    const within = { ...window, where: and(window.where, inArray(orders.status, statuses)) };
    if (q) return searchOrders(db, q, within);
    if (slotId) return newestWithin(db, within);
    return newestOrders(db, orders.partnerId, [partnerId], { ...window, statuses });
  }
  return readPage(newest, { by: [orders.id], where: which }, page);
}

export async function listIncomingOrders(
  services: Services,
  partner: Viewer,
  query: Query,
): Promise<Answer<'listIncomingOrders'>> {
  return presentPage(services, partner, await findIncoming(services.db, partnerIdOf(partner), query));
}

export async function writePartnerNote(
  services: Services,
  partner: Viewer,
  { id, partnerNote }: Parsed<'writePartnerNote'>,
): Promise<OrderView> {
  await services.transact(async (tx) => {
    const order = await lockOrder(tx, id);
    permit(order.partnerId === partner.partnerId && reachedPartner(order));
    if (!isActive(order.status)) throw new Refusal('invalid_transition', { status: order.status });
    if (partnerNote === order.partnerNote) return;

    await tx.update(orders).set({ partnerNote }).where(eq(orders.id, id));
    const { rooms } = await markOrderStale(tx, order);
    tx.realtime.emit(rooms, 'stale', { routes: ['getVoucher'] });
    if (!partnerNote) return;
    const companyName = await companyNameOf(tx, partner);
    await notify(tx, {
      userIds: [order.userId],
      target: orderPage(order),
      text: ({ partnerConsole }) => partnerConsole.note(companyName, order.title, partnerNote),
    });
  });
  return getOrder(services, partner, { id });
}
