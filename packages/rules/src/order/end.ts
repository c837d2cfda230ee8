import { isCommitted } from '../transitions';
import type { EndReason } from '../vocabulary';
import { addEvent, amend, move, withRecord, type Deciding } from './change';
import { invalidInput, type OrderRefusal } from './command';
import { giveBack, keptIdr, passOnKept } from './money';
import { openRequestOf, type CancelRequestRecord } from './record';

export function requestCancel(change: Deciding, reason: string): undefined {
  const { order, byUserId: askerId, now: createdAt, newId } = change;
  const undecided = { state: 'open', answer: '', decidedAt: null } as const;
  const request = { ...undecided, id: newId(), orderId: order.id, askerId, reason, createdAt };
  amend(change, { cancelRequests: [...order.cancelRequests, request] });
  addEvent(change, 'request_cancel', { data: { requestId: request.id } });
}

function answerRequest(change: Deciding, decision: Partial<CancelRequestRecord>): void {
  const { order, now: decidedAt } = change;
  const open = openRequestOf(order);
  if (open) amend(change, { cancelRequests: withRecord(order.cancelRequests, { ...open, ...decision, decidedAt }) });
}

export function declineCancel(change: Deciding, answer: string): OrderRefusal | undefined {
  if (change.by !== 'admin') return { code: 'forbidden' };
  const open = openRequestOf(change.order);
  if (!open) return { code: 'already_decided' };
  answerRequest(change, { state: 'declined', answer });
  addEvent(change, 'decline_cancel', { data: { requestId: open.id } });
  return undefined;
}

function wrapUp(change: Deciding): undefined {
  const { status, travellers } = change.order;
  answerRequest(change, { state: status === 'completed' ? 'declined' : 'approved' });
  // They can be booked on this slot again.
  amend(change, { travellers: travellers.map((each) => (each.seatSlotId ? { ...each, seatSlotId: null } : each)) });
  passOnKept(change);
}

export function complete(change: Deciding, note?: string): undefined {
  move(change, 'complete', { note });
  wrapUp(change);
}

interface Ending {
  kind: 'cancel' | 'reject';
  note?: string;
  reason?: EndReason;
  /** All that was paid, unless an admin says otherwise. */
  refundIdr?: number;
}

export function endEarly(change: Deciding, { kind, note, reason, ...asked }: Ending): OrderRefusal | undefined {
  const { status, quantity } = change.order;
  const paidIdr = keptIdr(change.order);
  const refundIdr = status === 'awaiting_payment' ? 0 : (asked.refundIdr ?? paidIdr);
  if (status === 'paid' && refundIdr !== paidIdr)
    return invalidInput('refundIdr', 'Before confirmation the refund is in full');
  if (refundIdr > paidIdr) return invalidInput('refundIdr', 'Cannot be more than was paid');
  if (isCommitted(status) && !note) return invalidInput('note', 'Say why a confirmed order is cancelled');

  move(change, kind, { note, reason });
  change.seats -= quantity;
  giveBack(change, refundIdr);
  return wrapUp(change);
}
