import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { Refusal, type BankAccount, type PageQuery, type Parsed } from '@sesafar/contract';
import { inserter, newId, refunds, replacer } from '@sesafar/database';
import {
  later,
  MINUTE_MS,
  newRefund,
  sentRefund,
  type PaymentRecord,
  type RefundReason,
  type RefundRecord,
} from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found, permit } from '../../http/records';
import { markStale, markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { saveWithCommit, type Transaction } from '../../transaction';
import { postTransfers } from '../ledger/transfers';
import { alertOwner } from '../notifications/alert';
import { notify, type Notice } from '../notifications/notify';
import { readUser } from '../people/users';
import { saveOutcome } from './attempts';

const RETRY_EVERY_MS = MINUTE_MS;

export const addRefunds = inserter(refunds);
export const replaceRefunds = replacer(refunds);

export function toPayer(
  refund: RefundRecord,
  news: 'strayOwed' | 'refundOwed' | 'partOwed' | 'excessOwed' | 'refundSent' | 'needsAccount',
): Notice {
  return {
    userIds: [refund.payerId],
    target: '/refunds',
    urgent: true,
    text: ({ money }) => money[news](refund.amountIdr),
  };
}

export function markRefundStale(tx: Transaction, { payerId }: RefundRecord): void {
  markStale(tx, [payerId], 'refunds');
  markStaleForAdmins(tx, 'refunds');
}

/** Records money that paid for nothing, and owes all of it back. */
export function refundStrayMoney(tx: Transaction, payment: PaymentRecord, reason: RefundReason): void {
  const { id, receivedIdr: amountIdr } = payment;
  const refund = newRefund(payment, { id: newId(), amountIdr, reason }, tx.now);
  saveOutcome(tx, payment);
  saveWithCommit(tx, addRefunds([refund]));
  postTransfers(tx, { kind: 'payment', causeId: id, from: 'gateway', to: 'refunds', amountIdr, gatewayRef: id });
  notify(tx, toPayer(refund, 'strayOwed'));
  markRefundStale(tx, refund);
}

export async function lockRefund(tx: Transaction, id: string): Promise<RefundRecord> {
  return found(await tx.select().from(refunds).where(eq(refunds.id, id)).for('no key update'));
}

export function saveRefund(tx: Transaction, refund: RefundRecord): RefundRecord {
  saveWithCommit(tx, replaceRefunds([refund]));
  markRefundStale(tx, refund);
  return refund;
}

export function markStraySent(tx: Transaction, owed: RefundRecord, transferRef?: string): RefundRecord {
  const { refund, transfer } = sentRefund(owed, tx.now, transferRef);
  postTransfers(tx, transfer);
  notify(tx, toPayer(refund, 'refundSent'));
  return saveRefund(tx, refund);
}

/** Takes the refunds that the gateway should be asked for, and sets their next try so that no other server takes them too. */
export function claimDueRefunds({ db, clock }: Services): Promise<RefundRecord[]> {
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
  refund: RefundRecord,
  bankAccount: BankAccount,
): Promise<RefundRecord> {
  if (isDeepStrictEqual(bankAccount, refund.bankAccount)) return refund;
  const payer = await readUser(tx, refund.payerId);
  await alertOwner(tx, settings, payer, (alerts) =>
    alerts.refundAccount(refund.amountIdr, bankAccount.accountNo.slice(-4)),
  );
  return saveRefund(tx, { ...refund, bankAccount, state: 'to_transfer' });
}

export function setRefundAccount(
  { transact, settings }: Services,
  viewer: Viewer,
  { id, ...bankAccount }: Parsed<'setRefundAccount'>,
): Promise<RefundRecord> {
  return transact(async (tx) => {
    const refund = await lockRefund(tx, id);
    permit(refund.payerId === viewer.id);
    if (refund.state !== 'needs_account' && refund.state !== 'to_transfer') throw new Refusal('already_decided');
    return nameRefundAccount(tx, settings, refund, bankAccount);
  });
}
