import { eq } from 'drizzle-orm';
import { offeringTerms, orders, statement, type Args } from '@sesafar/database';
import { isBuyer } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { readTies } from '../family/ties';
import { relationOf, requireReader, requireRelation } from './audience';
import { loadOrder, loadOrders } from './load-order';
import { showOrder, type OrderView } from './show-order';

export async function getOrder({ db, clock }: Services, viewer: Viewer, { id }: { id: string }): Promise<OrderView> {
  const order = await loadOrder(db, id);
  return showOrder(order, viewer, await requireReader(db, viewer, order), clock.now());
}

const selectTerms = statement((db, { id }: Args<{ id: string }>) => {
  const { userId, bookerId, partnerId, paidAt } = orders;
  return db
    .select({ order: { userId, bookerId, partnerId, paidAt }, terms: offeringTerms })
    .from(orders)
    .innerJoin(offeringTerms, eq(offeringTerms.id, orders.termsId))
    .where(eq(orders.id, id));
});

export async function getOrderTerms(
  { db }: Services,
  viewer: Viewer,
  { id }: { id: string },
): Promise<Answer<'getOrderTerms'>> {
  const { order, terms } = found(await selectTerms(db, { id }));
  await requireReader(db, viewer, order);
  return terms;
}

/** For a receipt alone, which stays its payer's whatever becomes of a family link. */
export async function getOrderAsPayer({ db, clock }: Services, viewer: Viewer, id: string): Promise<OrderView> {
  const order = await loadOrder(db, id);
  const paid = order.payments.some(({ applied, payerId }) => applied && payerId === viewer.id);
  const relation = paid ? relationOf(viewer, order, []) : await requireRelation(db, viewer, order);
  permit(paid || isBuyer(relation) || relation === 'admin');
  return showOrder(order, viewer, relation, clock.now());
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
