import { isDeepStrictEqual } from 'node:util';
import { Refusal, type Parsed } from '@sesafar/contract';
import { refunds } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { findById } from '../../http/records';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import {
  changeRefund,
  claimDueRefunds,
  lockRefund,
  nameRefundAccount,
  tellPayer,
  type RefundRow,
} from '../payments/refunds';
import { moveOrder } from './move-order';
import { lockOrder, type OrderRow } from './order-rows';

interface Owed {
  refund: RefundRow;
  /** The order that becomes `refunded`. Stray money moves no order. */
  order?: OrderRow;
}

async function lockOwed(tx: Transaction, id: string): Promise<Owed> {
  const { orderId, reason } = await findById(tx, refunds, id);
  const order = orderId && reason === 'order_ended' ? await lockOrder(tx, orderId) : undefined;
  return { order, refund: await lockRefund(tx, id) };
}

async function markSent(tx: Transaction, { refund, order }: Owed, transferRef?: string): Promise<RefundRow> {
  if (order) await moveOrder(tx, order, { action: 'refund', by: 'system' });
  if (refund.payerId !== order?.userId) await tellPayer(tx, refund, 'refundSent');
  return changeRefund(tx, refund, { state: 'sent', sentAt: tx.now, transferRef });
}

/** Asks the gateway for a refund, and records its answer. */
async function askGateway({ gateway, transact }: Services, { id, paymentId, amountIdr }: RefundRow): Promise<void> {
  const outcome = await gateway.refund({ key: id, reference: paymentId, amountIdr });
  if (outcome === 'pending') return;
  await transact(async (tx) => {
    const owed = await lockOwed(tx, id);
    // An admin may have taken it over while the gateway was being asked, and must not send it again.
    if (outcome === 'sent' && owed.refund.state !== 'sent') await markSent(tx, owed);
    else if (owed.refund.state === 'pending') await askForAccount(tx, owed.refund);
  });
}

async function askForAccount(tx: Transaction, refund: RefundRow): Promise<RefundRow> {
  await tellPayer(tx, refund, 'needsAccount');
  return changeRefund(tx, refund, { state: 'needs_account' });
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
  _admin: Viewer,
  { id, bankAccount }: Parsed<'takeOverRefund'>,
): Promise<RefundRow> {
  await refuseIfGatewaySent(services, id);
  return services.transact(async (tx) => {
    const refund = await lockRefund(tx, id);
    if (refund.state === 'sent') throw new Refusal('already_decided');
    if (!bankAccount) return refund.state === 'pending' ? askForAccount(tx, refund) : refund;
    return nameRefundAccount(tx, services.settings, refund, bankAccount);
  });
}

export async function recordRefundTransfer(
  services: Services,
  _admin: Viewer,
  { id, transferRef, seenAccount }: Parsed<'recordRefundTransfer'>,
): Promise<RefundRow> {
  await refuseIfGatewaySent(services, id);
  return services.transact(async (tx) => {
    const owed = await lockOwed(tx, id);
    const { refund } = owed;
    if (refund.transferRef === transferRef) return refund;
    if (refund.state === 'sent') throw new Refusal('already_decided');
    if (seenAccount && !refund.bankAccount) await nameRefundAccount(tx, services.settings, refund, seenAccount);
    else if (seenAccount && !isDeepStrictEqual(seenAccount, refund.bankAccount))
      throw new Refusal('bank_account_changed');
    return markSent(tx, owed, transferRef);
  });
}
