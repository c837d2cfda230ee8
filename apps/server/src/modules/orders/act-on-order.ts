import type { Parsed, RouteName } from '@sesafar/contract';
import { keptIdr, type OrderAct, type OrderRelation } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct, type Deed } from '../audit/record-act';
import { addReview } from '../catalog/reviews';
import { requireRelation } from './audience';
import { commandOrder } from './command-order';
import { lockOrder, type LockedOrder, type OrderRow } from './load-order';
import { getOrder } from './read-orders';
import { showOrder, type OrderView } from './show-order';

/** The acts that an admin may make too, each with its name in the audit trail. */
const auditedAs: Partial<Record<OrderAct['kind'], RouteName>> = {
  accept: 'acceptOrder',
  reject: 'rejectOrder',
  start: 'startOrder',
  complete: 'completeOrder',
  cancel: 'cancelOrder',
  decline_cancel: 'declineCancellation',
  accept_traveller: 'acceptTravellerChange',
};

export const deedOnOrder = ({ id, userId, code }: Pick<OrderRow, 'id' | 'userId' | 'code'>): Deed => ({
  subjectId: id,
  aboutId: userId,
  label: code,
});

export async function actAs(
  tx: Transaction,
  viewer: Viewer,
  before: LockedOrder,
  act: OrderAct,
): Promise<{ order: LockedOrder; by: OrderRelation }> {
  const by = await requireRelation(tx, viewer, before);
  const order = commandOrder(tx, before, { ...act, by, byUserId: viewer.id });
  const action = auditedAs[act.kind];
  if (action && order !== before) {
    await recordAct(tx, viewer, action, {
      ...deedOnOrder(order),
      note: 'note' in act ? act.note : undefined,
      amountIdr: act.kind === 'cancel' && order.paidAt ? keptIdr(before) - keptIdr(order) : undefined,
    });
  }
  return { order, by };
}

export function actOnOrder({ transact }: Services, viewer: Viewer, id: string, act: OrderAct): Promise<OrderView> {
  return transact(async (tx) => {
    const { order, by } = await actAs(tx, viewer, await lockOrder(tx, id), act);
    return showOrder(order, viewer, by, tx.now);
  });
}

export async function requestCancellation(
  services: Services,
  viewer: Viewer,
  { id, reason }: Parsed<'requestCancellation'>,
): Promise<OrderView> {
  await services.transactOnce(async (tx) => {
    await actAs(tx, viewer, await lockOrder(tx, id), { kind: 'request_cancel', note: reason });
  });
  return getOrder(services, viewer, { id });
}

export async function reviewOrder(
  services: Services,
  viewer: Viewer,
  { id, stars, text }: Parsed<'reviewOrder'>,
): Promise<OrderView> {
  await services.transactOnce(async (tx) => {
    const { order } = await actAs(tx, viewer, await lockOrder(tx, id), { kind: 'review' });
    await addReview(tx, { orderId: id, offeringId: order.offeringId, userId: viewer.id, stars, text });
  });
  return getOrder(services, viewer, { id });
}
