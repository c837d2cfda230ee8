import { asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import {
  arg,
  cancelRequests,
  orders,
  orderTravellers,
  payments,
  refunds,
  statement,
  timelineEntries,
} from '@sesafar/database';
import { allowedActions, isActive, isBuyer } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { documentProblems, heldDocuments } from '../documents/problems';
import { reachedPartner, relationOf, requireRelation } from './audience';

export type OrderView = Answer<'getOrder'>;

const wholeOrders = (where: SQL) =>
  statement((db) =>
    db.query.orders.findMany({
      where,
      with: {
        pilgrim: { columns: { name: true } },
        partner: { columns: { companyName: true } },
        offering: { columns: { photos: true } },
        seats: {
          columns: {},
          orderBy: asc(orderTravellers.position),
          with: { traveller: { columns: { id: true, userId: true, name: true }, with: { documents: heldDocuments } } },
        },
        timeline: { columns: { status: true, at: true, by: true, note: true }, orderBy: asc(timelineEntries.seq) },
        payments: { orderBy: asc(payments.id) },
        refunds: { orderBy: asc(refunds.id) },
        cancelRequests: { orderBy: desc(cancelRequests.id) },
        review: { columns: { stars: true, text: true } },
      },
    }),
  );

const selectOne = wholeOrders(eq(orders.id, arg('id')));
const selectMany = wholeOrders(sql`${orders.id} = any(${arg('ids')})`);

type WholeOrder = Awaited<ReturnType<typeof selectOne>>[number];

/** Decides what each relation sees of an order. */
function present(order: WholeOrder, viewer: Viewer, now: Date): OrderView {
  const relation = relationOf(viewer, order);
  const active = isActive(order.status);
  const travellers = order.seats.map((seat) => seat.traveller);
  const [cancelRequest = null] = order.cancelRequests;
  const seesMoney = isBuyer(relation) || relation === 'admin';
  const isOwn = (userId: string): boolean => userId === viewer.id || relation === 'admin';
  return {
    ...order,
    pilgrimName: order.pilgrim.name,
    partnerName: order.partner.companyName,
    photo: order.offering.photos[0] ?? null,
    travellerIds: travellers.map(({ id }) => id),
    travellers: relation === 'partner' && !active ? [] : travellers,
    documentProblems: active
      ? travellers.flatMap((traveller) =>
          documentProblems(traveller, order, relation === 'partner' || isOwn(traveller.userId)),
        )
      : [],
    payments: seesMoney ? order.payments : [],
    refunds: seesMoney
      ? order.refunds.map((refund) =>
          isOwn(refund.payerId) ? refund : { ...refund, bankAccount: null, transferRef: null },
        )
      : [],
    refundInProgress: order.refunds.some((refund) => refund.reason === 'order_ended' && refund.state !== 'sent'),
    cancelRequest,
    relation,
    allowedActions: allowedActions(
      { ...order, cancelRequested: cancelRequest?.state === 'open', reviewed: order.review !== null },
      relation,
      now,
    ),
  };
}

export async function getOrder({ db, clock }: Services, viewer: Viewer, { id }: { id: string }): Promise<OrderView> {
  const order = found(await selectOne(db, { id }));
  permit((await requireRelation(db, viewer, order)) !== 'partner' || reachedPartner(order));
  return present(order, viewer, clock.now());
}

/** The orders with these ids, in that order. The caller has made sure that the viewer may see them. */
export async function presentOrders({ db, clock }: Services, viewer: Viewer, ids: string[]): Promise<OrderView[]> {
  const byId = new Map((await selectMany(db, { ids })).map((order) => [order.id, present(order, viewer, clock.now())]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
