import { formatRupiah } from '@sesafar/rules';
import type { Message } from '..';
import { describeDays } from '../describe-days';

interface Told {
  title: string;
  code: string;
  balanceIdr: number;
}

const { day } = describeDays('en-GB');
const left = ({ balanceIdr }: Told): string =>
  balanceIdr > 0 ? `${formatRupiah(balanceIdr)} is left to pay.` : 'Nothing is left to pay.';

export const dues = {
  partPaid: (order: Told, amountIdr: number): Message => ({
    title: order.balanceIdr > 0 ? 'A part was paid' : 'Paid in full',
    body: `We received ${formatRupiah(amountIdr)} for ${order.title} (${order.code}). ${left(order)}`,
  }),
  linkPaid: ({ title }: Told, amountIdr: number): Message => ({
    title: 'Payment received',
    body: `We received your ${formatRupiah(amountIdr)} for ${title}. Your receipt is in the app.`,
  }),
  withdrawn: (order: Told, names: string, feeIdr: number, refundIdr: number): Message => ({
    title: 'A traveller has withdrawn',
    body: [
      `No longer travelling on ${order.title} (${order.code}): ${names}.`,
      feeIdr > 0 ? `The fee is ${formatRupiah(feeIdr)}.` : 'There is no fee.',
      ...(refundIdr > 0 ? [`${formatRupiah(refundIdr)} goes back to whoever paid.`] : []),
      left(order),
    ].join(' '),
  }),
  credited: ({ title, code }: Told, amountIdr: number, note: string): Message => ({
    title: 'A part is refunded',
    body: `${formatRupiah(amountIdr)} of ${title} (${code}) goes back to whoever paid. ${note}`.trim(),
  }),
  remind_due: {
    balance: ({ title, code, balanceIdr }: Told, dueDate: string): Message => ({
      title: 'Your balance is due',
      body: `${formatRupiah(balanceIdr)} is left to pay for ${title} (${code}). Its due date is ${day(dueDate)}.`,
    }),
    documents: ({ title, code }: Told, dueDate: string): Message => ({
      title: 'Documents are due',
      body: `${title} (${code}) still needs documents. Their due date is ${day(dueDate)}.`,
    }),
  },
  overdue: {
    balance: ({ title, code, balanceIdr }: Told, dueDate: string): Message => ({
      title: 'A balance is overdue',
      body: `${formatRupiah(balanceIdr)} for ${title} (${code}) was due on ${day(dueDate)}. The order stands, but cannot start until it is paid.`,
    }),
    documents: ({ title, code }: Told, dueDate: string): Message => ({
      title: 'Documents are overdue',
      body: `Documents for ${title} (${code}) were due on ${day(dueDate)}, and some are still missing.`,
    }),
  },
  extend: {
    balance: ({ title, code }: Told, dueDate: string): Message => ({
      title: 'You have more time to pay',
      body: `The balance of ${title} (${code}) is now due on ${day(dueDate)}.`,
    }),
    documents: ({ title, code }: Told, dueDate: string): Message => ({
      title: 'You have more time for documents',
      body: `Documents for ${title} (${code}) are now due on ${day(dueDate)}.`,
    }),
  },
};
