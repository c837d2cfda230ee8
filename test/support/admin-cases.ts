import type { Stack } from '../../dev/stack';
import type { Given, Person } from './given';

export const bankAccount = { bankName: 'BSI', accountNo: '7001234567', accountName: 'Siti Rahmawati' };

/** A cancelled order that was paid by bank transfer, whose payer has said where to send the money. */
export async function refundToTransfer(stack: Stack, given: Given, payer?: Person) {
  const { pilgrim, order } = await given.paidOrder({ pilgrim: payer, channel: 'bank_transfer' });
  const { refunds } = await pilgrim.cancelOrder({ id: order.id });
  await stack.advanceClock(0);
  return { pilgrim, order, refund: await pilgrim.setRefundAccount({ id: refunds[0]!.id, ...bankAccount }) };
}
