import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { Refusal, type BankAccount, type PageQuery, type Parsed } from '@sesafar/contract';
import { onlyRow, payments, refunds } from '@sesafar/database';
import { later, MINUTE_MS, type RefundReason } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found, permit } from '../../http/records';
import { markQueuesStale, markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { Transaction } from '../../transaction';
import { alertOwner } from '../notifications/alert';
import { notify } from '../notifications/notify';
import { readUser } from '../people/users';
import { postToWallet } from '../wallet/ledger';
import type { PaymentRow } from './attempts';

export type RefundRow = typeof refunds.$inferSelect;

const RETRY_EVERY_MS = MINUTE_MS;

async function addRefund(
  tx: Transaction,
  payment: PaymentRow,
  owed: Pick<RefundRow, 'amountIdr' | 'reason'> & Partial<RefundRow>,
): Promise<RefundRow> {
  const { id: paymentId, orderId, payerId, method } = payment;
  markStale(tx, [payerId], ['listRefunds']);
  return onlyRow(
    await tx
      .insert(refunds)
      .values({ paymentId, orderId, payerId, method, createdAt: tx.now, retryAt: tx.now, ...owed })
      .returning(),
  );
}

/** Gives back what paid for an order. A wallet has it at once, and the gateway is asked after the commit. */
export async function refundOrder(
  tx: Transaction,
  order: { id: string; userId: string; title: string },
  amountIdr: number,
): Promise<RefundRow> {
  const payment = onlyRow(
    await tx
      .select()
      .from(payments)
      .where(and(eq(payments.orderId, order.id), eq(payments.applied, true))),
  );
  const toWallet = payment.method === 'wallet';
  if (toWallet)
    await postToWallet(tx, {
      userId: payment.payerId,
      type: 'refund',
      amountIdr,
      orderId: order.id,
      label: order.title,
    });
  const sent = toWallet && ({ state: 'sent', sentAt: tx.now } as const);
  const refund = await addRefund(tx, payment, { amountIdr, reason: 'order_ended', ...sent });
  // The pilgrim hears of it with the order. Any other payer may no longer follow that.
  if (refund.payerId !== order.userId) await tellPayer(tx, refund, toWallet ? 'refundSent' : 'refundOwed');
  return refund;
}

export function tellPayer(
  tx: Transaction,
  refund: RefundRow,
  news: 'strayOwed' | 'refundOwed' | 'refundSent' | 'needsAccount',
): Promise<void> {
  return notify(tx, {
    userIds: [refund.payerId],
    target: '/refunds',
    urgent: true,
    text: ({ money }) => money[news](refund.amountIdr),
  });
}

export async function refundStrayMoney(tx: Transaction, payment: PaymentRow, reason: RefundReason): Promise<void> {
  await tellPayer(tx, await addRefund(tx, payment, { amountIdr: payment.receivedIdr, reason }), 'strayOwed');
  markQueuesStale(tx);
}

export async function lockRefund(tx: Transaction, id: string): Promise<RefundRow> {
  return found(await tx.select().from(refunds).where(eq(refunds.id, id)).for('no key update'));
}

export async function changeRefund(
  tx: Transaction,
  refund: RefundRow,
  changes: Partial<RefundRow>,
): Promise<RefundRow> {
  markStale(tx, [refund.payerId], ['listRefunds', 'getOrder']);
  markQueuesStale(tx);
  return onlyRow(await tx.update(refunds).set(changes).where(eq(refunds.id, refund.id)).returning());
}

/** Takes the refunds that the gateway should be asked for, and sets their next try so that no other server takes them too. */
export function claimDueRefunds({ db, clock }: Services): Promise<RefundRow[]> {
  const due = db
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(eq(refunds.state, 'pending'), lte(refunds.retryAt, clock.now())))
    .for('no key update', { skipLocked: true });
  return db
    .update(refunds)
    .set({ retryAt: later(clock.now(), RETRY_EVERY_MS) })
    .where(inArray(refunds.id, due))
    .returning();
}

export function listRefunds({ db }: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listRefunds'>> {
  return selectPage(db.select().from(refunds), { by: [refunds.id], where: eq(refunds.payerId, viewer.id) }, page);
}

export async function nameRefundAccount(
  tx: Transaction,
  settings: Settings,
  refund: RefundRow,
  bankAccount: BankAccount,
): Promise<RefundRow> {
  if (isDeepStrictEqual(bankAccount, refund.bankAccount)) return refund;
  const payer = await readUser(tx, refund.payerId);
  await alertOwner(tx, settings, payer, (alerts) =>
    alerts.refundAccount(refund.amountIdr, bankAccount.accountNo.slice(-4)),
  );
  return changeRefund(tx, refund, { bankAccount, state: 'to_transfer' });
}

export function setRefundAccount(
  { transact, settings }: Services,
  viewer: Viewer,
  { id, ...bankAccount }: Parsed<'setRefundAccount'>,
): Promise<RefundRow> {
  return transact(async (tx) => {
    const refund = await lockRefund(tx, id);
    permit(refund.payerId === viewer.id);
    if (refund.state !== 'needs_account' && refund.state !== 'to_transfer') throw new Refusal('already_decided');
    return nameRefundAccount(tx, settings, refund, bankAccount);
  });
}
