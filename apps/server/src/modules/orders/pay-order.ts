import type { Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { readBalance } from '../ledger/wallets';
import { requireWallet } from '../wallet/read-wallet';
import { actAs, changeOrderOnce } from './act-on-order';
import { lockOrder } from './load-order';
import { openPaymentPage } from './open-payment-page';
import { getOrder } from './read-orders';

export async function payOrder(
  services: Services,
  payer: Viewer,
  request: Parsed<'payOrder'>,
): Promise<Answer<'payOrder'>> {
  const { id, amountIdr, paymentMethod } = request;
  if (paymentMethod === 'gateway') {
    const page = await openPaymentPage(services, payer, request);
    return { ...page, order: await getOrder(services, payer, request) };
  }
  requireWallet(payer);
  const order = await changeOrderOnce(services, payer, async (tx) => {
    const before = await lockOrder(tx, id);
    return actAs(tx, payer, before, { kind: 'pay', amountIdr, walletIdr: await readBalance(tx, payer.id) });
  });
  return { order };
}
