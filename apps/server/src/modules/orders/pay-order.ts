import type { Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import type { Charge } from '../../outside';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { openAttempt, openCharge, recordWalletPayment, type PaymentTerms } from '../payments/attempts';
import { postToWallet, requireWallet } from '../wallet/ledger';
import { lockForMove } from './act-on-order';
import { orderPage } from './announce';
import { applyCharge, markPaid } from './apply-charge';
import type { OrderRow } from './order-rows';
import { getOrder } from './read-orders';

function termsOf(order: OrderRow, payer: Viewer): PaymentTerms {
  return { orderId: order.id, payerId: payer.id, amountIdr: order.totalIdr, expiresAt: order.expiresAt };
}

export async function payFromWallet(tx: Transaction, payer: Viewer, order: OrderRow): Promise<void> {
  await markPaid(tx, order, await recordWalletPayment(tx, termsOf(order, payer)));
  await postToWallet(tx, {
    userId: payer.id,
    type: 'payment',
    amountIdr: order.totalIdr,
    orderId: order.id,
    label: order.title,
  });
}

async function chargeOrder(
  services: Services,
  payer: Viewer,
  { id, returnTo }: Parsed<'payOrder'>,
): Promise<Charge | undefined> {
  const opened = await services.transact(async (tx) => {
    const order = await lockForMove(tx, payer, id, 'pay');
    return order && { order, attempt: await openAttempt(tx, termsOf(order, payer)) };
  });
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

async function debitWallet({ transact }: Services, payer: Viewer, { id }: Parsed<'payOrder'>): Promise<undefined> {
  requireWallet(payer);
  await transact(async (tx) => {
    const order = await lockForMove(tx, payer, id, 'pay');
    if (order) await payFromWallet(tx, payer, order);
  });
}

export async function payOrder(
  services: Services,
  payer: Viewer,
  request: Parsed<'payOrder'>,
): Promise<Answer<'payOrder'>> {
  const paymentUrl = await (request.paymentMethod === 'wallet' ? debitWallet : openPaymentPage)(
    services,
    payer,
    request,
  );
  return { order: await getOrder(services, payer, request), paymentUrl };
}
