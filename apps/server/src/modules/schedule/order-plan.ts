import type { Parsed } from '@sesafar/contract';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { getOrderTerms } from '../orders/read-orders';

export async function getOrderPlan(
  services: Services,
  viewer: Viewer,
  order: Parsed<'getOrderPlan'>,
): Promise<Answer<'getOrderPlan'>> {
  const { facts } = await getOrderTerms(services, viewer, order);
  return { itinerary: facts.itinerary ?? [], visaIncluded: facts.visaIncluded ?? false };
}
