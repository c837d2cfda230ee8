import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, lte } from 'drizzle-orm';
import { orders } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import type { Services } from '../../services';
import { readOpenAttempts } from '../payments/attempts';
import { checkAttempts } from './apply-charge';
import { endOrders, findUnconfirmed } from './system-steps';

// A hold ends within 15 s of its time, whether or not the gateway answers. Money found later is sent back.
const LAST_WORD_MS = 4 * SECOND_MS;

/** Cancels overdue holds, on one slot or everywhere, after asking the gateway once more whether they were paid. */
export async function expireHolds(services: Services, slotId?: string): Promise<void> {
  const overdue = and(lte(orders.expiresAt, services.clock.now()), slotId ? eq(orders.slotId, slotId) : undefined);
  const ids = await findUnconfirmed(services, 'awaiting_payment', overdue);
  if (ids.length === 0) return;
  const attempts = await readOpenAttempts(services, ids);
  await Promise.race([checkAttempts(services, attempts), sleep(LAST_WORD_MS, undefined, { ref: false })]);
  await endOrders(services, 'awaiting_payment', ids);
}
