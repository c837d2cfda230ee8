import { hasAccess, type Parsed } from '@sesafar/contract';
import { HOLD_MINUTES, HOUR_MS, later, MINUTE_MS, type PaymentRecord } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { postTopUp } from '../ledger/wallets';
import { notify } from '../notifications/notify';
import { lockUser } from '../people/users';
import { requireWallet } from '../wallet/read-wallet';
import { openAttempt, openCharge, readPayment, saveOutcome } from './attempts';

// Each top-up is a charge that the gateway is asked about until it ends.
const TOP_UPS: RateLimit = { name: 'top_ups', times: 120, perMs: HOUR_MS };

export async function topUpWallet(
  services: Services,
  viewer: Viewer,
  { amountIdr, returnTo, returnPath }: Parsed<'topUpWallet'>,
): Promise<Answer<'topUpWallet'>> {
  requireWallet(viewer);
  const { id: paymentId } = await services.transactOnce(async (tx) => {
    // An account that closes or turns partner at this moment could never reach the money.
    permit(hasAccess('booker', await lockUser(tx, viewer.id)));
    await countUse(tx, TOP_UPS, viewer.id);
    const expiresAt = later(tx.now, HOLD_MINUTES * MINUTE_MS);
    return openAttempt(tx, { orderId: null, payerId: viewer.id, amountIdr, expiresAt });
  });
  const page = {
    description: words[viewer.language].money.topUp,
    returnTo,
    returnPath: `${returnPath}${returnPath.includes('?') ? '&' : '?'}payment=${paymentId}`,
  };
  const { paymentUrl } = await openCharge(services, await readPayment(services, paymentId), page);
  return { paymentId, paymentUrl };
}

export async function creditTopUp(tx: Transaction, payment: PaymentRecord): Promise<void> {
  saveOutcome(tx, { ...payment, applied: true });
  await postTopUp(tx, payment);
  notify(tx, {
    userIds: [payment.payerId],
    target: '/wallet',
    text: ({ money }) => money.toppedUp(payment.receivedIdr),
  });
}
