import { eq, lte } from 'drizzle-orm';
import { orders } from '@sesafar/database';
import { HOUR_MS, MINUTE_MS } from '@sesafar/rules';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { orderPage } from './announce';
import { readAudience } from './audience';
import { lockOrder } from './order-rows';

async function remind(tx: Transaction, id: string): Promise<void> {
  const order = await lockOrder(tx, id);
  if (!order.remindAt || order.remindAt > tx.now) return;
  await tx.update(orders).set({ remindAt: null }).where(eq(orders.id, order.id));
  const leftMs = (order.answerBy ?? order.expiresAt).getTime() - tx.now.getTime();
  if (leftMs <= 0) return;

  const { followers, partner } = await readAudience(tx, order);
  const payers = [order.userId, ...followers.filter((follower) => follower === order.bookerId)];
  await notify(tx, {
    target: orderPage(order),
    urgent: true,
    userIds: order.answerBy ? partner : payers,
    text: (words) =>
      order.answerBy
        ? words.orders.answerSoon(order, Math.ceil(leftMs / HOUR_MS))
        : words.orders.paySoon(order, Math.ceil(leftMs / MINUTE_MS)),
  });
}

export async function sendReminders(services: Services): Promise<void> {
  const due = await services.db
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.remindAt, services.clock.now()));
  await forEachDue(services, due, ({ id }) => services.transact((tx) => remind(tx, id)));
}
