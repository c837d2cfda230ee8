import { z } from 'zod';
import { documentStates, MAX_PRICE_IDR, partnerStates } from '@sesafar/rules';
import {
  account,
  auditEntry,
  moderatedOffering,
  moderatedReview,
  offeringViews,
  orderExport,
  orderFilters,
  orderViews,
  owedRefund,
  partnerRecord,
  payout,
  peopleView,
  queuedDocument,
  queues,
  refundViews,
  reviewViews,
  searchWords,
  suspensionEffects,
} from '../admin';
import { byId, flag, id, pageOf, pageQuery, phone, rupiah, text } from '../fields';
import { walletTx } from '../money';
import { order } from '../orders';
import { download, type RouteTable } from '../route';
import { daysInOrder, tableQuery } from '../table-query';

const read = { method: 'GET', access: 'admin' } as const;
const readPersonal = { ...read, confidential: true } as const;
const change = { method: 'POST', access: 'admin' } as const;
const withReason = byId.extend({ note: text(1000) });

export const adminRoutes = {
  getQueues: {
    ...read,
    path: '/admin/queues',
    summary: 'The size and longest wait of each queue',
    reads: [
      'documents',
      'threads',
      'tickets',
      'refunds',
      'orders',
      'partners',
      'offerings',
      'account',
      'wallet',
      'payouts',
    ],
    output: queues,
  },
  getSalesTrend: {
    ...read,
    path: '/admin/sales',
    summary: 'Orders paid and money moved in the last 7 days or 8 weeks, in Jakarta',
    reads: ['orders'],
    input: z.object({ by: z.enum(['day', 'week']).default('day') }),
    output: z.object({
      periods: z.array(
        z.object({
          from: z.string(),
          to: z.string(),
          orders: z.number(),
          paidIdr: z.number(),
          refundedIdr: z.number(),
        }),
      ),
    }),
  },
  listQueuedDocuments: {
    ...readPersonal,
    path: '/admin/documents',
    summary:
      'Documents that await checking, nearest departure first, or decided ones, newest first. `q` is a name, a contact or a passport number',
    reads: ['documents', 'orders'],
    input: pageQuery.extend({ state: z.enum(documentStates).default('uploaded'), q: searchWords }),
    output: pageOf(queuedDocument),
  },

  findOrders: {
    ...readPersonal,
    path: '/admin/orders',
    summary: 'Orders matching the filters and dates, newest first by default. `view` overrides the filters',
    reads: ['orders'],
    input: tableQuery
      .extend({
        ...orderFilters.shape,
        view: z.enum(orderViews).optional(),
        sort: z.enum(['date', 'code', 'startDate', 'totalIdr', 'balanceIdr']).optional(),
      })
      .check(daysInOrder),
    output: pageOf(order),
  },
  exportOrders: {
    ...readPersonal,
    path: '/admin/orders/export',
    summary: 'Exports the orders matching the filters as an .xlsx file',
    input: orderExport,
    output: download,
  },
  listOwedRefunds: {
    ...readPersonal,
    path: '/admin/refunds',
    summary:
      "Refused or stuck refunds, oldest first. Can also list stray payments' refunds or all refunds, newest first",
    reads: ['refunds'],
    input: tableQuery
      .extend({
        view: z.enum([...refundViews, 'all']).default('to_transfer'),
        sort: z.enum(['date', 'name', 'amountIdr', 'state']).optional(),
      })
      .check(daysInOrder),
    output: pageOf(owedRefund),
  },
  getOwedRefund: {
    ...readPersonal,
    path: '/admin/refunds/:id',
    summary: 'A refund with its payer',
    reads: ['refunds'],
    input: byId,
    output: owedRefund,
  },

  listPartners: {
    ...readPersonal,
    path: '/admin/partners',
    summary:
      'Partners and applicants, newest first (oldest first if pending). `changing` lists name or licence change requests',
    reads: ['partners'],
    input: tableQuery
      .extend({
        state: z.enum(partnerStates).optional(),
        changing: flag.optional(),
        q: searchWords,
        sort: z.enum(['date', 'companyName', 'category', 'state']).optional(),
      })
      .check(daysInOrder),
    output: pageOf(partnerRecord),
  },
  getPartnerRecord: {
    ...readPersonal,
    path: '/admin/partners/:id',
    summary: 'A partner with their account',
    reads: ['partners'],
    input: byId,
    output: partnerRecord,
  },
  previewSuspension: {
    ...readPersonal,
    path: '/admin/partners/:id/suspension',
    summary: 'The orders that suspending a partner would affect',
    reads: ['orders'],
    input: byId,
    output: suspensionEffects,
  },

  listModeratedOfferings: {
    ...read,
    path: '/admin/offerings',
    summary: 'Offerings to moderate, newest first',
    reads: ['offerings'],
    input: pageQuery.extend({
      view: z.enum(offeringViews).default('published'),
      partnerId: id.optional(),
      q: searchWords,
    }),
    output: pageOf(moderatedOffering),
  },
  getModeratedOffering: {
    ...read,
    path: '/admin/offerings/:id',
    summary: "An offering's moderation status",
    reads: ['offerings'],
    input: byId,
    output: moderatedOffering,
  },
  takeDownOffering: {
    ...change,
    path: '/admin/offerings/:id/take-down',
    summary: 'Archives an offering and tells its partner why. They cannot publish it until it is allowed',
    changes: ['offerings'],
    input: withReason,
    output: moderatedOffering,
  },
  allowOffering: {
    ...change,
    path: '/admin/offerings/:id/allow',
    summary: 'Lets its partner publish an offering that was taken down',
    changes: ['offerings'],
    input: byId,
    output: moderatedOffering,
  },
  acceptOfferingPrice: {
    ...change,
    path: '/admin/offerings/:id/accept-price',
    summary: 'Clears the low-price flag until the price drops further. Pilgrims still see the warning',
    changes: ['offerings'],
    input: byId.extend({ priceIdr: rupiah(1, MAX_PRICE_IDR) }),
    output: moderatedOffering,
  },
  listModeratedReviews: {
    ...readPersonal,
    path: '/admin/reviews',
    summary: "Reviews with their authors' full names, newest first. `low` selects one or two stars",
    reads: ['reviews'],
    input: pageQuery.extend({ view: z.enum(reviewViews).optional(), partnerId: id.optional() }),
    output: pageOf(moderatedReview),
  },
  getModeratedReview: {
    ...readPersonal,
    path: '/admin/reviews/:id',
    summary: 'A review, hidden or not',
    reads: ['reviews'],
    input: byId,
    output: moderatedReview,
  },
  hideReview: {
    ...change,
    path: '/admin/reviews/:id/hide',
    summary: 'Hides a review from lists and the rating',
    changes: ['reviews', 'offerings'],
    input: withReason,
    output: moderatedReview,
  },
  restoreReview: {
    ...change,
    path: '/admin/reviews/:id/restore',
    summary: 'Shows a hidden review again',
    changes: ['reviews', 'offerings'],
    input: byId,
    output: moderatedReview,
  },

  listAccounts: {
    ...readPersonal,
    path: '/admin/users',
    summary: 'Accounts, newest first. `q` is a passport number, or a name, a phone or an e-mail address or part of one',
    reads: ['account', 'wallet', 'orders'],
    input: tableQuery
      .extend({ view: peopleView.optional(), q: searchWords, sort: z.enum(['date', 'name', 'role']).optional() })
      .check(daysInOrder),
    output: pageOf(account),
  },
  getAccount: {
    ...readPersonal,
    path: '/admin/users/:id',
    summary: "An account with its wallet's balance",
    reads: ['account', 'wallet', 'orders'],
    input: byId,
    output: account,
  },
  replacePhone: {
    ...change,
    path: '/admin/users/:id/phone',
    summary: "Replaces a non-admin's lost phone number, alerts the previous contacts and revokes every session",
    changes: ['account'],
    input: withReason.extend({ phone }),
    output: account,
  },
  listAccountWalletTx: {
    ...readPersonal,
    path: '/admin/users/:id/wallet/tx',
    summary: "An account's wallet transactions, newest first, whether or not it is enabled",
    reads: ['wallet', 'orders'],
    input: pageQuery.extend({ id }),
    output: pageOf(walletTx),
  },
  payOutWallet: {
    ...change,
    path: '/admin/users/:id/payouts',
    summary: 'Records a wallet payout to a bank account. Repeating a transfer reference deducts nothing more',
    changes: ['wallet'],
    input: payout.extend({ id }),
    output: account,
    creates: true,
  },

  listAuditEntries: {
    ...readPersonal,
    path: '/admin/audit',
    summary: "The audit trail of admins' changes and file access, newest first",
    reads: ['auditTrail'],
    input: tableQuery
      .extend({ actorId: id.optional(), aboutId: id.optional(), sort: z.enum(['date', 'name', 'action']).optional() })
      .check(daysInOrder),
    output: pageOf(auditEntry),
  },
} as const satisfies RouteTable;
