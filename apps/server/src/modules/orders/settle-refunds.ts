import { isDeepStrictEqual } from 'node:util';
import { Refusal, type Parsed } from '@sesafar/contract';
import { refunds } from '@sesafar/database';
import { isStrayRefund, type Acting, type RefundRecord } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { noteOf, recordAct, type Deed } from '../audit/record-act';
import { notify } from '../notifications/notify';
import {
  claimDueRefunds,
  lockRefund,
  markStraySent,
  nameRefundAccount,
  saveRefund,
  toPayer,
} from '../payments/refunds';
import { BY_SYSTEM, commandOrder } from './command-order';
import { lockOrder, type LockedOrder } from './load-order';

interface Owed {
  refund: RefundRecord;
  /** The order whose money it is. Stray money moves no order. */
  order?: LockedOrder;
}

async function lockOwed(tx: Transaction, id: string): Promise<Owed> {
  const { orderId, reason } = await findById(tx, refunds, id);
  const order = orderId && !isStrayRefund({ reason }) ? await lockOrder(tx, orderId) : undefined;
  return { order, refund: await lockRefund(tx, id) };
}

function markSent(tx: Transaction, { refund, order }: Owed, sender: Acting, transferRef?: string): RefundRecord {
  if (!order) return markStraySent(tx, refund, transferRef);
  const sent = commandOrder(tx, order, { kind: 'send_refund', refundId: refund.id, transferRef, ...sender });
  return found(sent.refunds.filter(({ id }) => id === refund.id));
}

const deedOn = ({ id, payerId, amountIdr }: RefundRecord): Deed => ({ subjectId: id, aboutId: payerId, amountIdr });

/** Asks the gateway for a refund, and records its answer. */
async function askGateway({ gateway, transact }: Services, { id, paymentId, amountIdr }: RefundRecord): Promise<void> {
  const outcome = await gateway.refund({ key: id, reference: paymentId, amountIdr });
  if (outcome === 'pending') return;
  await transact(async (tx) => {
    const owed = await lockOwed(tx, id);
    // An admin may have taken it over while the gateway was being asked, and must not send it again.
    if (outcome === 'sent' && owed.refund.state !== 'sent') markSent(tx, owed, BY_SYSTEM);
    else if (owed.refund.state === 'pending') askForAccount(tx, owed.refund);
  });
}

function askForAccount(tx: Transaction, refund: RefundRecord): RefundRecord {
  notify(tx, toPayer(refund, 'needsAccount'));
  return saveRefund(tx, { ...refund, state: 'needs_account' });
}

export async function sendDueRefunds(services: Services): Promise<void> {
  await forEachDue(services, await claimDueRefunds(services), (refund) => askGateway(services, refund));
}

/** Before an admin settles a refund that is still the gateway's, the gateway gets one more chance to say that it sent it. */
async function refuseIfGatewaySent({ db, gateway }: Services, id: string): Promise<void> {
  const { state, paymentId, amountIdr } = await findById(db, refunds, id);
  if (state !== 'pending') return;
  const outcome = await gateway.refund({ key: id, reference: paymentId, amountIdr }).catch(() => undefined);
  if (outcome === 'sent') throw new Refusal('already_decided', undefined, 'The gateway has sent this refund');
}

export async function takeOverRefund(
  services: Services,
  admin: Viewer,
  { id, bankAccount }: Parsed<'takeOverRefund'>,
): Promise<RefundRecord> {
  await refuseIfGatewaySent(services, id);
  return services.transact(async (tx) => {
    const refund = await lockRefund(tx, id);
    if (refund.state === 'sent') throw new Refusal('already_decided');
    if (!bankAccount && refund.state !== 'pending') return refund;
    const taken = bankAccount
      ? await nameRefundAccount(tx, services.settings, refund, bankAccount)
      : askForAccount(tx, refund);
    const note = noteOf(bankAccount?.bankName, bankAccount?.accountNo, bankAccount?.accountName);
    if (taken !== refund) await recordAct(tx, admin, 'takeOverRefund', { ...deedOn(refund), note });
    return taken;
  });
}

export async function recordRefundTransfer(
  services: Services,
  admin: Viewer,
  { id, transferRef, seenAccount }: Parsed<'recordRefundTransfer'>,
): Promise<RefundRecord> {
  await refuseIfGatewaySent(services, id);
  return services.transact(async (tx) => {
    const { refund } = await lockOwed(tx, id);
    if (refund.transferRef === transferRef) return refund;
    if (refund.state === 'sent') throw new Refusal('already_decided');
    if (seenAccount && refund.bankAccount && !isDeepStrictEqual(seenAccount, refund.bankAccount))
      throw new Refusal('bank_account_changed');
    if (seenAccount) await nameRefundAccount(tx, services.settings, refund, seenAccount);
    await recordAct(tx, admin, 'recordRefundTransfer', { ...deedOn(refund), note: transferRef });
    // Read again, for the account that may just have been named.
    return markSent(tx, await lockOwed(tx, id), { by: 'admin', byUserId: admin.id }, transferRef);
  });
}
