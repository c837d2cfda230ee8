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
import { allowedActions, isActive, isBuyer, type OrderRelation } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { documentProblems, heldDocuments } from '../documents/problems';
import { readTies } from '../family/ties';
import { reachedPartner, relationOf, requireRelation } from './audience';

export type OrderView = Answer<'getOrder'>;

const wholeOrders = (where: SQL) =>
  statement((db) =>
    db.query.orders.findMany({
      where,
      with: {
        pilgrim: { columns: { name: true } },
        booker: { columns: { name: true } },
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

/** Why a buyer cancels, or asks to, may be someone's health. */
function readsReason(viewer: Viewer, relation: OrderRelation, writerId: string | null): boolean {
  return relation === 'pilgrim' || relation === 'admin' || writerId === viewer.id;
}

function presentTimeline(order: WholeOrder, viewer: Viewer, relation: OrderRelation): OrderView['timeline'] {
  const onlyFollows = relation === 'family' && viewer.id !== order.bookerId;
  return order.timeline.map((entry) => {
    const named = entry.by === 'booker' && relation !== 'partner' && !(onlyFollows && entry.status === 'paid');
    const writerId = entry.by === 'booker' ? order.bookerId : order.userId;
    const note = !isBuyer(entry.by) || readsReason(viewer, relation, writerId) ? entry.note : '';
    return { ...entry, note, byName: named ? order.booker.name : undefined };
  });
}

function presentRequest(order: WholeOrder, viewer: Viewer, relation: OrderRelation): OrderView['cancelRequest'] {
  const [request] = order.cancelRequests;
  if (!request) return null;
  return readsReason(viewer, relation, request.askerId) ? request : { ...request, reason: '', answer: '' };
}

/** Decides what each relation sees of an order. */
function present(order: WholeOrder, viewer: Viewer, relation: OrderRelation, now: Date): OrderView {
  const active = isActive(order.status);
  const travellers = order.seats.map((seat) => seat.traveller);
  const cancelRequest = presentRequest(order, viewer, relation);
  const isOwn = (userId: string): boolean => userId === viewer.id || relation === 'admin';
  const maySee = ({ payerId }: { payerId: string }): boolean => isBuyer(relation) || isOwn(payerId);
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
    timeline: presentTimeline(order, viewer, relation),
    payments: order.payments.filter(maySee),
    refunds: order.refunds
      .filter(maySee)
      .map((refund) => (isOwn(refund.payerId) ? refund : { ...refund, bankAccount: null, transferRef: null })),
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
  const relation = await requireRelation(db, viewer, order);
  permit(relation !== 'partner' || reachedPartner(order));
  return present(order, viewer, relation, clock.now());
}

/** For a receipt alone, which stays its payer's whatever becomes of a family link. */
export async function getOrderAsPayer(services: Services, viewer: Viewer, id: string): Promise<OrderView> {
  const { db, clock } = services;
  const order = found(await selectOne(db, { id }));
  const paid = order.payments.some(({ applied, payerId }) => applied && payerId === viewer.id);
  const relation = paid ? relationOf(viewer, order, []) : await requireRelation(db, viewer, order);
  permit(paid || isBuyer(relation) || relation === 'admin');
  return present(order, viewer, relation, clock.now());
}

/** The orders with these ids, in that order. The caller has made sure that the viewer may see them. */
export async function presentOrders({ db, clock }: Services, viewer: Viewer, ids: string[]): Promise<OrderView[]> {
  const listed = await selectMany(db, { ids });
  const bookedForOthers = listed.some(({ bookerId, userId }) => bookerId === viewer.id && userId !== viewer.id);
  const booksFor = bookedForOthers ? (await readTies(db, viewer.id)).booksFor : [];
  const byId = new Map(
    listed.map((order) => [order.id, present(order, viewer, relationOf(viewer, order, booksFor), clock.now())]),
  );
  return ids.flatMap((id) => byId.get(id) ?? []);
}
