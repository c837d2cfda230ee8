import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { refunds } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { found } from '../../http/records';
import { forEachDue } from '../../jobs/job';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { changeRefund, claimDueRefunds, lockRefund, tellPayer, type RefundRow } from '../payments/refunds';
import { moveOrder } from './move-order';
import { lockOrder, type OrderRow } from './order-rows';

interface Owed {
  refund: RefundRow;
  /** The order that becomes `refunded`. Stray money moves no order. */
  order?: OrderRow;
}

async function lockOwed(tx: Transaction, id: string): Promise<Owed> {
  const { orderId, reason } = found(await tx.select().from(refunds).where(eq(refunds.id, id)));
  const order = orderId && reason === 'order_ended' ? await lockOrder(tx, orderId) : undefined;
  return { order, refund: await lockRefund(tx, id) };
}

async function markSent(tx: Transaction, { refund, order }: Owed, transferRef?: string): Promise<RefundRow> {
  if (order) await moveOrder(tx, order, { action: 'refund', by: 'system' });
  else await tellPayer(tx, refund, 'straySent');
  return changeRefund(tx, refund, { state: 'sent', sentAt: tx.now, transferRef });
}

export async function sendDueRefunds(services: Services): Promise<void> {
  await forEachDue(services, await claimDueRefunds(services), async ({ id, paymentId, amountIdr }) => {
    const outcome = await services.gateway.refund({ key: id, reference: paymentId, amountIdr });
    if (outcome === 'pending') return;
    await services.transact(async (tx) => {
      const owed = await lockOwed(tx, id);
      if (owed.refund.state !== 'pending') return;
      if (outcome === 'sent') await markSent(tx, owed);
      else await tellPayer(tx, await changeRefund(tx, owed.refund, { state: 'needs_account' }), 'needsAccount');
    });
  });
}

export function recordRefundTransfer(
  { transact }: Services,
  _admin: Viewer,
  { id, transferRef, seenAccount }: Parsed<'recordRefundTransfer'>,
): Promise<RefundRow> {
  return transact(async (tx) => {
    const owed = await lockOwed(tx, id);
    if (owed.refund.transferRef === transferRef) return owed.refund;
    if (owed.refund.state !== 'to_transfer') throw new Refusal('already_decided');
    if (seenAccount && !isDeepStrictEqual(seenAccount, owed.refund.bankAccount))
      throw new Refusal('bank_account_changed');
    return markSent(tx, owed, transferRef);
  });
}
