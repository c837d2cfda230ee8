import {
  allowedActions,
  documentProblems,
  identityOf,
  isActive,
  isBuyer,
  owesRefund,
  stateOf,
  unacceptedIdentity,
  type OrderEvent,
  type OrderRelation,
} from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { pilgrimNameOf, type WholeOrder } from './load-order';

export type OrderView = Answer<'getOrder'>;

/** Why a buyer cancels, or asks to, may be someone's health. */
function readsReason(viewer: Viewer, relation: OrderRelation, writerId: string | null): boolean {
  return relation === 'pilgrim' || relation === 'admin' || writerId === viewer.id;
}

function bookerName(
  order: WholeOrder,
  viewer: Viewer,
  relation: OrderRelation,
  { by, kind }: OrderEvent,
): string | undefined {
  const onlyFollows = relation === 'family' && viewer.id !== order.bookerId;
  return by === 'booker' && relation !== 'partner' && !(onlyFollows && kind === 'pay') ? order.booker.name : undefined;
}

function showTimeline(order: WholeOrder, viewer: Viewer, relation: OrderRelation): OrderView['timeline'] {
  return order.events.flatMap((event) => {
    const { status, at, by, byUserId, reason } = event;
    const note = !isBuyer(by) || readsReason(viewer, relation, byUserId) ? event.note : '';
    const byName = bookerName(order, viewer, relation, event);
    const discreet = reason === 'account_suspended' && relation === 'family';
    return status ? { status, at, by, byName, note, reason: (!discreet && reason) || undefined } : [];
  });
}

function showRequest(order: WholeOrder, viewer: Viewer, relation: OrderRelation): OrderView['cancelRequest'] {
  const request = order.cancelRequests.at(-1);
  if (!request) return null;
  return readsReason(viewer, relation, request.askerId) ? request : { ...request, reason: '', answer: '' };
}

/** Decides what each relation sees of an order. */
export function showOrder(order: WholeOrder, viewer: Viewer, relation: OrderRelation, now: Date): OrderView {
  const active = isActive(order.status);
  const isOwn = (userId: string): boolean => userId === viewer.id || relation === 'admin';
  const knows = ({ userId }: { userId: string }): boolean => relation === 'partner' || isOwn(userId);
  const maySee = ({ payerId }: { payerId: string }): boolean => isBuyer(relation) || isOwn(payerId);
  const agreed = order.events.find(({ kind }) => kind === 'share_details');
  const travellers = order.travellers.map((booked) => {
    const now = active && knows(booked.person) ? unacceptedIdentity(booked) : undefined;
    return { id: booked.travellerId, name: booked.name, change: now && { booked: identityOf(booked), now } };
  });
  return {
    relation,
    ...order,
    pilgrimName: pilgrimNameOf(order),
    partnerName: order.partner.companyName,
    photo: order.offering.photos[0] ?? null,
    policyNote: order.terms.policyNote,
    travellerIds: travellers.map(({ id }) => id),
    travellers: relation === 'partner' && !active ? [] : travellers,
    documentProblems: active
      ? order.travellers.flatMap(({ name, person }) => documentProblems({ ...person, name }, order, knows(person)))
      : [],
    detailsShared: agreed && { at: agreed.at, by: agreed.by, byName: bookerName(order, viewer, relation, agreed) },
    timeline: showTimeline(order, viewer, relation),
    payments: order.payments.filter(maySee),
    refunds: order.refunds
      .filter(maySee)
      .map((refund) => (isOwn(refund.payerId) ? refund : { ...refund, bankAccount: null, transferRef: null })),
    refundInProgress: owesRefund(order),
    cancelRequest: showRequest(order, viewer, relation),
    allowedActions: allowedActions(stateOf(order), relation, now),
  };
}
