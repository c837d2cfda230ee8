import { and, eq, lte, type SQL } from 'drizzle-orm';
import { orders } from '@sesafar/database';
import type { Actor } from '@sesafar/rules';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import { moveOrder } from './move-order';
import { lockOrder } from './order-rows';

const ENDINGS = { awaiting_payment: 'cancel', paid: 'reject' } as const;
type Unconfirmed = keyof typeof ENDINGS;

export async function findUnconfirmed(
  { db }: Services,
  status: Unconfirmed,
  where: SQL | undefined,
): Promise<string[]> {
  return (
    await db
      .select({ id: orders.id })
      .from(orders)
      .where(and(eq(orders.status, status), where))
  ).map(({ id }) => id);
}

/** Ends the order unless somebody has moved it on meanwhile. */
export function endIfStill({ transact }: Services, status: Unconfirmed, id: string, by: Actor): Promise<void> {
  return transact(async (tx) => {
    const order = await lockOrder(tx, id);
    if (order.status === status) await moveOrder(tx, order, { action: ENDINGS[status], by });
  });
}

export async function rejectPaidOrders(services: Services, which: SQL): Promise<void> {
  const ids = await findUnconfirmed(services, 'paid', which);
  await forEachDue(services, ids, (id) => endIfStill(services, 'paid', id, 'system'));
}

export function rejectUnanswered(services: Services): Promise<void> {
  return rejectPaidOrders(services, lte(orders.answerBy, services.clock.now()));
}
