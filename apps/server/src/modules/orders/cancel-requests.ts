import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { cancelRequests } from '@sesafar/database';
import { isBuyer, isCommitted } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { markQueuesStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { orderPage } from './announce';
import { markOrderStale, requireRelation } from './audience';
import { lockOrder } from './order-rows';
import { getOrder, type OrderView } from './read-orders';

export const isOpenRequestOf = (orderId: string | SQLWrapper): SQL | undefined =>
  and(eq(cancelRequests.orderId, orderId), eq(cancelRequests.state, 'open'));

export async function requestCancellation(
  services: Services,
  viewer: Viewer,
  { id, reason }: Parsed<'requestCancellation'>,
): Promise<OrderView> {
  await services.transactOnce(async (tx) => {
    const order = await lockOrder(tx, id);
    permit(isBuyer(await requireRelation(tx, viewer, order)));
    if (!isCommitted(order.status)) throw new Refusal('invalid_transition', { status: order.status });
    await tx
      .insert(cancelRequests)
      .values({ orderId: id, askerId: viewer.id, reason, createdAt: tx.now })
      .onConflictDoNothing();
    markQueuesStale(tx);
    await markOrderStale(tx, order);
  });
  return getOrder(services, viewer, { id });
}

/** Gives the request, if the order had an open one. */
export async function answerCancelRequest(
  tx: Transaction,
  orderId: string,
  state: 'approved' | 'declined',
  answer = '',
): Promise<typeof cancelRequests.$inferSelect | undefined> {
  const [request] = await tx
    .update(cancelRequests)
    .set({ state, answer, decidedAt: tx.now })
    .where(isOpenRequestOf(orderId))
    .returning();
  return request;
}

export async function declineCancellation(
  services: Services,
  admin: Viewer,
  { id, note }: Parsed<'declineCancellation'>,
): Promise<OrderView> {
  await services.transact(async (tx) => {
    const order = await lockOrder(tx, id);
    const request = await answerCancelRequest(tx, id, 'declined', note);
    if (!request) throw new Refusal('already_decided');
    const { followers } = await markOrderStale(tx, order);
    await notify(tx, {
      userIds: [order.userId, ...followers.filter((follower) => follower === request.askerId)],
      target: orderPage(order),
      urgent: true,
      text: ({ orders }) => orders.cancelDeclined(order, note),
    });
    return order;
  });
  return getOrder(services, admin, { id });
}
