import {
  allowedActions,
  dayInRiyadh,
  documentProblems,
  documentsDueOn,
  identityOf,
  inTouchSince,
  isActive,
  isBuyer,
  keptIdr,
  outstandingDues,
  owesRefund,
  refundedIdr,
  sharedPassports,
  stateOf,
  stillGoing,
  unacceptedIdentity,
  whyNotRun,
  whyNotWithdraw,
  type DocumentType,
  type OrderRelation,
  type OrderTraveller,
  type TravellerProblem,
} from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { pilgrimNameOf, type WholeOrder } from './load-order';
import { actorName, seesPayer, showHistory, showRequest, showTimeline, type Reader } from './show-events';

export type OrderView = Answer<'getOrder'>;

const isOwn = ({ viewer, relation }: Reader, userId: string): boolean => userId === viewer.id || relation === 'admin';
const knows = (reader: Reader, { person }: OrderTraveller): boolean =>
  reader.relation === 'partner' || isOwn(reader, person.userId);

function showDocuments(
  order: WholeOrder,
  reader: Reader,
  now: Date,
): Pick<OrderView, 'documentProblems' | 'documentTasks'> {
  const party = isActive(order.status) ? stillGoing(order) : [];
  const asBooked = ({ name, person }: OrderTraveller): OrderTraveller['person'] => ({ ...person, name });
  const { startDate, endDate } = order;
  const lacking = (requiredDocs: DocumentType[]): TravellerProblem[] =>
    party.flatMap((each) =>
      documentProblems(asBooked(each), { startDate, endDate, requiredDocs }, knows(reader, each)),
    );
  const { requiredDocs, laterDocs } = documentsDueOn(order, dayInRiyadh(now));
  return {
    documentProblems: [...lacking(requiredDocs), ...sharedPassports(party.map(asBooked))],
    documentTasks: lacking(laterDocs),
  };
}

function showMoney(
  order: WholeOrder,
  reader: Reader,
): Pick<OrderView, 'paidIdr' | 'refundedIdr' | 'payments' | 'refunds' | 'refundInProgress'> {
  const maySee = ({ payerId }: { payerId: string }): boolean => seesPayer(reader, payerId);
  return {
    paidIdr: keptIdr(order),
    refundedIdr: refundedIdr(order),
    payments: order.payments.filter(maySee).map((payment) => ({ payerName: reader.viewer.name, ...payment })),
    refunds: order.refunds
      .filter(maySee)
      .map((refund) => (isOwn(reader, refund.payerId) ? refund : { ...refund, bankAccount: null, transferRef: null })),
    refundInProgress: owesRefund(order),
  };
}

function showPowers(order: WholeOrder, relation: OrderRelation): OrderView['can'] {
  return {
    withdraw: order.unit === 'person' && order.quantity > 1 && !whyNotWithdraw(order, relation),
    refund: relation === 'admin' && keptIdr(order) > 0,
    chase: !whyNotRun(order, relation) && outstandingDues(order).length > 0,
  };
}

/** Decides what each relation sees of an order. */
export function showOrder(order: WholeOrder, viewer: Viewer, relation: OrderRelation, now: Date): OrderView {
  const reader = { viewer, relation };
  const active = isActive(order.status);
  const forgotten = relation === 'partner' && !active;
  const named = forgotten ? [] : order.travellers;
  const show = (booked: OrderTraveller): OrderView['travellers'][number] => {
    const now = active && booked.state === 'going' && knows(reader, booked) ? unacceptedIdentity(booked) : undefined;
    return { id: booked.travellerId, name: booked.name, change: now && { booked: identityOf(booked), now } };
  };
  const travellerIds = stillGoing(order).map(({ travellerId }) => travellerId);
  const travels = travellerIds.includes(viewer.id);
  const inTouch = inTouchSince('confirmed', order.events, now);
  const agreed = order.events.find(({ kind }) => kind === 'share_details');
  return {
    relation,
    ...order,
    pilgrimName: pilgrimNameOf(order),
    partnerName: order.partner.companyName,
    partnerPhone:
      (inTouch && (isBuyer(relation) || relation === 'admin' || travels) && order.partner.reachedOn) || null,
    pilgrimPhone: (inTouch && (relation === 'partner' || relation === 'admin') && order.pilgrim.phone) || null,
    photo: order.offering.photos[0] ?? null,
    policyNote: order.terms.policyNote,
    meeting: forgotten ? null : order.meeting,
    travellerIds,
    travels,
    travellers: stillGoing({ travellers: named }).map(show),
    withdrawn: named.filter(({ state }) => state === 'withdrawn').map(show),
    ...showDocuments(order, reader, now),
    detailsShared: agreed && { at: agreed.at, by: agreed.by, byName: actorName(order, reader, agreed) },
    timeline: showTimeline(order, reader),
    history: showHistory(order, reader, named),
    ...showMoney(order, reader),
    cancelRequest: showRequest(order, reader),
    allowedActions: allowedActions(stateOf(order), relation, now),
    can: showPowers(order, relation),
  };
}
