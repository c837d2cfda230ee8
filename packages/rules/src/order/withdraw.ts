import { orderTotalIdr } from '../sales';
import { isCommitted } from '../transitions';
import { cancelQuote, leaversOf, paidForIdr, refundAtFee } from './cancel-quote';
import { amendRequest, readLeavers } from './cancel-request';
import { addEvent, amend, type Deciding } from './change';
import { invalidInput, type OrderActOf, type OrderRefusal } from './command';
import { endWithRefund } from './end';
import { whyNotWithdraw } from './permission';
import { openRequestOf, type OrderRecord } from './record';
import { giveBack } from './refund';

/** A request fixes the fee only of those whom it names. */
function usualFeeIdr({ order, now }: Deciding, leavers: string[] | null): number {
  const asked = openRequestOf(order)?.travellerIds;
  const isFixed = !asked || leavers?.every((id) => asked.includes(id));
  const quoted = isFixed ? order : { ...order, cancelRequests: [] };
  return cancelQuote(quoted, leavers?.length ?? order.quantity, now)?.feeIdr ?? 0;
}

/** An open request ends once all whom it names have left. Otherwise it stands for the rest. */
function settleRequest(change: Deciding, before: OrderRecord): void {
  const request = openRequestOf(before);
  if (!request) return;
  const [asked, left] = [leaversOf(before, request), leaversOf(change.order, request)];
  if (left === 0) amendRequest(change, { state: 'approved', decidedAt: change.now });
  else if (request.feeIdr) amendRequest(change, { feeIdr: Math.floor((request.feeIdr * left) / asked) });
}

export function withdraw(change: Deciding, { note, ...asked }: OrderActOf<'withdraw'>): OrderRefusal | undefined {
  const { order, by } = change;
  const refusal = whyNotWithdraw(order, by);
  if (refusal?.code === 'forbidden') return refusal;
  const travellerIds = readLeavers(order, asked.travellerIds);
  if (travellerIds && 'code' in travellerIds) return travellerIds;
  const isDone = travellerIds ? travellerIds.length === 0 : order.events.some(({ kind }) => kind === 'cancel');
  if (isDone) return undefined;
  if (refusal) return refusal;

  const leaving = leaversOf(order, { travellerIds });
  const feeIdr = asked.feeIdr ?? usualFeeIdr(change, travellerIds);
  if (feeIdr > 0 && !isCommitted(order.status)) return invalidInput('feeIdr', 'Before confirmation there is no fee');
  if (feeIdr > paidForIdr(order, leaving)) return invalidInput('feeIdr', 'Cannot be more than was paid for them');
  const amountIdr = refundAtFee(order, leaving, feeIdr);
  if (!travellerIds) return endWithRefund(change, { kind: 'cancel', note }, amountIdr);

  const quantity = order.quantity - leaving;
  amend(change, {
    quantity,
    totalIdr: orderTotalIdr(order.priceIdr, quantity),
    feesIdr: order.feesIdr + feeIdr,
    travellers: order.travellers.map((each) =>
      travellerIds.includes(each.travellerId) ? { ...each, state: 'withdrawn', seatSlotId: null } : each,
    ),
  });
  change.seats -= leaving;
  addEvent(change, 'withdraw', { note, data: { travellerIds, feeIdr, amountIdr } });
  giveBack(change, amountIdr, 'withdrawal');
  settleRequest(change, order);
  return undefined;
}
