import { formatRupiah } from '@sesafar/rules';
import type { Message } from '..';

export const money = {
  topUp: 'Sesafar wallet top-up',
  toppedUp: (amountIdr: number): Message => ({
    title: 'Top-up received',
    body: `${formatRupiah(amountIdr)} is in your wallet.`,
  }),
  strayOwed: (amountIdr: number): Message => ({
    title: 'We are sending a payment back',
    body: `Your payment of ${formatRupiah(amountIdr)} came late, twice or in the wrong amount, so it was not used. You get all of it back.`,
  }),
  refundOwed: (amountIdr: number): Message => ({
    title: 'An order that you paid for has ended',
    body: `We are sending ${formatRupiah(amountIdr)} back to you.`,
  }),
  partOwed: (amountIdr: number): Message => ({
    title: 'A refund is on its way',
    body: `We are sending ${formatRupiah(amountIdr)} of what you paid for an order back to you.`,
  }),
  excessOwed: (amountIdr: number): Message => ({
    title: 'You paid more than was left',
    body: `The balance fell just before your payment arrived, so we are sending ${formatRupiah(amountIdr)} back to you.`,
  }),
  refundSent: (amountIdr: number): Message => ({
    title: 'Refund sent',
    body: `${formatRupiah(amountIdr)} has been sent back to you.`,
  }),
  needsAccount: (amountIdr: number): Message => ({
    title: 'Where should we send your refund?',
    body: `${formatRupiah(amountIdr)} cannot go back the way that you paid. Give us a bank account in the app and we will transfer it.`,
  }),
};
