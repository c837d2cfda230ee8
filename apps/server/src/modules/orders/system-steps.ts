import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { orders, partners } from '@sesafar/database';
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

/** Ends those of the orders that nobody has moved on meanwhile. */
export function endOrders(services: Services, status: Unconfirmed, ids: string[]): Promise<void> {
  return forEachDue(services, ids, (id) =>
    services.transact(async (tx) => {
      const order = await lockOrder(tx, id);
      if (order.status === status) await moveOrder(tx, order, { action: ENDINGS[status], by: 'system' });
    }),
  );
}

export async function rejectUnanswered(services: Services): Promise<void> {
  await endOrders(
    services,
    'paid',
    await findUnconfirmed(services, 'paid', lte(orders.answerBy, services.clock.now())),
  );
}

/** Runs at a suspension and again as a deadline, which catches a checkout that was under way at that moment. */
export async function endSuspendedPartnersOrders(services: Services): Promise<void> {
  const suspended = inArray(
    orders.partnerId,
    services.db.select({ id: partners.id }).from(partners).where(eq(partners.state, 'suspended')),
  );
  for (const status of ['awaiting_payment', 'paid'] as const)
    await endOrders(services, status, await findUnconfirmed(services, status, suspended));
}
