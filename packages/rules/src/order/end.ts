import { isCommitted } from '../transitions';
import { keptIdr } from './balance';
import { cancelQuote, refundAtFee } from './cancel-quote';
import { amendRequest } from './cancel-request';
import { amend, move, type Deciding } from './change';
import { invalidInput, type OrderActOf, type OrderRefusal } from './command';
import { openRequestOf } from './record';
import { giveBack, markRefundedOnceSent } from './refund';
import { passOnKept } from './transfers';

function wrapUp(change: Deciding): undefined {
  const { status, travellers } = change.order;
  amendRequest(change, { state: status === 'completed' ? 'declined' : 'approved', decidedAt: change.now });
  // They can be booked on this slot again.
  amend(change, { travellers: travellers.map((each) => (each.seatSlotId ? { ...each, seatSlotId: null } : each)) });
  passOnKept(change);
}

export function complete(change: Deciding, note?: string): undefined {
  move(change, 'complete', { note });
  wrapUp(change);
}

type Ending = OrderActOf<'cancel' | 'reject'>;

/** Whatever it still keeps afterwards is its fees. */
export function endWithRefund(change: Deciding, { kind, note, reason }: Ending, refundIdr: number): undefined {
  amend(change, { feesIdr: keptIdr(change.order) - refundIdr });
  move(change, kind, { note, reason, data: { amountIdr: refundIdr } });
  change.seats -= change.order.quantity;
  giveBack(change, refundIdr, 'order_ended');
  markRefundedOnceSent(change);
  wrapUp(change);
}

/** A fee is charged only where the buyer asked to cancel. */
function usualRefundIdr({ order, now }: Deciding): number {
  const quote = openRequestOf(order)?.travellerIds === null ? cancelQuote(order, order.quantity, now) : undefined;
  return refundAtFee(order, order.quantity, quote?.feeIdr ?? 0);
}

export function endEarly(change: Deciding, ending: Ending): OrderRefusal | undefined {
  const { status } = change.order;
  const paidIdr = keptIdr(change.order);
  const refundIdr = status === 'awaiting_payment' ? 0 : (ending.refundIdr ?? usualRefundIdr(change));
  if (status === 'paid' && refundIdr !== paidIdr)
    return invalidInput('refundIdr', 'Before confirmation the refund is in full');
  if (refundIdr > paidIdr) return invalidInput('refundIdr', 'Cannot be more than was paid');
  if (isCommitted(status) && !ending.note) return invalidInput('note', 'Say why a confirmed order is cancelled');
  return endWithRefund(change, ending, refundIdr);
}
