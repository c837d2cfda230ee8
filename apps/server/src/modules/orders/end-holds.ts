import { and, eq, inArray, lte, or, type SQL } from 'drizzle-orm';
import { orders, partners } from '@sesafar/database';
import type { Actor } from '@sesafar/rules';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import { readOpenAttempts } from '../payments/attempts';
import { applyCharge } from './apply-charge';
import { isHeldBy } from './holds';
import { askingLastWord } from './last-word';
import { endIfStill, findUnconfirmed, rejectPaidOrders } from './system-steps';

/** Cancels each of these holds, unless the gateway, asked once more, says that it was paid. */
async function endHolds(services: Services, which: SQL | undefined, by: Actor = 'system'): Promise<void> {
  const lastWordOn = askingLastWord(services);
  await forEachDue(services, await findUnconfirmed(services, 'awaiting_payment', which), async (id) => {
    for (const attempt of await readOpenAttempts(services, id)) {
      const charge = await lastWordOn(attempt);
      if (charge) await applyCharge(services, charge);
    }
    await endIfStill(services, 'awaiting_payment', id, by);
  });
}

/** On one slot or everywhere. */
export function expireHolds(services: Services, slotId?: string): Promise<void> {
  const overdue = lte(orders.expiresAt, services.clock.now());
  return endHolds(services, and(overdue, slotId ? eq(orders.slotId, slotId) : undefined));
}

/** For an account that an admin has suspended. */
export function releaseHoldsOf(services: Services, userId: string): Promise<void> {
  return endHolds(services, or(eq(orders.userId, userId), isHeldBy(userId)), 'admin');
}

/** Runs at a suspension and again as a deadline, which catches a checkout that was under way at that moment. */
export async function endSuspendedPartnersOrders(services: Services): Promise<void> {
  const suspended = inArray(
    orders.partnerId,
    services.db.select({ id: partners.id }).from(partners).where(eq(partners.state, 'suspended')),
  );
  await endHolds(services, suspended);
  await rejectPaidOrders(services, suspended);
}
