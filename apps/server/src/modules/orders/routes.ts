import type { Handlers } from '../../http/handler';
import { actOnOrder, reviewOrder } from './act-on-order';
import { gatewayCallback } from './apply-charge';
import { getCancelLetter, getCancelQuote, requestCancellation } from './cancel-requests';
import { documentChanges } from './guard-documents';
import { listOrders } from './list-orders';
import { payOrder } from './pay-order';
import { getPaymentLink, listPaymentLinks, payByLink, sendPaymentLink, withdrawPaymentLink } from './payment-links';
import { getOrder, getOrderTerms } from './read-orders';
import { recordRefundTransfer, takeOverRefund } from './settle-refunds';

export const ordersHandlers = {
  listOrders,
  getOrder,
  getOrderTerms,
  payOrder,
  cancelOrder: (services, viewer, { id, ...said }) => actOnOrder(services, viewer, id, { kind: 'cancel', ...said }),
  acceptOrder: (services, viewer, { id, note }) => actOnOrder(services, viewer, id, { kind: 'accept', note }),
  rejectOrder: (services, viewer, { id, note }) => actOnOrder(services, viewer, id, { kind: 'reject', note }),
  startOrder: (services, viewer, { id, note }) => actOnOrder(services, viewer, id, { kind: 'start', note }),
  completeOrder: (services, viewer, { id, note }) => actOnOrder(services, viewer, id, { kind: 'complete', note }),
  requestCancellation,
  getCancelQuote,
  getCancelLetter,
  declineCancellation: (services, admin, { id, ...said }) =>
    actOnOrder(services, admin, id, { kind: 'decline_cancel', ...said }),
  withdrawTravellers: (services, viewer, { id, ...said }) =>
    actOnOrder(services, viewer, id, { kind: 'withdraw', ...said }),
  refundOrder: (services, admin, { id, ...said }) => actOnOrder(services, admin, id, { kind: 'credit', ...said }),
  remindOrder: (services, viewer, { id }) => actOnOrder(services, viewer, id, { kind: 'remind_due' }),
  extendOrder: (services, viewer, { id, ...said }) => actOnOrder(services, viewer, id, { kind: 'extend', ...said }),
  sendPaymentLink,
  listPaymentLinks,
  withdrawPaymentLink,
  getPaymentLink,
  payByLink,
  writePartnerNote: (services, partner, { id, partnerNote }) =>
    actOnOrder(services, partner, id, { kind: 'write_note', note: partnerNote }),
  acceptTravellerChange: (services, viewer, { id, ...said }) =>
    actOnOrder(services, viewer, id, { kind: 'accept_traveller', ...said }),
  reviewOrder,
  gatewayCallback,
  takeOverRefund,
  recordRefundTransfer,
  ...documentChanges,
} satisfies Partial<Handlers>;
