import { and, eq, inArray, lte } from 'drizzle-orm';
import { Refusal, type PageQuery, type Parsed } from '@sesafar/contract';
import { onlyRow, payments, refunds } from '@sesafar/database';
import { later, MINUTE_MS, type RefundReason } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found, permit } from '../../http/records';
import { markQueuesStale, markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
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
  order: { id: string; title: string },
  amountIdr: number,
): Promise<RefundRow> {
  const payment = onlyRow(
    await tx
      .select()
      .from(payments)
      .where(and(eq(payments.orderId, order.id), eq(payments.applied, true))),
  );
  const owed = { amountIdr, reason: 'order_ended' } as const;
  if (payment.method === 'gateway') return addRefund(tx, payment, owed);
  await postToWallet(tx, { userId: payment.payerId, type: 'refund', amountIdr, orderId: order.id, label: order.title });
  return addRefund(tx, payment, { ...owed, state: 'sent', sentAt: tx.now });
}

export function tellPayer(
  tx: Transaction,
  refund: RefundRow,
  news: 'strayOwed' | 'straySent' | 'needsAccount',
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

export function setRefundAccount(
  { transact }: Services,
  viewer: Viewer,
  { id, ...bankAccount }: Parsed<'setRefundAccount'>,
): Promise<RefundRow> {
  return transact(async (tx) => {
    const refund = await lockRefund(tx, id);
    permit(refund.payerId === viewer.id);
    if (refund.state !== 'needs_account' && refund.state !== 'to_transfer') throw new Refusal('already_decided');
    return changeRefund(tx, refund, { bankAccount, state: 'to_transfer' });
  });
}
