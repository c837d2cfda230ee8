import { hasAccess, isRefusal, type Checkout, type Parsed } from '@sesafar/contract';
import { violates } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { closeKey } from '../../http/idempotency';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { changeUser, lockUser } from '../people/users';
import { requireWallet } from '../wallet/ledger';
import { expireHolds } from './end-holds';
import { refuseAnotherHold } from './holds';
import { moveOrder } from './move-order';
import type { OrderRow } from './order-rows';
import { payFromWallet } from './pay-order';
import { quoteCheckout } from './quote-checkout';
import { getOrder, type OrderView } from './read-orders';
import { readSeatsLeft, seatTravellers, takeSeats } from './seats';

/** Keeps both accounts from closing or turning partner meanwhile. Spouses may book for each other at once, hence the sort. */
async function lockAccounts(tx: Transaction, bookerId: string, pilgrimId: string): Promise<void> {
  for (const id of [...new Set([bookerId, pilgrimId])].sort()) {
    const user = await lockUser(tx, id);
    permit(hasAccess('booker', user) && user.status === 'active');
    if (id === pilgrimId && user.role === 'family') await changeUser(tx, id, { role: 'pilgrim' });
  }
}

async function openOrder(tx: Transaction, booker: Viewer, checkout: Checkout): Promise<OrderRow> {
  await lockAccounts(tx, booker.id, checkout.pilgrimId ?? booker.id);
  const draft = await quoteCheckout(tx, booker, checkout);
  if (checkout.paymentMethod === 'gateway') await refuseAnotherHold(tx, booker.id, draft.quantity);
  const by = draft.userId === booker.id ? 'pilgrim' : 'booker';
  const order = await moveOrder(tx, draft, { action: 'place', by, byUserId: booker.id });
  await seatTravellers(tx, order, checkout.travellerIds);
  if (checkout.paymentMethod === 'wallet') await payFromWallet(tx, booker, order);
  // The quote saw free seats without a lock. Taking them comes last, to keep a popular slot's row locked briefly.
  await takeSeats(tx, order);
  return order;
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
  const open = (): Promise<{ id: string }> => services.transactOnce((tx) => openOrder(tx, booker, checkout));
  const { id } = await open().catch(async (error: unknown) => {
    if (await deservesSecondTry(services, checkout, error)) return open();
    throw error;
  });
  return getOrder(services, booker, { id });
}

export async function recoverCheckout(
  { db }: Services,
  booker: Viewer,
  { key }: Parsed<'recoverCheckout'>,
): Promise<Answer<'recoverCheckout'>> {
  const made = await closeKey(db, { userId: booker.id, route: 'placeOrder', key });
  return { orderId: made?.id ?? null };
}
