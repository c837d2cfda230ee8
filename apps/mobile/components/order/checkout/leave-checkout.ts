import type { Order } from '@sesafar/contract';
import { router } from 'expo-router';
import { paymentLink } from '@/components/order/orders/PayButton';
import { discardDraft } from '@/stores/checkout-drafts';

/** Goes on to the order's payment, and unless told otherwise straight to the gateway's page if it is still to be paid. */
export function leaveCheckoutFor(order: Order, toGateway = order.allowedActions.includes('pay')): void {
  discardDraft(order.offeringId);
  router.replace(paymentLink(order.id, toGateway));
}
