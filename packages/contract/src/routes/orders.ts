import { z } from 'zod';
import { dueMatters, orderTabs, paymentMethods } from '@sesafar/rules';
import { checkout, checkoutTraveller, orderAmount, paidAmount, pickedDays } from '../checkout';
import { byId, calendarDate, id, ifStated, optionalText, pageOf, pageQuery, text } from '../fields';
import { returnTo } from '../money';
import { orderTerms } from '../offerings';
import { order, orderReview } from '../orders';
import { identity } from '../people';
import type { RouteTable } from '../route';

const withNote = byId.extend({ note: optionalText(1000).default('') });
const orderStep = {
  method: 'POST',
  access: 'user',
  changes: ['orders', 'seats', 'wallet', 'refunds'],
  input: withNote,
  output: order,
} as const;

export const ordersRoutes = {
  prepareCheckout: {
    method: 'GET',
    path: '/checkout/travellers',
    summary: 'Who can be booked on a slot, and whether each is ready',
    access: 'booker',
    reads: ['travellers', 'documents', 'family', 'orders'],
    input: z.object({ offeringId: id, slotId: id, pilgrimId: id.optional(), ...pickedDays }),
    output: z.object({
      travellers: z.array(checkoutTraveller),
      /** The pilgrims who let this user book for them. */
      pilgrims: z.array(z.object({ id: z.string(), name: z.string() })),
    }),
  },
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Creates an order and holds its seats. A wallet checkout also pays',
    access: 'booker',
    changes: ['orders', 'seats', 'wallet'],
    input: checkout,
    output: order,
    creates: true,
  },
  recoverCheckout: {
    method: 'POST',
    path: '/checkout/recover',
    summary: 'Returns the order created with this `Idempotency-Key`, or guarantees that the key will never create one',
    access: 'booker',
    changes: [],
    input: z.object({ key: text(200) }),
    output: z.object({ orderId: z.string().nullable() }),
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: "Newest first: one's own and followed orders, a partner's incoming orders, or all for an admin",
    access: 'user',
    reads: ['orders', 'family', 'payments', 'refunds'],
    input: pageQuery.extend({ tab: z.enum(orderTabs).optional() }),
    output: pageOf(order),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order with its timeline',
    access: 'user',
    reads: ['orders', 'family', 'payments', 'refunds'],
    input: byId,
    output: order,
  },
  getOrderTerms: {
    method: 'GET',
    path: '/orders/:id/terms',
    summary: "The offering's terms when the order was placed. Editing the offering never changes them",
    access: 'user',
    reads: ['roster'],
    input: byId,
    output: orderTerms,
  },
  payOrder: {
    method: 'POST',
    path: '/orders/:id/pay',
    summary: "Pays from the wallet, or opens the gateway's page, which returns to `/orders/<id>/payment`",
    access: 'booker',
    changes: ['orders', 'wallet'],
    input: byId.extend({
      paymentMethod: z.enum(paymentMethods),
      returnTo,
      /** All that is due without it: a hold's deposit, or the whole balance. */
      amountIdr: ifStated(paidAmount),
    }),
    output: z.object({ order, paymentUrl: z.string().optional(), paymentId: z.string().optional() }),
    once: true,
  },
  cancelOrder: {
    ...orderStep,
    path: '/orders/:id/cancel',
    summary:
      "Cancels with a full refund. After confirmation only an admin can, with a note, and the refund defaults to the request's quote",
    input: withNote.extend({ refundIdr: orderAmount.optional(), requestId: id.optional() }),
    once: true,
  },
  acceptOrder: { ...orderStep, path: '/orders/:id/accept', summary: 'Confirms a paid order' },
  rejectOrder: { ...orderStep, path: '/orders/:id/reject', summary: 'Rejects a paid order and refunds it' },
  startOrder: { ...orderStep, path: '/orders/:id/start', summary: 'Marks a confirmed order as under way' },
  completeOrder: { ...orderStep, path: '/orders/:id/complete', summary: 'Completes an order' },
  remindOrder: {
    ...orderStep,
    path: '/orders/:id/remind',
    summary: 'Reminds the pilgrim of the balance and the documents still due, as the partner or an admin, once a day',
    changes: ['orders'],
    input: byId,
    once: true,
  },
  extendOrder: {
    ...orderStep,
    path: '/orders/:id/extend',
    summary: 'Extends the due date of the balance or later documents, as the partner or an admin',
    changes: ['orders'],
    input: byId.extend({ matter: z.enum(dueMatters), dueDate: calendarDate }),
  },
  acceptTravellerChange: {
    method: 'POST',
    path: '/orders/:id/travellers/:travellerId/accept',
    summary: "Accepts a traveller's new name, sex and birth date on the order, as its partner or an admin",
    access: 'user',
    changes: ['orders', 'vouchers'],
    input: byId.extend({ travellerId: id, seen: identity }),
    output: order,
  },
  reviewOrder: {
    method: 'POST',
    path: '/orders/:id/review',
    summary: "Rates a completed order, once. It counts towards the offering's rating",
    access: 'booker',
    changes: ['orders', 'reviews', 'offerings'],
    input: byId.extend(orderReview.shape),
    output: order,
    creates: true,
  },
} as const satisfies RouteTable;
