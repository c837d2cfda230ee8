import { and, desc, eq, gt, isNull, ne } from 'drizzle-orm';
import { hasAccess, Refusal, type Parsed } from '@sesafar/contract';
import { payments } from '@sesafar/database';
import { DAY_MS, DEFAULT_PAGE_SIZE, HOLD_MINUTES, HOUR_MS, later, MINUTE_MS, type PaymentRecord } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { postTopUp } from '../ledger/wallets';
import { notify } from '../notifications/notify';
import { lockUser } from '../people/users';
import { requireWallet } from '../wallet/read-wallet';
import { openAttempt, openCharge, readPayment, saveOutcome } from './attempts';

// Each top-up is a charge that the gateway is asked about until it ends.
const TOP_UPS: RateLimit = { name: 'top_ups', times: 120, perMs: HOUR_MS };

async function openTopUpPage(
  services: Services,
  { language }: Viewer,
  attempt: PaymentRecord,
  { returnTo, returnPath }: Omit<Parsed<'topUpWallet'>, 'amountIdr'>,
): Promise<Answer<'topUpWallet'>> {
  const { paymentUrl } = await openCharge(services, attempt, {
    description: words[language].money.topUp,
    returnTo,
    returnPath: `${returnPath}${returnPath.includes('?') ? '&' : '?'}payment=${attempt.id}`,
  });
  return { paymentId: attempt.id, paymentUrl };
}

export async function topUpWallet(
  services: Services,
  viewer: Viewer,
  { amountIdr, ...back }: Parsed<'topUpWallet'>,
): Promise<Answer<'topUpWallet'>> {
  requireWallet(viewer);
  const { id: paymentId } = await services.transactOnce(async (tx) => {
    // An account that closes or turns partner at this moment could never reach the money.
    permit(hasAccess('booker', await lockUser(tx, viewer.id)));
    await countUse(tx, TOP_UPS, viewer.id);
    const expiresAt = later(tx.now, HOLD_MINUTES * MINUTE_MS);
    return openAttempt(tx, { orderId: null, payerId: viewer.id, amountIdr, expiresAt });
  });
  return openTopUpPage(services, viewer, await readPayment(services, paymentId), back);
}

export async function resumeTopUp(
  services: Services,
  viewer: Viewer,
  { id, returnTo }: Parsed<'resumeTopUp'>,
): Promise<Answer<'resumeTopUp'>> {
  const attempt = await readPayment(services, id);
  permit(attempt.payerId === viewer.id && !attempt.orderId);
  requireWallet(viewer);
  if (attempt.state !== 'open') throw new Refusal('already_decided');
  return openTopUpPage(services, viewer, attempt, { returnTo, returnPath: '/wallet' });
}

export async function listTopUps({ db, clock }: Services, viewer: Viewer): Promise<Answer<'listTopUps'>> {
  const { payerId, orderId, state, createdAt } = payments;
  const unfinished = and(
    eq(payerId, viewer.id),
    isNull(orderId),
    ne(state, 'succeeded'),
    gt(createdAt, later(clock.now(), -DAY_MS)),
  );
  const items = await db.select().from(payments).where(unfinished).orderBy(desc(payments.id)).limit(DEFAULT_PAGE_SIZE);
  return { items, nextCursor: null };
}

export async function creditTopUp(tx: Transaction, payment: PaymentRecord): Promise<void> {
  saveOutcome(tx, { ...payment, applied: true });
  await postTopUp(tx, payment);
  markStaleForAdmins(tx, 'wallet');
  notify(tx, {
    userIds: [payment.payerId],
    target: '/wallet',
    text: ({ money }) => money.toppedUp(payment.receivedIdr),
  });
}
