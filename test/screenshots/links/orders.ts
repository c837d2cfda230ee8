import { first, idIn, tripUnderWay, type SampleLinks } from '../sample-links';

export const ordersLinks: SampleLinks = async ({ pilgrim, payingPilgrim, overduePilgrim, partner }) => {
  const trip = await tripUnderWay(pilgrim);
  const unpaid = await first(pilgrim.listOrders(), ({ status }) => status === 'awaiting_payment');
  const inParts = await idIn(payingPilgrim.listOrders());
  return {
    '/pay/[id]': `/pay/${await idIn(payingPilgrim.listPaymentLinks({ id: inParts }))}`,
    '/orders/in-parts': `/orders/${inParts}`,
    '/orders/[id]/balance': `/orders/${inParts}/balance`,
    '/orders/overdue': `/orders/${await idIn(overduePilgrim.listOrders())}`,
    '/partner/orders/owing': `/partner/orders?show=owing&id=${await idIn(partner.listIncomingOrders({ state: 'owing' }))}`,
    '/checkout': `/checkout?offeringId=${await idIn(pilgrim.listOfferings({ category: 'package', sort: 'rating', seats: 2 }))}`,
    '/orders/[id]': `/orders/${trip.id}`,
    '/orders/unpaid': `/orders/${unpaid.id}`,
    '/orders/cancelled': `/orders/${await idIn(pilgrim.listOrders({ tab: 'cancelled' }))}`,
    '/orders/[id]/payment': `/orders/${unpaid.id}/payment`,
    '/orders/[id]/booked': `/orders/${trip.id}/booked`,
    '/orders/[id]/voucher': `/orders/${trip.id}/voucher`,
    '/partner/orders/chosen': `/partner/orders?id=${await idIn(partner.listOrders({ tab: 'active' }))}`,
  };
};
