import { isBuyer, type Actor, type Transition } from '@sesafar/rules';
import type { Words } from '../../locales';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { readAudience } from './audience';
import type { OrderRow } from './order-rows';

const URGENT = new Set<Transition['to']>(['paid', 'confirmed', 'rejected', 'cancelled', 'refunded']);

export const orderPage = (order: { id: string }): string => `/orders/${order.id}`;

/** Tells the pilgrim, their family and the partner of a transition. A buyer's reason goes to the pilgrim alone. */
export async function announce(
  tx: Transaction,
  order: OrderRow,
  status: Transition['to'],
  { by, note }: { by: Actor; note: string },
): Promise<void> {
  const { pilgrimName, followers, partner, rooms } = await readAudience(tx, order);
  const target = orderPage(order);
  const told = (body: (words: Words['orders']) => string, shown: string) => (words: Words) => ({
    title: words.orders.headline[status],
    body: `${body(words.orders)} ${shown && words.orders.note(shown)}`.trim(),
  });
  await notify(
    tx,
    {
      userIds: [order.userId],
      target,
      urgent: URGENT.has(status),
      text: told((words) => words.toPilgrim[status](order), note),
    },
    {
      userIds: [...followers, ...partner],
      target,
      text: told((words) => words.toOthers(order, pilgrimName), isBuyer(by) ? '' : note),
    },
  );
  tx.realtime.emit(rooms, 'order:status', { orderId: order.id, status });
}
