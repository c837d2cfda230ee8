import { z } from 'zod';
import { MAX_QUANTITY } from '@sesafar/rules';
import { orderAmount, paidAmount, travellerIds } from '../checkout';
import { byId, count, id, ifStated, optionalText, text } from '../fields';
import { order } from '../orders';
import { download, type RouteTable } from '../route';

/** The request that the admin saw. If it is no longer open, the answer is `already_decided`. */
const requestId = id.optional();

export const cancellationsRoutes = {
  getCancelQuote: {
    method: 'GET',
    path: '/orders/:id/cancel-quote',
    summary: "Today's fee and refund for cancelling some or all travellers. Both are null when there is no quote",
    access: 'user',
    reads: ['orders', 'payments'],
    input: byId.extend({ travellers: ifStated(count(1, MAX_QUANTITY)) }),
    output: z.object({ feeIdr: z.number().nullable(), refundIdr: z.number().nullable() }),
  },
  requestCancellation: {
    method: 'POST',
    path: '/orders/:id/cancel-request',
    summary: 'Requests cancellation of a confirmed order, or withdrawal of some travellers. This locks in the fee',
    access: 'booker',
    changes: ['orders'],
    input: byId.extend({
      reason: text(1000),
      travellerIds: travellerIds.optional(),
      /** An uploaded doctor's letter. */
      letterKey: id.optional(),
    }),
    output: order,
    creates: true,
  },
  getCancelLetter: {
    method: 'GET',
    path: '/orders/:id/cancel-requests/:requestId/letter',
    summary: "The doctor's letter on a cancellation request, for the pilgrim, the requester or an admin",
    access: 'user',
    input: byId.extend({ requestId: id }),
    output: download,
  },
  declineCancellation: {
    method: 'POST',
    path: '/admin/orders/:id/cancel-request/decline',
    summary: 'Declines the open request to cancel. Cancelling the order, or withdrawing its travellers, approves it',
    access: 'admin',
    changes: ['orders'],
    input: byId.extend({ note: text(1000), requestId }),
    output: order,
    once: true,
  },
  withdrawTravellers: {
    method: 'POST',
    path: '/orders/:id/withdraw',
    summary:
      'Withdraws some travellers from a per-person order. After confirmation only an admin can, and may set the fee',
    access: 'user',
    changes: ['orders', 'seats', 'wallet', 'refunds', 'vouchers'],
    input: byId.extend({
      travellerIds,
      note: optionalText(1000).default(''),
      feeIdr: ifStated(orderAmount),
      requestId,
    }),
    output: order,
    once: true,
  },
  refundOrder: {
    method: 'POST',
    path: '/admin/orders/:id/refund',
    summary: "Refunds part of an order's net payments, without increasing its balance",
    access: 'admin',
    changes: ['orders', 'refunds'],
    input: byId.extend({ amountIdr: paidAmount, note: text(1000) }),
    output: order,
    once: true,
  },
} as const satisfies RouteTable;
