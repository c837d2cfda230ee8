import { stillGoing, type OrderEvent } from '@sesafar/rules';
import type { Notice } from '../notifications/notify';
import { toPayer } from '../payments/refunds';
import { partnerOf, pilgrimAnd } from './audience';
import type { LockedOrder } from './load-order';
import { linkPage } from './pages';

/** It leads to the order unless it says otherwise. */
export type OrderNotice = Omit<Notice, 'target'> & Partial<Notice>;

/** A link's holder hears of nothing else. */
export function toLinkPayer(order: LockedOrder, { data }: OrderEvent): OrderNotice[] {
  const { linkId, payerId, receivedIdr } = order.payments.find(({ id }) => id === data?.paymentId) ?? {};
  if (!linkId || !payerId || !receivedIdr || payerId === order.userId) return [];
  return [
    {
      userIds: [payerId],
      target: linkPage(linkId),
      urgent: true,
      text: ({ dues }) => dues.linkPaid(order, receivedIdr),
    },
  ];
}

export function ofPart(order: LockedOrder, event: OrderEvent): OrderNotice[] {
  const text: Notice['text'] = ({ dues }) => dues.partPaid(order, event.data?.amountIdr ?? 0);
  return [
    { userIds: pilgrimAnd(order, event.by === 'booker' ? event.byUserId : null), urgent: true, text },
    { userIds: partnerOf(order), text },
    ...toLinkPayer(order, event),
  ];
}

export function ofRefund(order: LockedOrder, { kind, data }: OrderEvent): OrderNotice[] {
  const refund = order.refunds.find(({ id }) => id === data?.refundId);
  if (!refund) return [];
  const { payerId, reason, method } = refund;
  const isSentLater = kind === 'send_refund' && method === 'gateway' && reason !== 'order_ended';
  // The pilgrim hears of the rest with the order. Any other payer may no longer follow that.
  if (payerId === order.userId && reason !== 'excess' && !isSentLater) return [];
  if (kind === 'send_refund') return [toPayer(refund, 'refundSent')];
  return [toPayer(refund, reason === 'order_ended' ? 'refundOwed' : reason === 'excess' ? 'excessOwed' : 'partOwed')];
}

export function ofWithdrawal(order: LockedOrder, { data }: OrderEvent): OrderNotice[] {
  const { travellerIds = [], amountIdr = 0, feeIdr = 0 } = data ?? {};
  const names = order.travellers
    .filter(({ travellerId }) => travellerIds.includes(travellerId))
    .map(({ name }) => name);
  const text: Notice['text'] = ({ dues }) => dues.withdrawn(order, names.join(', '), feeIdr, amountIdr);
  return [
    { userIds: [order.userId, ...partnerOf(order)], urgent: true, text },
    { userIds: order.followerIds, text },
  ];
}

export function ofCredit(order: LockedOrder, { note, data }: OrderEvent): OrderNotice[] {
  const amountIdr = data?.amountIdr ?? 0;
  return [
    { userIds: [order.userId], urgent: true, text: ({ dues }) => dues.credited(order, amountIdr, note) },
    { userIds: partnerOf(order), text: ({ dues }) => dues.credited(order, amountIdr, '') },
  ];
}

export function ofDue(
  order: LockedOrder,
  news: 'remind_due' | 'overdue' | 'extend',
  { data }: OrderEvent,
): OrderNotice[] {
  const { matter, dueDate } = data ?? {};
  if (!matter || !dueDate) return [];
  const text: Notice['text'] = ({ dues }) => dues[news][matter](order, dueDate);
  // Each relative who travels keeps their own documents.
  const keepers = matter === 'documents' ? stillGoing(order).map(({ person }) => person.userId) : [];
  return [
    { userIds: pilgrimAnd(order, order.bookerId, ...keepers), urgent: true, text },
    { userIds: news === 'overdue' ? partnerOf(order) : [], text },
  ];
}
