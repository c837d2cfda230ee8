import { checkoutOf } from '../../support/given';
import type { Caller } from '../cast';
import { admin, bookers, family, idOf, row, users } from '../row';
import type { Scene } from '../scene';

const fulfillers: Caller[] = ['partner', 'admin'];
const theOrder = (s: Scene) => idOf(s.order);
const theSlot = (s: Scene) => ({ offeringId: s.offering.id, slotId: s.slot.id });
const forOwner = (s: Scene) => checkoutOf(s.offering, s.owner, { paymentMethod: 'wallet' });
const cancelRequest = async (s: Scene) => ({ ...(await idOf(s.fresh.confirmed())), reason: 'Sakit' });

export const orderRows = [
  row('listOrders', users, () => ({ limit: 100 })),
  row('getOrder', [...family, ...fulfillers], theOrder),
  row('getOrder', [...family, 'admin'], (s) => idOf(s.fresh.hold()), { of: 'unpaid' }),
  row('getOrderPlan', [...family, 'staff'], theOrder),
  row('getOrderTerms', [...family, ...fulfillers], theOrder),
  row('getOrderTerms', [...family, 'admin'], (s) => idOf(s.fresh.hold()), { of: 'unpaid' }),
  row('listOrderAnnouncements', [...family, ...fulfillers], theOrder),
  row('listOrderAnnouncements', [...family, 'admin'], (s) => idOf(s.fresh.hold()), { of: 'unpaid' }),
  row('getCalendarFile', family, (s) => ({ pilgrimId: s.owner.id })),

  row('prepareCheckout', bookers, theSlot),
  row('prepareCheckout', ['owner', 'bookingMember'], (s) => ({ ...theSlot(s), pilgrimId: s.owner.id }), {
    of: 'for the owner',
  }),
  row('placeOrder', ['owner', 'bookingMember'], (s) => ({ ...forOwner(s), pilgrimId: s.owner.id })),
  row('placeOrder', ['owner'], forOwner, { of: "taking the owner on one's own order" }),
  row('recoverCheckout', bookers, () => ({ key: 'lost' })),

  row('payOrder', ['owner'], async (s) => ({ ...(await idOf(s.fresh.hold())), paymentMethod: 'wallet' })),
  row('cancelOrder', ['owner', 'admin'], (s) => idOf(s.fresh.paid())),
  row('cancelOrder', admin, async (s) => ({ ...(await idOf(s.fresh.confirmed())), note: 'Sakit', refundIdr: 5000 }), {
    of: 'confirmed',
    but: { owner: '409 invalid_transition' },
  }),
  row('acceptOrder', fulfillers, (s) => idOf(s.fresh.paid())),
  row('rejectOrder', fulfillers, async (s) => ({ ...(await idOf(s.fresh.paid())), note: 'Habis' })),
  row('startOrder', fulfillers, (s) => idOf(s.fresh.confirmed())),
  row('completeOrder', fulfillers, (s) => idOf(s.fresh.started())),
  row('requestCancellation', ['owner'], cancelRequest),
  row('declineCancellation', admin, async (s) => ({
    ...(await idOf(s.owner.requestCancellation(await cancelRequest(s)))),
    note: 'Tiket sudah terbit',
  })),
  row('acceptTravellerChange', fulfillers, (s) => s.fresh.travellerChange()),
  row('reviewOrder', ['owner'], async (s) => ({ ...(await idOf(s.fresh.completed())), stars: 5 })),

  row('getVoucher', ['owner', ...fulfillers], theOrder),
  row('getVoucherPdf', ['owner', ...fulfillers], theOrder),
  row('getReceiptPdf', ['owner', 'admin'], theOrder),
  row('attachOrderFile', fulfillers, async (s, caller) => ({
    ...(await idOf(s.fresh.confirmed())),
    fileKey: await s.given.file(caller),
    title: 'Visa',
  })),
  row('getOrderFile', ['owner', ...fulfillers], (s) => s.orderFile),
  row('getOrderFile', [], (s) => ({ id: s.order.id, key: s.passport.fileKey }), {
    of: 'the passport',
    but: { owner: '404 not_found', partner: '404 not_found', admin: '404 not_found' },
  }),
  row('removeOrderFile', fulfillers, (s) => s.fresh.orderFile()),
];
