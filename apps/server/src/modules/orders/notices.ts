import { HOUR_MS, isBuyer, MINUTE_MS, unacceptedIdentity, type OrderEvent, type Transition } from '@sesafar/rules';
import type { Message, Words } from '../../locales';
import type { Notice } from '../notifications/notify';
import { toPayer } from '../payments/refunds';
import { partnerOf } from './audience';
import { pilgrimNameOf, type LockedOrder } from './load-order';

type AboutTheOrder = Omit<Notice, 'target'>;

const URGENT = new Set<Transition['to']>(['paid', 'confirmed', 'rejected', 'cancelled', 'refunded']);

export const orderPage = (order: { id: string }): string => `/orders/${order.id}`;

/** Goes to the pilgrim, their family and the partner. A buyer's own reason goes to the pilgrim alone. */
function ofStatus(order: LockedOrder, { by, reason, note }: OrderEvent, status: Transition['to']): AboutTheOrder[] {
  const told = ({ orders }: Words, body: string, shown: string): Message => ({
    title: orders.headline[status],
    body: [body, reason && orders.because[reason], shown && orders.note(shown)].filter(Boolean).join(' '),
  });
  return [
    {
      userIds: [order.userId],
      urgent: URGENT.has(status),
      text: (words) => told(words, words.orders.toPilgrim[status](order), note),
    },
    {
      userIds: [...order.followerIds, ...partnerOf(order)],
      text: (words) => told(words, words.orders.toOthers(order, pilgrimNameOf(order)), isBuyer(by) ? '' : note),
    },
  ];
}

const pilgrimAnd = ({ userId, followerIds }: LockedOrder, memberId?: string | null): string[] => [
  userId,
  ...followerIds.filter((id) => id === memberId),
];

function reminder(order: LockedOrder, now: Date): AboutTheOrder {
  const leftMs = (order.answerBy ?? order.expiresAt).getTime() - now.getTime();
  const text = ({ orders }: Words): Message =>
    order.paidAt
      ? orders.answerSoon(order, Math.ceil(leftMs / HOUR_MS))
      : orders.paySoon(order, Math.ceil(leftMs / MINUTE_MS));
  return { userIds: order.paidAt ? partnerOf(order) : pilgrimAnd(order, order.bookerId), urgent: true, text };
}

function ofTraveller(order: LockedOrder, { kind, data }: OrderEvent): AboutTheOrder[] {
  const booked = order.travellers.find(({ travellerId }) => travellerId === data?.travellerId);
  if (!booked) return [];
  if (kind === 'accept_traveller') {
    const userIds = pilgrimAnd(order, booked.person.userId);
    return [{ userIds, text: ({ orders }) => orders.travellerAccepted(order, booked.name) }];
  }
  const changed = unacceptedIdentity(booked);
  const text = ({ orders }: Words): Message =>
    changed ? orders.travellerChanged(order, booked, changed) : orders.travellerChangedBack(order, booked);
  return [{ userIds: partnerOf(order), urgent: true, text }];
}

function ofEvent(order: LockedOrder, event: OrderEvent): (AboutTheOrder | Notice)[] {
  const { kind, status, note, data } = event;
  switch (kind) {
    case 'remind':
      return [reminder(order, event.at)];
    case 'write_note': {
      const text = ({ partnerConsole }: Words): Message =>
        partnerConsole.note(order.partner.companyName, order.title, note);
      return note ? [{ userIds: [order.userId], text }] : [];
    }
    case 'decline_cancel':
      return order.cancelRequests
        .filter(({ id }) => id === data?.requestId)
        .map(({ askerId, answer }) => ({
          userIds: pilgrimAnd(order, askerId),
          urgent: true,
          text: ({ orders }) => orders.cancelDeclined(order, answer),
        }));
    case 'owe_refund':
    case 'send_refund':
      // The pilgrim hears of it with the order. Any other payer may no longer follow that.
      return order.refunds
        .filter(({ id, payerId }) => id === data?.refundId && payerId !== order.userId)
        .map((refund) => toPayer(refund, kind === 'owe_refund' ? 'refundOwed' : 'refundSent'));
    case 'change_traveller':
    case 'accept_traveller':
      return ofTraveller(order, event);
    default:
      return status ? ofStatus(order, event, status) : [];
  }
}

/** Who is told what of these events. `order` is as they left it. */
export function noticesOf(order: LockedOrder, events: OrderEvent[]): Notice[] {
  return events.flatMap((event) => ofEvent(order, event)).map((notice) => ({ target: orderPage(order), ...notice }));
}
