import { and, eq, inArray, lte } from 'drizzle-orm';
import { Refusal, type ReturnTo } from '@sesafar/contract';
import { inserter, newId, payments, replacer, statement, type Args } from '@sesafar/database';
import { APP_SCHEME, later, newAttempt, SECOND_MS, type PaymentRecord, type PaymentTerms } from '@sesafar/rules';
import { found } from '../../http/records';
import type { Charge } from '../../outside';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { saveWithCommit, type Transaction } from '../../transaction';

const CHECK_EVERY_MS = 30 * SECOND_MS;

export const addPayments = inserter(payments);
export const replacePayments = replacer(payments);

const select = statement((db, { id }: Args<{ id: string }>) => db.select().from(payments).where(eq(payments.id, id)));

export async function readPayment({ db }: Services, id: string): Promise<PaymentRecord> {
  return found(await select(db, { id }));
}

/** For a top-up. An order's lock covers its payments. */
export async function lockPayment(tx: Transaction, id: string): Promise<PaymentRecord> {
  return found(await tx.select().from(payments).where(eq(payments.id, id)).for('no key update'));
}

/** Saves a gateway attempt before the gateway hears of it. */
export function openAttempt(tx: Transaction, terms: PaymentTerms): PaymentRecord {
  const attempt = { ...newAttempt(newId(), terms, tx.now), checkAt: later(tx.now, CHECK_EVERY_MS) };
  saveWithCommit(tx, addPayments([attempt]));
  return attempt;
}

/** For an outcome that pays for no order. */
export function saveOutcome(tx: Transaction, payment: PaymentRecord): void {
  saveWithCommit(tx, replacePayments([payment]));
  markStale(tx, [payment.payerId], 'payments');
}

/** Takes the attempts that are due for a check, and sets their next one so that no other server takes them too. */
export function claimDueAttempts({ db, clock }: Services): Promise<PaymentRecord[]> {
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.checkAt, clock.now()))
    .for('no key update', { skipLocked: true });
  return db
    .update(payments)
    .set({ checkAt: later(clock.now(), CHECK_EVERY_MS) })
    .where(inArray(payments.id, due))
    .returning();
}

export function readOpenAttempts({ db }: Services, orderId: string): Promise<PaymentRecord[]> {
  return db
    .select()
    .from(payments)
    .where(and(eq(payments.orderId, orderId), eq(payments.state, 'open')));
}

interface PaymentPage {
  description: string;
  returnTo: ReturnTo;
  /** The path in the app that the payer comes back to. */
  returnPath: string;
}

/** If the gateway does not answer, the attempt stays open: the charge may exist all the same. */
export async function openCharge(
  { gateway, settings, log }: Services,
  attempt: PaymentRecord,
  page: PaymentPage,
): Promise<Charge> {
  const returnUrl = (page.returnTo === 'app' ? `${APP_SCHEME}:/` : settings.appUrl) + page.returnPath;
  const { id: reference, amountIdr, expiresAt } = attempt;
  try {
    return await gateway.createCharge({ reference, amountIdr, expiresAt, returnUrl, description: page.description });
  } catch (error) {
    log.warn({ error, reference }, 'Creating a gateway charge failed');
    throw new Refusal('gateway_unavailable');
  }
}
