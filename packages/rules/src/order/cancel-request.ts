import { cancelQuote, leaversOf } from './cancel-quote';
import { addEvent, amend, withRecord, type Deciding } from './change';
import { invalidInput, type OrderActOf, type OrderRefusal } from './command';
import { openRequestOf, stillGoing, type CancelRequestRecord, type OrderRecord } from './record';

/** Those of the named who still travel, or null if that is everyone. */
export function readLeavers(order: OrderRecord, named: string[] | undefined): string[] | null | OrderRefusal {
  if (!named) return null;
  if (!named.every((id) => order.travellers.some(({ travellerId }) => travellerId === id)))
    return invalidInput('travellerIds', 'Names someone who is not on this order');
  const going = stillGoing(order).map(({ travellerId }) => travellerId);
  const leavers = going.filter((id) => named.includes(id));
  if (leavers.length === going.length) return null;
  return order.unit === 'person'
    ? leavers
    : invalidInput('travellerIds', 'Only an order priced per person can lose a traveller');
}

export function requestCancel(change: Deciding, asked: OrderActOf<'request_cancel'>): OrderRefusal | undefined {
  const { order, byUserId: askerId, now: createdAt, newId } = change;
  const travellerIds = readLeavers(order, asked.travellerIds);
  if (travellerIds && 'code' in travellerIds) return travellerIds;
  if (travellerIds?.length === 0) return { code: 'already_decided' };
  const open = openRequestOf(order);
  // A second tap is no fault, but a request for other people must not seem to have been taken.
  if (open) return String(open.travellerIds) === String(travellerIds) ? undefined : { code: 'cancel_requested' };

  const feeIdr = cancelQuote(order, leaversOf(order, { travellerIds }), createdAt)?.feeIdr ?? null;
  const undecided = { state: 'open', answer: '', decidedAt: null } as const;
  const said = { askerId, travellerIds, reason: asked.note, letterKey: asked.letterKey ?? null };
  const request = { ...undecided, ...said, id: newId(), orderId: order.id, feeIdr, createdAt };
  amend(change, { cancelRequests: [...order.cancelRequests, request] });
  addEvent(change, 'request_cancel', { data: { requestId: request.id, travellerIds: travellerIds ?? undefined } });
  return undefined;
}

export function amendRequest(change: Deciding, fields: Partial<CancelRequestRecord>): void {
  const { order } = change;
  const open = openRequestOf(order);
  if (open) amend(change, { cancelRequests: withRecord(order.cancelRequests, { ...open, ...fields }) });
}

export function declineCancel(change: Deciding, answer: string): OrderRefusal | undefined {
  if (change.by !== 'admin') return { code: 'forbidden' };
  const open = openRequestOf(change.order);
  if (!open) return { code: 'already_decided' };
  amendRequest(change, { state: 'declined', answer, decidedAt: change.now });
  addEvent(change, 'decline_cancel', { data: { requestId: open.id } });
  return undefined;
}
