import { Refusal, type Parsed } from '@sesafar/contract';
import { allowedActions, isBuyer } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { addReview } from '../catalog/reviews';
import { markOrderStale, requireRelation } from './audience';
import { lockOrder } from './order-rows';
import { getOrder, type OrderView } from './read-orders';

export async function reviewOrder(
  services: Services,
  viewer: Viewer,
  { id, stars, text }: Parsed<'reviewOrder'>,
): Promise<OrderView> {
  await services.transactOnce(async (tx) => {
    const order = await lockOrder(tx, id);
    const relation = await requireRelation(tx, viewer, order);
    permit(isBuyer(relation));
    if (!allowedActions(order, relation, tx.now).includes('review'))
      throw new Refusal('invalid_transition', { status: order.status });
    await addReview(tx, { orderId: id, offeringId: order.offeringId, userId: viewer.id, stars, text });
    await markOrderStale(tx, order);
  });
  return getOrder(services, viewer, { id });
}
