import { and, eq, inArray } from 'drizzle-orm';
import { invalidField, Refusal } from '@sesafar/contract';
import { cancelRequests, timelineEntries } from '@sesafar/database';
import { allowedActions, isCommitted, transitions, waitsForCancelDecision, type OfferedMove } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { requireRelation } from './audience';
import { isOpenRequestOf } from './cancel-requests';
import { moveOrder } from './move-order';
import { lockOrder, type OrderRow } from './order-rows';
import { getOrder, type OrderView } from './read-orders';

interface Request {
  id: string;
  note: string;
  refundIdr?: number;
}

/** Locks an order that the viewer may move this way now. Gives nothing if the move has already taken effect. */
export async function lockForMove(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  move: OfferedMove,
): Promise<OrderRow | undefined> {
  const order = await lockOrder(tx, id);
  const relation = await requireRelation(tx, viewer, order);
  const cancelRequested = isCommitted(order.status) && (await tx.$count(cancelRequests, isOpenRequestOf(id))) > 0;
  if (waitsForCancelDecision(move, { ...order, cancelRequested }, relation)) throw new Refusal('cancel_requested');
  if (allowedActions(order, relation, tx.now).includes(move)) return order;

  const results = transitions.filter(({ action, by }) => action === move && by.includes(relation)).map(({ to }) => to);
  permit(results.length > 0);
  const repeated = await tx.$count(
    timelineEntries,
    and(eq(timelineEntries.orderId, id), inArray(timelineEntries.status, results)),
  );
  if (!repeated) throw new Refusal('invalid_transition', { status: order.status });
  return undefined;
}

function checkCancellation(order: OrderRow, { note, refundIdr = order.totalIdr }: Request): void {
  if (order.status === 'paid' && refundIdr !== order.totalIdr)
    throw invalidField('refundIdr', 'Before confirmation the refund is in full');
  if (refundIdr > order.totalIdr) throw invalidField('refundIdr', 'Cannot be more than was paid');
  if (isCommitted(order.status) && !note) throw invalidField('note', 'Say why a confirmed order is cancelled');
}

export async function actOnOrder(
  services: Services,
  viewer: Viewer,
  action: Exclude<OfferedMove, 'pay'>,
  request: Request,
): Promise<OrderView> {
  await services.transact(async (tx) => {
    const order = await lockForMove(tx, viewer, request.id, action);
    if (!order) return undefined;
    if (action === 'cancel') checkCancellation(order, request);
    const by = await requireRelation(tx, viewer, order);
    return moveOrder(tx, order, { ...request, action, by, byUserId: viewer.id });
  });
  return getOrder(services, viewer, request);
}
