import { z } from 'zod';
import { searchWords } from '../admin';
import { monthBooks } from '../books';
import { byId, id, pageOf, pageQuery } from '../fields';
import { bankAccount, savedBankAccount } from '../money';
import { salesPeriod } from '../partner-console';
import {
  commissionPercent,
  partnerBalance,
  partnerPayout,
  partnerTransfer,
  payee,
  payeeDetail,
  settledOrder,
  settlement,
} from '../payouts';
import { download, type RouteTable } from '../route';
import { dayRange, daysInOrder } from '../table-query';

const read = { method: 'GET', reads: ['payouts', 'orders'], confidential: true } as const;
const month = salesPeriod.shape.until;

export const payoutsRoutes = {
  setBankAccount: {
    method: 'PUT',
    path: '/partner/bank-account',
    summary: "Sets the company's bank account, as its owner, who is alerted by e-mail and SMS",
    access: 'partner',
    changes: ['payouts'],
    input: bankAccount,
    output: savedBankAccount,
  },
  getPartnerBalance: {
    ...read,
    path: '/partner/balance',
    summary: 'The held, payable and paid-out amounts, after commission. Only for the owner',
    access: 'partner',
    output: partnerBalance,
  },
  getPayee: {
    ...read,
    path: '/payees/:id',
    summary: "A partner's balance, bank account and commission, for its owner and admins",
    access: 'user',
    reads: ['payouts', 'orders', 'settings', 'partners'],
    input: byId,
    output: payeeDetail,
  },
  listPayouts: {
    ...read,
    path: '/payees/:id/payouts',
    summary: "A partner's payouts, newest first",
    access: 'user',
    reads: ['payouts'],
    input: pageQuery.extend({ id }),
    output: pageOf(partnerPayout),
  },
  getSettlement: {
    ...read,
    path: '/payees/:id/settlement',
    summary: "A payout's statement of payments, refunds and commission. Without `payoutId`, the next payout's",
    access: 'user',
    input: byId.extend({ payoutId: id.optional() }),
    output: settlement,
  },
  listSettledOrders: {
    ...read,
    path: '/payees/:id/settlement/orders',
    summary: "A payout's statement by order, newest first",
    access: 'user',
    input: pageQuery.extend({ id, payoutId: id.optional() }),
    output: pageOf(settledOrder),
  },

  listPayees: {
    ...read,
    path: '/admin/payees',
    summary: 'Partners with their balances, most payable first. `due` leaves out those who are owed nothing',
    access: 'admin',
    reads: ['payouts', 'orders', 'settings', 'partners'],
    input: pageQuery.extend({ view: z.enum(['due', 'all']).default('due'), q: searchWords }),
    output: pageOf(payee),
  },
  recordPayout: {
    method: 'POST',
    path: '/admin/partners/:id/payouts',
    summary: 'Records a bank transfer to a partner. Each transfer reference can be used once per partner',
    access: 'admin',
    changes: ['payouts'],
    input: partnerTransfer.extend({ id }),
    output: partnerPayout,
    creates: true,
  },
  setPartnerCommission: {
    method: 'PUT',
    path: '/admin/partners/:id/commission',
    summary: "Sets the commission for a partner's new orders. Null restores the operator's default",
    access: 'admin',
    changes: ['payouts'],
    input: byId.extend({ commissionPercent: commissionPercent.nullable() }),
    output: payeeDetail,
  },

  getMonthBooks: {
    ...read,
    path: '/admin/finance',
    summary: "A month's opening balance, movements and closing balance, split by who owns the money",
    access: 'admin',
    reads: ['payouts', 'orders', 'refunds', 'wallet'],
    input: z.object({ month }),
    output: monthBooks,
  },
  exportLedger: {
    method: 'GET',
    path: '/admin/finance/ledger',
    summary: "A month's accounts and transfers as an .xlsx file, optionally limited to some days",
    access: 'admin',
    confidential: true,
    input: dayRange.extend({ month: month.unwrap() }).check(daysInOrder),
    output: download,
  },
} as const satisfies RouteTable;
