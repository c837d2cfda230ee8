import { z } from 'zod';
import { byId, line, pageOf, pageQuery } from '../fields';
import { bankAccount, payment, refund } from '../money';
import type { RouteTable } from '../route';

export const paymentsRoutes = {
  gatewayCallback: {
    method: 'POST',
    path: '/payments/callback',
    summary: "Takes a charge's new state from the gateway, signed as in Standard Webhooks",
    access: 'public',
    body: 'signed',
    input: z.object({ payload: z.string(), headers: z.record(z.string(), z.coerce.string()) }),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: "One of the user's payment attempts",
    access: 'user',
    input: byId,
    output: payment,
  },
  listRefunds: {
    method: 'GET',
    path: '/refunds',
    summary: 'Money owed or sent back to the user, newest first',
    access: 'user',
    input: pageQuery,
    output: pageOf(refund),
  },
  setRefundAccount: {
    method: 'POST',
    path: '/refunds/:id/bank-account',
    summary: 'Names the bank account for a refund that the gateway refused',
    access: 'user',
    input: byId.extend(bankAccount.shape),
    output: refund,
  },
  recordRefundTransfer: {
    method: 'POST',
    path: '/admin/refunds/:id/transfer',
    summary: 'Records the bank transfer that settled a refund',
    access: 'admin',
    input: byId.extend({
      transferRef: line(100),
      /** The account that the admin sent it to. It is refused if the payer has named another since. */
      seenAccount: bankAccount.optional(),
    }),
    output: refund,
  },
} as const satisfies RouteTable;
