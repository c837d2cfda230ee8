import type { Parsed } from '@sesafar/contract';
import { checkAction, paymentTermsOf, type PaymentRecord } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Charge } from '../../outside';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { readBalance } from '../ledger/wallets';
import { openAttempt, openCharge } from '../payments/attempts';
import { requireWallet } from '../wallet/read-wallet';
import { actAs } from './act-on-order';
import { requireRelation } from './audience';
import { toError } from './command-order';
import { lockOrder, type LockedOrder } from './load-order';
import { orderPage } from './notices';
import { applyCharge } from './apply-charge';
import { getOrder } from './read-orders';
import { showOrder, type OrderView } from './show-order';

/** A retry gets the attempt that is still open. Gives nothing for an order that has been paid. */
async function attemptToPay(
  tx: Transaction,
  payer: Viewer,
  id: string,
): Promise<{ order: LockedOrder; attempt: PaymentRecord } | undefined> {
  const order = await lockOrder(tx, id);
  const obstacle = checkAction('pay', order, await requireRelation(tx, payer, order), tx.now);
  if (obstacle === 'done') return undefined;
  if (obstacle) throw toError(obstacle);
  const open = order.payments.find(({ state, payerId }) => state === 'open' && payerId === payer.id);
  return { order, attempt: open ?? openAttempt(tx, paymentTermsOf(order, payer.id)) };
}

async function chargeOrder(
  services: Services,
  payer: Viewer,
  { id, returnTo }: Parsed<'payOrder'>,
): Promise<Charge | undefined> {
  const opened = await services.transact((tx) => attemptToPay(tx, payer, id));
  if (!opened) return undefined;
  const { order, attempt } = opened;
  const charge = await openCharge(services, attempt, {
    description: `${order.title} (${order.code})`,
    returnTo,
    returnPath: `${orderPage(order)}/payment`,
  });
  await applyCharge(services, charge);
  return charge;
}

async function openPaymentPage(
  services: Services,
  payer: Viewer,
  request: Parsed<'payOrder'>,
): Promise<string | undefined> {
  const reopened = await chargeOrder(services, payer, request);
  // The attempt had ended without our hearing of it. That is now recorded, so a second go opens a new one.
  const charge = reopened && reopened.state !== 'open' ? await chargeOrder(services, payer, request) : reopened;
  return charge?.state === 'open' ? charge.paymentUrl : undefined;
}

function debitWallet({ transact }: Services, payer: Viewer, id: string): Promise<OrderView> {
  requireWallet(payer);
  return transact(async (tx) => {
    const before = await lockOrder(tx, id);
    const { order, by } = await actAs(tx, payer, before, { kind: 'pay', walletIdr: await readBalance(tx, payer.id) });
    return showOrder(order, payer, by, tx.now);
  });
}

export async function payOrder(
  services: Services,
  payer: Viewer,
  request: Parsed<'payOrder'>,
): Promise<Answer<'payOrder'>> {
  if (request.paymentMethod === 'wallet') return { order: await debitWallet(services, payer, request.id) };
  const paymentUrl = await openPaymentPage(services, payer, request);
  return { order: await getOrder(services, payer, request), paymentUrl };
}
