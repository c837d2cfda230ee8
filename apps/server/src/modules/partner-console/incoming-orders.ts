import { and, asc, desc, eq, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id as recordId, Refusal, type Paged, type PageQuery, type Parsed } from '@sesafar/contract';
import { orders, type Database } from '@sesafar/database';
import { isActive, orderStatuses, tabStatuses } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readCursor, readIdCursor, toPage } from '../../http/paging';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { orderPage } from '../orders/announce';
import { markOrderStale, reachedPartner } from '../orders/audience';
import { newestOrders } from '../orders/list-orders';
import { lockOrder } from '../orders/order-rows';
import { getOrder, presentOrders, type OrderView } from '../orders/read-orders';
import { searchOrders } from '../orders/search-orders';
import { companyNameOf, partnerIdOf } from './company';

type Query = Parsed<'listIncomingOrders'>;
type Found = Paged<{ id: string }>;

const deadlineKey = z.tuple([z.iso.datetime().startsWith('2'), recordId]);

async function mostUrgent(db: Database, which: SQL | undefined, { cursor, limit }: PageQuery): Promise<Found> {
  const last = readCursor(cursor, deadlineKey);
  const rows = await db
    .select({ id: orders.id, answerBy: orders.answerBy })
    .from(orders)
    .where(
      and(
        which,
        sql`${orders.status} = 'paid'`,
        last && sql`(${orders.answerBy}, ${orders.id}) > (${last[0]}, ${last[1]})`,
      ),
    )
    .orderBy(asc(orders.answerBy), asc(orders.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ answerBy, id }) => [answerBy, id]);
}

async function findIncoming(db: Database, partnerId: string, { state, slotId, q, ...page }: Query): Promise<Found> {
  const which = and(
    eq(orders.partnerId, partnerId),
    isNotNull(orders.answerBy),
    slotId ? eq(orders.slotId, slotId) : undefined,
  );
  if (state === 'paid' && !q) return mostUrgent(db, which, page);

  const before = readIdCursor(page.cursor);
  const statuses = state === 'cancelled' ? tabStatuses.cancelled : state ? [state] : orderStatuses;
  const onPage = and(which, before ? lt(orders.id, before) : undefined);
  const where = and(onPage, inArray(orders.status, statuses));
  const limit = page.limit + 1;

  function newest(): Promise<{ id: string }[]> {
    if (q) return searchOrders(db, q, { where, limit });
    if (slotId) return db.select({ id: orders.id }).from(orders).where(where).orderBy(desc(orders.id)).limit(limit);
    return newestOrders(db, orders.partnerId, [partnerId], { statuses, where: onPage, limit });
  }
  return toPage(await newest(), page.limit, ({ id }) => id);
}

export async function listIncomingOrders(
  services: Services,
  partner: Viewer,
  query: Query,
): Promise<Answer<'listIncomingOrders'>> {
  const { items, nextCursor } = await findIncoming(services.db, partnerIdOf(partner), query);
  return {
    items: await presentOrders(
      services,
      partner,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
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
