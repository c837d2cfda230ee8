import {
  dueNowIdr,
  HOUR_MS,
  isBuyer,
  MINUTE_MS,
  stillGoing,
  unacceptedIdentity,
  type OrderEvent,
  type Transition,
} from '@sesafar/rules';
import type { Message, Words } from '../../locales';
import type { Notice } from '../notifications/notify';
import { partnerOf, pilgrimAnd } from './audience';
import { documentTrouble } from './flag-documents';
import { pilgrimNameOf, type LockedOrder } from './load-order';
import { ofCredit, ofDue, ofPart, ofRefund, ofWithdrawal, toLinkPayer, type OrderNotice } from './money-notices';
import { orderPage } from './pages';

const URGENT = new Set<Transition['to']>(['paid', 'confirmed', 'rejected', 'cancelled', 'refunded']);

/** Goes to the pilgrim, their family and the partner. A buyer's own reason goes to the pilgrim alone. */
function ofStatus(order: LockedOrder, { by, reason, note, data }: OrderEvent, status: Transition['to']): OrderNotice[] {
  const told = ({ orders }: Words, body: string, shown: string): Message => ({
    title: status === 'paid' && order.balanceIdr > 0 ? orders.depositPaid : orders.headline[status],
    body: [body, reason && orders.because[reason], shown && orders.note(shown)].filter(Boolean).join(' '),
  });
  const amountIdr =
    status === 'awaiting_payment'
      ? dueNowIdr({ ...order, status, balanceIdr: order.totalIdr })
      : (data?.amountIdr ?? 0);
  return [
    {
      userIds: [order.userId],
      urgent: URGENT.has(status),
      text: (words) => told(words, words.orders.toPilgrim[status]({ ...order, amountIdr }), note),
    },
    {
      userIds: [...order.followerIds, ...partnerOf(order)],
      text: (words) => told(words, words.orders.toOthers(order, pilgrimNameOf(order)), isBuyer(by) ? '' : note),
    },
  ];
}

function ofDeparture(order: LockedOrder, { at, note, data }: OrderEvent): OrderNotice[] {
  const { from } = data ?? {};
  const failing = new Set(from && documentTrouble(order, at).map(({ travellerName }) => travellerName));
  const travelling = pilgrimAnd(order, order.bookerId, ...stillGoing(order).map(({ travellerId }) => travellerId));
  const text = ({ orders }: Words): Message => (from ? orders.moved(order, from, note) : orders.revised(order, note));
  return [
    { userIds: travelling, urgent: true, text },
    { userIds: order.followerIds.filter((id) => !travelling.includes(id)), text },
    {
      userIds: failing.size > 0 ? [order.userId] : [],
      urgent: true,
      text: ({ orders }) => orders.documentTrouble(order, [...failing].join(', ')),
    },
  ];
}

function reminder(order: LockedOrder, now: Date): OrderNotice {
  const leftMs = (order.answerBy ?? order.expiresAt).getTime() - now.getTime();
  const text = ({ orders }: Words): Message =>
    order.paidAt
      ? orders.answerSoon(order, Math.ceil(leftMs / HOUR_MS))
      : orders.paySoon(order, Math.ceil(leftMs / MINUTE_MS));
  return { userIds: order.paidAt ? partnerOf(order) : pilgrimAnd(order, order.bookerId), urgent: true, text };
}

function ofTraveller(order: LockedOrder, { kind, data }: OrderEvent): OrderNotice[] {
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

function ofEvent(order: LockedOrder, event: OrderEvent): OrderNotice[] {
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
      return ofRefund(order, event);
    case 'pay':
      return [...ofStatus(order, event, 'paid'), ...toLinkPayer(order, event)];
    case 'pay_part':
      return ofPart(order, event);
    case 'withdraw':
      return ofWithdrawal(order, event);
    case 'credit':
      return ofCredit(order, event);
    case 'remind_due':
    case 'overdue':
    case 'extend':
      return ofDue(order, kind, event);
    case 'reschedule':
    case 'revise_terms':
      return ofDeparture(order, event);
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
