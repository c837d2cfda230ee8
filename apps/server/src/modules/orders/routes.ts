import type { Handlers } from '../../http/handler';
import { actOnOrder } from './act-on-order';
import { gatewayCallback } from './apply-charge';
import { declineCancellation, requestCancellation } from './cancel-requests';
import { addDocument, deleteDocument, reviewDocument } from './guard-documents';
import { listOrders } from './list-orders';
import { prepareCheckout } from './party';
import { payOrder } from './pay-order';
import { placeOrder, recoverCheckout } from './place-order';
import { getOrder } from './read-orders';
import { reviewOrder } from './review-order';
import { recordRefundTransfer, takeOverRefund } from './settle-refunds';

export const ordersHandlers = {
  prepareCheckout,
  placeOrder,
  recoverCheckout,
  listOrders,
  getOrder,
  payOrder,
  cancelOrder: (services, viewer, request) => actOnOrder(services, viewer, 'cancel', request),
  acceptOrder: (services, viewer, request) => actOnOrder(services, viewer, 'accept', request),
  rejectOrder: (services, viewer, request) => actOnOrder(services, viewer, 'reject', request),
  startOrder: (services, viewer, request) => actOnOrder(services, viewer, 'start', request),
  completeOrder: (services, viewer, request) => actOnOrder(services, viewer, 'complete', request),
  requestCancellation,
  declineCancellation,
  reviewOrder,
  gatewayCallback,
  takeOverRefund,
  recordRefundTransfer,
  addDocument,
  deleteDocument,
  verifyDocument: (services, _admin, request) =>
    reviewDocument(services, { ...request, state: 'verified', rejectReason: null }),
  rejectDocument: (services, _admin, request) => reviewDocument(services, { ...request, state: 'rejected' }),
} satisfies Partial<Handlers>;
