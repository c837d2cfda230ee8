import { eq, sql } from 'drizzle-orm';
import type { OfferingFacts } from '@sesafar/contract';
import { offeringTerms, orders, statement, type Args } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { readTies } from '../family/ties';
import { relationOf, requireReader } from './audience';
import { loadOrder, loadOrders } from './load-order';
import { showOrder, type OrderView } from './show-order';

export async function getOrder({ db, clock }: Services, viewer: Viewer, { id }: { id: string }): Promise<OrderView> {
  const order = await loadOrder(db, id);
  return showOrder(order, viewer, await requireReader(db, viewer, order), clock.now());
}

const selectTerms = statement((db, { id }: Args<{ id: string }>) => {
  const { userId, bookerId, partnerId, paidAt } = orders;
  const promisedFacts = sql<OfferingFacts | null>`(select facts from offering_terms promised where promised.id = promised_terms_id)`;
  return db
    .select({ order: { id: orders.id, userId, bookerId, partnerId, paidAt }, terms: offeringTerms, promisedFacts })
    .from(orders)
    .innerJoin(offeringTerms, eq(offeringTerms.id, orders.termsId))
    .where(eq(orders.id, id));
});

export async function getOrderTerms(
  { db }: Services,
  viewer: Viewer,
  { id }: { id: string },
): Promise<Answer<'getOrderTerms'>> {
  const { order, terms, promisedFacts } = found(await selectTerms(db, { id }));
  await requireReader(db, viewer, order);
  return { ...terms, promisedFacts: promisedFacts ?? undefined };
}

/** The orders with these ids, in that order. The caller has made sure that the viewer may see them. */
export async function presentOrders({ db, clock }: Services, viewer: Viewer, ids: string[]): Promise<OrderView[]> {
  const listed = await loadOrders(db, ids);
  const bookedForOthers = listed.some(({ bookerId, userId }) => bookerId === viewer.id && userId !== viewer.id);
  const booksFor = bookedForOthers ? (await readTies(db, viewer.id)).booksFor : [];
  const byId = new Map(
    listed.map((order) => [order.id, showOrder(order, viewer, relationOf(viewer, order, booksFor), clock.now())]),
  );
  return ids.flatMap((id) => byId.get(id) ?? []);
}
