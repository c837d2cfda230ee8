import { isRefusal, type Checkout, type Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import { closeKey } from '../../http/idempotency';
import type { Services } from '../../services';
import { changeOrderOnce } from '../orders/act-on-order';
import { asBuyer, commandOrder } from '../orders/command-order';
import { expireHolds, hasOverdueHolds } from '../orders/end-holds';
import { type OrderView } from '../orders/show-order';
import { requireWallet } from '../wallet/read-wallet';
import { draftOrder } from './draft-order';

function tryPlacing(services: Services, booker: Viewer, checkout: Checkout): Promise<OrderView> {
  return changeOrderOnce(services, booker, async (tx) => {
    const { draft, facts } = await draftOrder(tx, booker.id, checkout);
    const buyer = asBuyer(draft, booker.id);
    return { order: commandOrder(tx, draft, { kind: 'place', facts, agreed: checkout, ...buyer }), by: buyer.by };
  });
}

export async function placeOrder(services: Services, booker: Viewer, checkout: Checkout): Promise<OrderView> {
  if (checkout.paymentMethod === 'wallet') requireWallet(booker);
  try {
    return await tryPlacing(services, booker, checkout);
  } catch (error) {
    // What stands in its way may be a hold that is overdue and not yet released.
    const crowdedOut = isRefusal(error, 'quota_full') || isRefusal(error, 'traveller_booked');
    if (!crowdedOut || !(await hasOverdueHolds(services, checkout.slotId))) throw error;
    await expireHolds(services, checkout.slotId);
    return tryPlacing(services, booker, checkout);
  }
}

export async function recoverCheckout(
  { db }: Services,
  booker: Viewer,
  { key }: Parsed<'recoverCheckout'>,
): Promise<Answer<'recoverCheckout'>> {
  const made = await closeKey(db, { userId: booker.id, route: 'placeOrder', key });
  return { orderId: made?.id ?? null };
}
