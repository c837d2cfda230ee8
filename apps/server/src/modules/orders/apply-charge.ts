import { id, Refusal, type Parsed } from '@sesafar/contract';
import { DAY_MS, later, succeeded, whyStray, type PaymentRecord } from '@sesafar/rules';
import type { Caller } from '../../http/handler';
import { forEachDue } from '../../jobs/job';
import type { Charge, PaymentGateway } from '../../outside';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { claimDueAttempts, lockPayment, readPayment, saveOutcome } from '../payments/attempts';
import { refundStrayMoney } from '../payments/refunds';
import { creditTopUp } from '../payments/top-up';
import { asPayer, commandOrder } from './command-order';
import { lockOrder, type LockedOrder } from './load-order';

export type ChargeNews = Omit<Charge, 'paymentUrl'>;

// A bank transfer can land after its charge has ended, and that callback may be lost too.
const LAST_CHECK_AFTER_MS = DAY_MS;

async function takeMoney(
  tx: Transaction,
  attempt: PaymentRecord,
  order: LockedOrder | undefined,
  { amountIdr, channel }: ChargeNews,
): Promise<void> {
  const payment = { ...succeeded(attempt, amountIdr, tx.now), channel };
  const stray = whyStray(attempt, amountIdr, order);
  if (stray) refundStrayMoney(tx, payment, stray);
  else if (order) commandOrder(tx, order, { kind: 'receive', payment, ...asPayer(order, payment) });
  else await creditTopUp(tx, payment);
}

/** Records what the gateway says of a charge. News comes twice, late and out of order, so an attempt only moves forward. */
export async function applyCharge(services: Services, charge: ChargeNews): Promise<void> {
  if (charge.state === 'open') return;
  const { orderId } = await readPayment(services, charge.reference);
  await services.transact(async (tx) => {
    const order = orderId ? await lockOrder(tx, orderId) : undefined;
    const attempt =
      order?.payments.find(({ id }) => id === charge.reference) ?? (await lockPayment(tx, charge.reference));
    if (attempt.state === 'succeeded') return;
    if (charge.state === 'succeeded') return takeMoney(tx, attempt, order, charge);

    const ended =
      attempt.state === 'open'
        ? { ...attempt, state: charge.state, channel: charge.channel, settledAt: tx.now }
        : attempt;
    const lastCheck = later(ended.settledAt ?? tx.now, LAST_CHECK_AFTER_MS);
    await saveOutcome(tx, { ...ended, checkAt: lastCheck > tx.now ? lastCheck : null });
  });
}

export async function gatewayCallback(
  services: Services,
  _caller: Caller,
  { payload, headers }: Parsed<'gatewayCallback'>,
): Promise<void> {
  const charge = services.gateway.verifyCallback(payload, headers);
  if (!charge) throw new Refusal('invalid_signature');
  if (!id.safeParse(charge.reference).success) throw new Refusal('not_found');
  await applyCharge(services, charge);
}

/** A charge that the gateway never heard of has expired as well. */
export async function endCharge(
  gateway: PaymentGateway,
  { id: reference, amountIdr }: PaymentRecord,
): Promise<ChargeNews> {
  return (await gateway.expireCharge(reference)) ?? { reference, amountIdr, state: 'expired', channel: null };
}

/** Asks the gateway about attempts, ending the charge of any whose time is up. */
export async function checkDueAttempts(services: Services): Promise<void> {
  const { gateway, clock } = services;
  await forEachDue(services, await claimDueAttempts(services), async (attempt) => {
    const charge = await (attempt.expiresAt <= clock.now()
      ? endCharge(gateway, attempt)
      : gateway.readCharge(attempt.id));
    if (charge) await applyCharge(services, charge);
  });
}
