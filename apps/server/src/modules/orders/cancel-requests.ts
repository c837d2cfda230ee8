import { and, eq } from 'drizzle-orm';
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

export async function requestCancellation(
  services: Services,
  viewer: Viewer,
  { id, reason }: Parsed<'requestCancellation'>,
): Promise<OrderView> {
  await services.transactOnce(async (tx) => {
    const order = await lockOrder(tx, id);
    permit(isBuyer(await requireRelation(tx, viewer, order)));
    if (!isCommitted(order.status)) throw new Refusal('invalid_transition', { status: order.status });
    await tx.insert(cancelRequests).values({ orderId: id, reason, createdAt: tx.now }).onConflictDoNothing();
    markQueuesStale(tx);
    await markOrderStale(tx, order);
  });
  return getOrder(services, viewer, { id });
}

/** Tells whether the order had an open request. */
export async function answerCancelRequest(
  tx: Transaction,
  orderId: string,
  state: 'approved' | 'declined',
  answer = '',
): Promise<boolean> {
  const { rowCount } = await tx
    .update(cancelRequests)
    .set({ state, answer, decidedAt: tx.now })
    .where(and(eq(cancelRequests.orderId, orderId), eq(cancelRequests.state, 'open')));
  return Boolean(rowCount);
}

export async function declineCancellation(
  services: Services,
  admin: Viewer,
  { id, note }: Parsed<'declineCancellation'>,
): Promise<OrderView> {
  await services.transact(async (tx) => {
    const order = await lockOrder(tx, id);
    if (!(await answerCancelRequest(tx, id, 'declined', note))) throw new Refusal('already_decided');
    const { followers } = await markOrderStale(tx, order);
    await notify(tx, {
      userIds: [order.userId, ...followers.filter((follower) => follower === order.bookerId)],
      target: orderPage(order),
      urgent: true,
      text: ({ orders }) => orders.cancelDeclined(order, note),
    });
    return order;
  });
  return getOrder(services, admin, { id });
}
