import { z } from 'zod';
import { paymentMethods } from '@sesafar/rules';
import { paidAmount } from '../checkout';
import { byId, pageOf } from '../fields';
import { heldLink, paymentLink, returnTo } from '../money';
import type { RouteTable } from '../route';

export const paymentLinksRoutes = {
  sendPaymentLink: {
    method: 'POST',
    path: '/orders/:id/payment-links',
    summary: 'Creates a link with which anyone signed in can pay this amount, once, within 7 days',
    access: 'booker',
    changes: ['orders'],
    input: byId.extend({ amountIdr: paidAmount }),
    output: paymentLink,
    creates: true,
  },
  listPaymentLinks: {
    method: 'GET',
    path: '/orders/:id/payment-links',
    summary: "An order's links that can still be paid, for its buyer",
    access: 'booker',
    reads: ['orders', 'payments'],
    input: byId,
    output: pageOf(paymentLink),
  },
  withdrawPaymentLink: {
    method: 'DELETE',
    path: '/payment-links/:id',
    summary: "Revokes an unpaid payment link, as the order's buyer",
    access: 'booker',
    changes: ['orders'],
    input: byId,
  },
  getPaymentLink: {
    method: 'GET',
    path: '/payment-links/:id',
    summary: "A payment link's amount and what it pays for",
    access: 'booker',
    reads: ['payments'],
    input: byId,
    output: heldLink,
  },
  payByLink: {
    method: 'POST',
    path: '/payment-links/:id/pay',
    summary: "Pays a link from the holder's wallet, or opens the gateway's page, which returns to `/pay/<id>`",
    access: 'booker',
    changes: ['payments', 'wallet', 'orders'],
    input: byId.extend({ paymentMethod: z.enum(paymentMethods), returnTo }),
    output: z.object({ paymentUrl: z.string().optional() }),
    once: true,
  },
} as const satisfies RouteTable;
