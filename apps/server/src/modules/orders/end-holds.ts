import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { orders, partners, sqlStatement } from '@sesafar/database';
import type { Actor, EndReason } from '@sesafar/rules';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import { readOpenAttempts } from '../payments/attempts';
import { applyCharge } from './apply-charge';
import { askingLastWord } from './last-word';
import { endIfStill, findUnconfirmed, rejectPaidOrders } from './system-steps';

export const isHeldBy = (bookerId: string): SQL | undefined =>
  and(eq(orders.bookerId, bookerId), isNull(orders.paidAt), eq(orders.status, 'awaiting_payment'));

/** Cancels each of these holds, unless the gateway, asked once more, says that it was paid. */
async function endHolds(
  services: Services,
  which: SQL | undefined,
  reason: EndReason,
  by: Actor = 'system',
): Promise<void> {
  const lastWordOn = askingLastWord(services);
  await forEachDue(services, await findUnconfirmed(services, 'awaiting_payment', which), async (id) => {
    for (const attempt of await readOpenAttempts(services, id)) {
      const charge = await lastWordOn(attempt);
      if (charge) await applyCharge(services, charge);
    }
    await endIfStill(services, 'awaiting_payment', id, { kind: 'cancel', reason, by, byUserId: null });
  });
}

// Read from the few holds that are overdue anywhere, and not from the many orders of a popular slot.
const selectOverdue = sqlStatement<{ now: Date; slotId: string }>(
  ({ now, slotId }) => sql`
    with overdue as materialized (select slot_id from orders where status = 'awaiting_payment' and expires_at <= ${now})
    select from overdue where slot_id = ${slotId} limit 1`,
);

export async function hasOverdueHolds({ db, clock }: Services, slotId: string): Promise<boolean> {
  return (await selectOverdue(db, { now: clock.now(), slotId })).length > 0;
}

/** On one slot or everywhere. */
export function expireHolds(services: Services, slotId?: string): Promise<void> {
  const overdue = lte(orders.expiresAt, services.clock.now());
  return endHolds(services, and(overdue, slotId ? eq(orders.slotId, slotId) : undefined), 'hold_expired');
}

/** For an account that an admin has suspended. */
export function releaseHoldsOf(services: Services, userId: string): Promise<void> {
  return endHolds(services, or(eq(orders.userId, userId), isHeldBy(userId)), 'account_suspended', 'admin');
}

/** Runs at a suspension and again as a deadline, which catches a checkout that was under way at that moment. */
export async function endSuspendedPartnersOrders(services: Services): Promise<void> {
  const suspended = inArray(
    orders.partnerId,
    services.db.select({ id: partners.id }).from(partners).where(eq(partners.state, 'suspended')),
  );
  await endHolds(services, suspended, 'partner_suspended');
  await rejectPaidOrders(services, suspended, 'partner_suspended');
}
