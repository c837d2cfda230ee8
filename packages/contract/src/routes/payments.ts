import { z } from 'zod';
import { byId, line, optionalText, pageOf, pageQuery } from '../fields';
import { bankAccount, payment, receipt, refund, returnTo } from '../money';
import type { RouteTable } from '../route';

export const paymentsRoutes = {
  gatewayCallback: {
    method: 'POST',
    path: '/payments/callback',
    summary: "The gateway's webhook for a charge's new state, signed according to Standard Webhooks",
    access: 'public',
    changes: ['payments', 'orders', 'refunds', 'wallet'],
    body: 'signed',
    input: z.object({ payload: z.string(), headers: z.record(z.string(), z.coerce.string()) }),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: "One of the user's payment attempts",
    access: 'user',
    reads: ['payments', 'orders'],
    input: byId,
    output: payment,
  },
  listReceipts: {
    method: 'GET',
    path: '/receipts',
    summary: "What the user has paid for other people's orders, newest first",
    access: 'user',
    reads: ['orders', 'payments'],
    input: pageQuery,
    output: pageOf(receipt),
  },
  listTopUps: {
    method: 'GET',
    path: '/wallet/topups',
    summary: "The last day's top-ups that have not reached the wallet, newest first",
    access: 'booker',
    reads: ['payments'],
    output: pageOf(payment),
  },
  resumeTopUp: {
    method: 'POST',
    path: '/wallet/topups/:id/resume',
    summary: 'Returns the payment page of an open top-up',
    access: 'booker',
    changes: ['payments'],
    input: byId.extend({ returnTo }),
    output: z.object({ paymentId: z.string(), paymentUrl: z.string() }),
  },
  listRefunds: {
    method: 'GET',
    path: '/refunds',
    summary: "The user's pending and sent refunds, newest first",
    access: 'user',
    reads: ['refunds'],
    whileSuspended: true,
    input: pageQuery,
    output: pageOf(refund),
  },
  setRefundAccount: {
    method: 'POST',
    path: '/refunds/:id/bank-account',
    summary: 'Sets the bank account for a refund that the gateway refused',
    access: 'user',
    changes: ['refunds'],
    whileSuspended: true,
    input: byId.extend(bankAccount.shape),
    output: refund,
  },
  takeOverRefund: {
    method: 'POST',
    path: '/admin/refunds/:id/take-over',
    summary: 'Switches a refund to a manual transfer, to the given bank account or one requested from the payer',
    access: 'admin',
    changes: ['refunds'],
    input: byId.extend({ bankAccount: bankAccount.optional() }),
    output: refund,
  },
  recordRefundTransfer: {
    method: 'POST',
    path: '/admin/refunds/:id/transfer',
    summary: 'Records the bank transfer that settled a refund, in any unsent state',
    access: 'admin',
    changes: ['refunds', 'orders'],
    input: byId.extend({
      transferRef: line(100),
      /** The account that the admin sent it to. It is refused if the payer has named another since. */
      seenAccount: bankAccount.extend({ bankName: optionalText(60), accountName: optionalText(100) }).optional(),
    }),
    output: refund,
  },
} as const satisfies RouteTable;
