import { and, eq, gt, sql } from 'drizzle-orm';
import { hasAccess, isRefusal, Refusal, type Checkout } from '@sesafar/contract';
import { arg, orders, statement, violates } from '@sesafar/database';
import { MAX_UNPAID_HOLDS } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { changeUser, lockUser } from '../people/users';
import { requireWallet } from '../wallet/ledger';
import { relationOf } from './audience';
import { expireHolds } from './expire-holds';
import { moveOrder } from './move-order';
import { payFromWallet } from './pay-order';
import { quoteCheckout } from './quote-checkout';
import { getOrder, type OrderView } from './read-orders';
import { readSeatsLeft, seatTravellers, takeSeats } from './seats';

const selectLiveHolds = statement((db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    // The status is spelt out so that a prepared plan can use the partial index.
    .where(
      and(eq(orders.bookerId, arg('bookerId')), sql`status = 'awaiting_payment'`, gt(orders.expiresAt, arg('now'))),
    ),
);

/** Keeps both accounts from closing or turning partner meanwhile. Spouses may book for each other at once, hence the sort. */
async function lockAccounts(tx: Transaction, bookerId: string, pilgrimId: string): Promise<void> {
  for (const id of [...new Set([bookerId, pilgrimId])].sort()) {
    const user = await lockUser(tx, id);
    permit(hasAccess('booker', user) && user.status === 'active');
    if (id === pilgrimId && user.role === 'family') await changeUser(tx, id, { role: 'pilgrim' });
  }
}

async function refuseAnotherHold(tx: Transaction, bookerId: string): Promise<void> {
  const holds = await selectLiveHolds(tx, { bookerId, now: tx.now });
  if (holds.length >= MAX_UNPAID_HOLDS) throw new Refusal('too_many_holds', { limit: MAX_UNPAID_HOLDS });
}

async function openOrder(tx: Transaction, booker: Viewer, checkout: Checkout): Promise<string> {
  await lockAccounts(tx, booker.id, checkout.pilgrimId ?? booker.id);
  const draft = await quoteCheckout(tx, booker, checkout);
  if (checkout.paymentMethod === 'gateway') await refuseAnotherHold(tx, booker.id);
  const order = await moveOrder(tx, draft, { action: 'place', by: relationOf(booker, draft), byUserId: booker.id });
  await seatTravellers(tx, order, checkout.travellerIds);
  if (checkout.paymentMethod === 'wallet') await payFromWallet(tx, booker, order);
  // The quote saw free seats without a lock. Taking them comes last, to keep a popular slot's row locked briefly.
  await takeSeats(tx, order);
  return order.id;
}

/** A checkout can be refused over a hold that is overdue and not yet released, or draw a code that is taken. */
async function deservesSecondTry(services: Services, checkout: Checkout, error: unknown): Promise<boolean> {
  if (!isRefusal(error, 'quota_full') && !isRefusal(error, 'traveller_booked'))
    return violates(error, 'orders_code_unique');
  await expireHolds(services, checkout.slotId);
  return (await readSeatsLeft(services.db, checkout.slotId)) >= checkout.quantity;
}

export async function placeOrder(services: Services, booker: Viewer, checkout: Checkout): Promise<OrderView> {
  if (checkout.paymentMethod === 'wallet') requireWallet(booker);
  const open = (): Promise<string> => services.transactOnce((tx) => openOrder(tx, booker, checkout));
  const id = await open().catch(async (error: unknown) => {
    if (await deservesSecondTry(services, checkout, error)) return open();
    throw error;
  });
  return getOrder(services, booker, { id });
}
