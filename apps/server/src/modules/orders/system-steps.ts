import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { orders } from '@sesafar/database';
import type { EndReason, OrderCommand } from '@sesafar/rules';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import { BY_SYSTEM, commandOrder } from './command-order';
import { lockOrder } from './load-order';

type Unconfirmed = 'awaiting_payment' | 'paid';

async function findIds({ db }: Services, where: SQL | undefined): Promise<string[]> {
  return (await db.select({ id: orders.id }).from(orders).where(where)).map(({ id }) => id);
}

export function findUnconfirmed(services: Services, status: Unconfirmed, where: SQL | undefined): Promise<string[]> {
  return findIds(services, and(eq(orders.status, status), where));
}

/** Ends the order unless somebody has moved it on meanwhile. */
export function endIfStill(
  { transact }: Services,
  status: Unconfirmed,
  id: string,
  ending: OrderCommand,
): Promise<void> {
  return transact(async (tx) => {
    const order = await lockOrder(tx, id);
    if (order.status === status) commandOrder(tx, order, ending);
  });
}

export async function rejectPaidOrders(services: Services, which: SQL, reason: EndReason): Promise<void> {
  const ids = await findUnconfirmed(services, 'paid', which);
  await forEachDue(services, ids, (id) => endIfStill(services, 'paid', id, { kind: 'reject', reason, ...BY_SYSTEM }));
}

export function rejectUnanswered(services: Services): Promise<void> {
  return rejectPaidOrders(services, lte(orders.answerBy, services.clock.now()), 'no_answer');
}

async function commandDue(services: Services, dueAt: PgColumn, kind: 'remind' | 'chase'): Promise<void> {
  await forEachDue(services, await findIds(services, lte(dueAt, services.clock.now())), (id) =>
    services.transact(async (tx) => commandOrder(tx, await lockOrder(tx, id), { kind, ...BY_SYSTEM })),
  );
}

export async function sendReminders(services: Services): Promise<void> {
  await commandDue(services, orders.remindAt, 'remind');
  await commandDue(services, orders.chaseAt, 'chase');
}
