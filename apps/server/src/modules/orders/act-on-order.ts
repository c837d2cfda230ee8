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
  withdraw: 'withdrawTravellers',
  credit: 'refundOrder',
  remind_due: 'remindOrder',
  extend: 'extendOrder',
  decline_cancel: 'declineCancellation',
  accept_traveller: 'acceptTravellerChange',
};

const GIVE_BACK = new Set<OrderAct['kind']>(['cancel', 'withdraw', 'credit']);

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
      amountIdr: GIVE_BACK.has(act.kind) && order.paidAt ? keptIdr(before) - keptIdr(order) : undefined,
    });
  }
  return { order, by };
}

/** Answers from memory. A repeat of a request with an `Idempotency-Key` gets the order as it now stands. */
export async function changeOrderOnce(
  services: Services,
  viewer: Viewer,
  work: (tx: Transaction) => Promise<{ order: LockedOrder; by: OrderRelation }>,
): Promise<OrderView> {
  let shown: OrderView | undefined;
  const made = await services.transactOnce(async (tx) => {
    const { order, by } = await work(tx);
    shown = showOrder(order, viewer, by, tx.now);
    return shown;
  });
  return shown && made === shown ? shown : getOrder(services, viewer, made);
}

export function actOnOrder(services: Services, viewer: Viewer, id: string, act: OrderAct): Promise<OrderView> {
  return changeOrderOnce(services, viewer, async (tx) => actAs(tx, viewer, await lockOrder(tx, id), act));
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
