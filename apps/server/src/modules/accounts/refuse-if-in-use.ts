import { and, eq, gt, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { Refusal, type OpenBusiness } from '@sesafar/contract';
import { orders, orderTravellers, payments, wallets } from '@sesafar/database';
import { tabStatuses } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import { countUnsentRefunds } from '../ledger/unsent-refunds';
import { isHeldBy } from '../orders/end-holds';
import { lockUser } from '../people/users';

/** Locks the account, and refuses with `details.open` naming what must end before it can stop being a pilgrim's. */
export async function refuseIfInUse(tx: Transaction, userId: string): Promise<void> {
  await lockUser(tx, userId);
  const involved = tx
    .select({ id: payments.orderId })
    .from(payments)
    .where(eq(payments.payerId, userId))
    .union(
      tx
        .select({ id: orders.id })
        .from(orders)
        .where(or(eq(orders.userId, userId), isHeldBy(userId))),
    )
    .union(
      tx
        .select({ id: orderTravellers.orderId })
        .from(orderTravellers)
        .where(and(eq(orderTravellers.travellerId, userId), eq(orderTravellers.state, 'going'))),
    );
  const isOpenAttempt = and(eq(payments.payerId, userId), eq(payments.state, 'open'));
  const counts: Record<OpenBusiness, number> = {
    order: await tx.$count(orders, and(inArray(orders.id, involved), inArray(orders.status, tabStatuses.active))),
    // Its order may be cancelled, and its money on the way all the same.
    payment: await tx.$count(payments, and(isOpenAttempt, isNotNull(payments.orderId))),
    topup: await tx.$count(payments, and(isOpenAttempt, isNull(payments.orderId))),
    refund: await countUnsentRefunds(tx, userId),
    balance: await tx.$count(wallets, and(eq(wallets.userId, userId), gt(wallets.balanceIdr, 0))),
  };
  const open = (Object.keys(counts) as OpenBusiness[]).filter((kind) => counts[kind] > 0);
  if (open.length > 0) throw new Refusal('account_in_use', { open });
}
