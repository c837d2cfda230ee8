import { and, eq, inArray, lte } from 'drizzle-orm';
import { Refusal, type ReturnTo } from '@sesafar/contract';
import { arg, args, newId, payments, statement } from '@sesafar/database';
import { APP_SCHEME, later, SECOND_MS } from '@sesafar/rules';
import { found } from '../../http/records';
import type { Charge } from '../../outside';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';

export type PaymentRow = typeof payments.$inferSelect;

const CHECK_EVERY_MS = 30 * SECOND_MS;

const outcome = args('state', 'channel', 'receivedIdr', 'applied', 'checkAt', 'settledAt');
const terms = args('id', 'orderId', 'payerId', 'method', 'amountIdr', 'createdAt', 'expiresAt');
const isOpenFor = and(eq(payments.orderId, arg('orderId')), eq(payments.state, 'open'));

const insert = statement((db) => db.insert(payments).values({ ...terms, ...outcome }));
const update = statement((db) =>
  db
    .update(payments)
    .set(outcome)
    .where(eq(payments.id, arg('id'))),
);
const select = statement((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.id, arg('id'))),
);
const selectForUpdate = statement((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.id, arg('id')))
    .for('no key update'),
);
const selectOpen = statement((db) =>
  db
    .select()
    .from(payments)
    .where(and(isOpenFor, eq(payments.payerId, arg('payerId')))),
);
const endOpen = statement((db) =>
  db
    .update(payments)
    .set({ expiresAt: arg('now'), checkAt: arg('now') })
    .where(isOpenFor),
);

export async function readPayment({ db }: Services, id: string): Promise<PaymentRow> {
  return found(await select(db, { id }));
}

export async function lockPayment(tx: Transaction, id: string): Promise<PaymentRow> {
  return found(await selectForUpdate(tx, { id }));
}

export type PaymentTerms = Pick<PaymentRow, 'orderId' | 'payerId' | 'amountIdr' | 'expiresAt'>;

async function addPayment(tx: Transaction, given: PaymentTerms & Partial<PaymentRow>): Promise<PaymentRow> {
  const unsettled = {
    state: 'open',
    channel: null,
    receivedIdr: 0,
    applied: false,
    checkAt: null,
    settledAt: null,
  } as const;
  const payment: PaymentRow = { id: newId(), method: 'gateway', createdAt: tx.now, ...unsettled, ...given };
  await insert(tx, payment);
  return payment;
}

export function recordWalletPayment(tx: Transaction, given: PaymentTerms): Promise<PaymentRow> {
  return addPayment(tx, {
    ...given,
    method: 'wallet',
    state: 'succeeded',
    receivedIdr: given.amountIdr,
    applied: true,
    settledAt: tx.now,
  });
}

/** Saves a gateway attempt before the gateway hears of it. A retry on an order gets the attempt that is still open. */
export async function openAttempt(tx: Transaction, given: PaymentTerms): Promise<PaymentRow> {
  const [open] = given.orderId ? await selectOpen(tx, given) : [];
  return open ?? addPayment(tx, { ...given, checkAt: later(tx.now, CHECK_EVERY_MS) });
}

export async function saveOutcome(tx: Transaction, payment: PaymentRow): Promise<void> {
  await update(tx, payment);
  markStale(tx, [payment.payerId], ['getPayment', 'getOrder']);
}

/** Brings the end of an order's open attempts forward to now, so that the next check expires their charges. */
export async function endAttempts(tx: Transaction, orderId: string): Promise<void> {
  await endOpen(tx, { orderId, now: tx.now });
}

/** Takes the attempts that are due for a check, and sets their next one so that no other server takes them too. */
export function claimDueAttempts({ db, clock }: Services): Promise<PaymentRow[]> {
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

export function readOpenAttempts({ db }: Services, orderId: string): Promise<PaymentRow[]> {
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
  attempt: PaymentRow,
  page: PaymentPage,
): Promise<Charge> {
  const returnUrl = (page.returnTo === 'app' ? `${APP_SCHEME}:/` : settings.appUrl) + page.returnPath;
  const { id: reference, amountIdr, expiresAt } = attempt;
  try {
    return await gateway.createCharge({ reference, amountIdr, expiresAt, returnUrl, description: page.description });
  } catch (error) {
    log.warn({ error, reference }, 'The gateway did not open a charge');
    throw new Refusal('gateway_unavailable');
  }
}
