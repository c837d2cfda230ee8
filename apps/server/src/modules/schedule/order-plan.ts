import { eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { offerings, orders } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { requireRelation } from '../orders/audience';

/** Read through the order, so that it outlasts the offering's place in the catalog. */
export async function getOrderPlan(
  { db }: Services,
  viewer: Viewer,
  { id }: Parsed<'getOrderPlan'>,
): Promise<Answer<'getOrderPlan'>> {
  const { order, facts } = found(
    await db
      .select({ order: orders, facts: offerings.facts })
      .from(orders)
      .innerJoin(offerings, eq(offerings.id, orders.offeringId))
      .where(eq(orders.id, id)),
  );
  await requireRelation(db, viewer, order);
  return { itinerary: facts.itinerary ?? [], visaIncluded: facts.visaIncluded ?? false };
}
