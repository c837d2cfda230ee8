import { formatRupiah, FREE_CANCEL_DAYS, HOLD_MINUTES, type Identity, type SlotDates } from '@sesafar/rules';
import type { Message } from '..';
import { describeDays } from '../describe-days';
import { describeIdentity } from '../describe-identity';

interface Told {
  title: string;
  code: string;
  totalIdr: number;
}

type Owing = Told & { balanceIdr: number; balanceDueDate: string | null; paidAt: Date | null };
/** `amountIdr` is what the step asks for, paid or gave back. */
type Stepped = Owing & { amountIdr: number };

const { day, days } = describeDays('en-GB');
const owing = ({ balanceIdr, balanceDueDate }: Owing): string =>
  balanceIdr > 0 && balanceDueDate ? ` ${formatRupiah(balanceIdr)} is left to pay by ${day(balanceDueDate)}.` : '';
const afterMove = (order: Owing): string =>
  order.paidAt ? `${owing(order)} Cancelling has no fee for ${FREE_CANCEL_DAYS} days, or until it starts.` : '';

const person = (identity: Identity): string => describeIdentity(identity, 'en-GB', { female: 'female', male: 'male' });

export const orders = {
  headline: {
    awaiting_payment: 'Awaiting payment',
    paid: 'Payment received',
    confirmed: 'Order confirmed',
    in_progress: 'Order in progress',
    completed: 'Order completed',
    cancelled: 'Order cancelled',
    rejected: 'Order rejected',
    refunded: 'Refund sent',
  },
  depositPaid: 'Deposit paid',
  toPilgrim: {
    awaiting_payment: ({ title, code, totalIdr, amountIdr }: Stepped) =>
      `${title} (${code}) is held for ${HOLD_MINUTES} minutes. The ${amountIdr < totalIdr ? 'deposit' : 'total'} is ${formatRupiah(amountIdr)}.`,
    paid: (order: Stepped) =>
      `We received ${formatRupiah(order.amountIdr)} for ${order.title} (${order.code}).${owing(order)} The partner answers next.`,
    confirmed: (order: Stepped) => `${order.title} (${order.code}) is confirmed. Your voucher is ready.${owing(order)}`,
    in_progress: ({ title, code }: Told) => `${title} (${code}) has begun.`,
    completed: ({ title, code }: Told) => `${title} (${code}) is complete. Your review helps other pilgrims choose.`,
    cancelled: ({ title, code, paidAt }: Owing) =>
      `${title} (${code}) is cancelled.${paidAt ? ' Any refund shows on the order.' : ''}`,
    rejected: ({ title, code, amountIdr }: Stepped) =>
      `${title} (${code}) could not be confirmed. You get all ${formatRupiah(amountIdr)} back.`,
    refunded: ({ title, code }: Told) => `The refund for ${title} (${code}) has been sent to the one who paid.`,
  },
  toOthers: ({ title, code }: Told, pilgrimName: string) => `${title} (${code}), for ${pilgrimName || 'a pilgrim'}.`,
  person,
  because: {
    hold_expired: 'It was not paid in time.',
    no_answer: 'The partner did not answer in time.',
    partner_suspended: 'The partner can no longer take orders on Sesafar.',
    account_suspended: 'Our team released the hold.',
  },
  travellerChanged: ({ title, code }: Told, booked: Identity, now: Identity): Message => ({
    title: "A traveller's details have changed",
    body: `${code}: ${person(booked)} is now ${person(now)}. ${title} keeps the booked details until you accept the change.`,
  }),
  travellerChangedBack: ({ title, code }: Told, booked: Identity): Message => ({
    title: "A traveller's details are as booked again",
    body: `${person(booked)} travels on ${title} (${code}). There is nothing left to accept.`,
  }),
  travellerAccepted: ({ title, code }: Told, name: string): Message => ({
    title: "A traveller's new details were accepted",
    body: `${title} (${code}) now has the new details of ${name}.`,
  }),
  moved: (order: Owing & SlotDates, from: SlotDates, note: string): Message => ({
    title: 'Your dates have moved',
    body: `${order.title} (${order.code}) is now on ${days(order)}, not ${days(from)}.${afterMove(order)} Reason: ${note}`,
  }),
  revised: ({ title, code }: Told, note: string): Message => ({
    title: 'Your hotel or itinerary has changed',
    body: `${title} (${code}) has changed. The order shows what was promised and what now stands. Reason: ${note}`,
  }),
  note: (note: string) => `Note: ${note}`,
  paySoon: ({ title, code }: Told, minutes: number): Message => ({
    title: 'Your hold ends soon',
    body: `Pay for ${title} (${code}) within ${minutes} min to keep it.`,
  }),
  answerSoon: ({ title, code }: Told, hours: number): Message => ({
    title: 'An order awaits your answer',
    body: `${title} (${code}) is rejected and refunded unless you answer in under ${hours} h.`,
  }),
  cancelDeclined: ({ title, code }: Told, answer: string): Message => ({
    title: 'Your order stays in place',
    body: `We could not cancel ${title} (${code}). ${answer}`,
  }),
  documentTrouble: ({ title, code }: Told, name: string): Message => ({
    title: 'An order needs a document',
    body: `The documents of ${name || 'a traveller'} are no longer complete for ${title} (${code}).`,
  }),
};
