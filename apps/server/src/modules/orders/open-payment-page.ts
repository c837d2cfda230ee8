import { hasAccess, type ReturnTo } from '@sesafar/contract';
import { checkPayment, paymentTermsOf, type PaymentRecord, type PaymentWish } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Charge } from '../../outside';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { openAttempt, openCharge } from '../payments/attempts';
import { lockUser } from '../people/users';
import { applyCharge } from './apply-charge';
import { requireRelation } from './audience';
import { toError } from './command-order';
import { loadOrder, lockOrder, type LockedOrder, type WholeOrder } from './load-order';
import { linkPage, orderPage } from './pages';

export interface Paying extends PaymentWish {
  /** The order's. */
  id: string;
  returnTo: ReturnTo;
}

interface Opened {
  order: WholeOrder;
  /** None if the order has been paid. */
  attempt?: PaymentRecord;
}

/** Nothing else ties a link's holder to the order yet, so their account could close at this very moment. */
export async function lockToPay(tx: Transaction, payer: Viewer, { id, linkId }: Paying): Promise<LockedOrder> {
  if (linkId) permit(hasAccess('booker', await lockUser(tx, payer.id)));
  return lockOrder(tx, id);
}

/** A retry gets the attempt that is still open for the same payer and amount. */
async function attemptToPay(tx: Transaction, payer: Viewer, paying: Paying): Promise<Opened> {
  const order = await lockToPay(tx, payer, paying);
  const by = paying.linkId ? 'payer' : await requireRelation(tx, payer, order);
  const terms = checkPayment(order, paying, by, tx.now) ?? paymentTermsOf(order, payer.id, paying, tx.now);
  if (terms === 'done') return { order };
  if ('code' in terms) throw toError(terms);
  const open = order.payments.find(
    ({ state, expiresAt, payerId, amountIdr, linkId }) =>
      state === 'open' &&
      expiresAt > tx.now &&
      payerId === payer.id &&
      amountIdr === terms.amountIdr &&
      linkId === (terms.linkId ?? null),
  );
  return { order, attempt: open ?? openAttempt(tx, terms) };
}

/** A repeat of the request gets the first one's attempt, so a part that has been paid is not asked for again. */
async function attemptOnce(services: Services, payer: Viewer, paying: Paying): Promise<Opened> {
  let opened: (Opened & { id: string }) | undefined;
  const made = await services.transactOnce(async (tx) => {
    const { order, attempt } = await attemptToPay(tx, payer, paying);
    opened = { id: (attempt ?? order).id, order, attempt };
    return opened;
  });
  if (opened && made === opened) return opened;
  const order = await loadOrder(services.db, paying.id);
  return { order, attempt: order.payments.find(({ id }) => id === made.id) };
}

async function chargeFor(
  services: Services,
  { order, attempt }: Opened,
  { linkId, returnTo }: Paying,
): Promise<Charge | undefined> {
  if (!attempt) return undefined;
  const ofPart = order.paidAt ? `?payment=${attempt.id}` : '';
  const page = linkId
    ? { description: order.title, returnPath: linkPage(linkId) }
    : { description: `${order.title} (${order.code})`, returnPath: `${orderPage(order)}/payment${ofPart}` };
  const charge = await openCharge(services, attempt, { ...page, returnTo });
  await applyCharge(services, charge);
  return charge;
}

/** Gives no page where there is nothing more to pay. */
export async function openPaymentPage(
  services: Services,
  payer: Viewer,
  paying: Paying,
): Promise<{ paymentId?: string; paymentUrl?: string }> {
  let charge = await chargeFor(services, await attemptOnce(services, payer, paying), paying);
  // The attempt had ended without our hearing of it. That is now recorded, so a second go opens a new one.
  if (charge?.state === 'failed' || charge?.state === 'expired')
    charge = await chargeFor(services, await services.transact((tx) => attemptToPay(tx, payer, paying)), paying);
  return { paymentId: charge?.reference, paymentUrl: charge?.state === 'open' ? charge.paymentUrl : undefined };
}
