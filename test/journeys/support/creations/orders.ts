import { also, asPilgrim, atOrder, form, tap, type Creations } from '../approaches';
import { choose, chooseScan } from '../controls';

export const ordersCreations: Creations = {
  placeOrder: [
    'orders',
    async ({ page, given, open }) => {
      const { offering } = await given.offering({ category: 'hotel' });
      await open(`/checkout?offeringId=${offering.id}`, await given.pilgrim({ toppedUpIdr: 5_000_000 }));
      await page.getByRole('radio', { name: /^Wallet/ }).click();
      return tap(page, 'Confirm and pay');
    },
    'Alhamdulillah, payment received',
  ],
  topUpWallet: ['payments', form(asPilgrim('/wallet'), 'Top up', { Amount: '250.000' }, 'Continue to payment')],
  sendPaymentLink: [
    'payment_links',
    form(
      async (given) => {
        const { order, pilgrim } = await given.paidOrder({ depositIdr: 200_000, checkout: { plan: 'deposit' } });
        return [`/orders/${order.id}`, pilgrim];
      },
      'Ask someone to help pay',
      { Amount: '250.000' },
      'Make a link',
    ),
  ],
  requestCancellation: [
    'cancel_requests',
    form(atOrder('confirmedOrder', 'pilgrim'), 'Ask to cancel', { 'Tell us more': 'I am ill' }, 'Send request'),
    'Cancellation request',
  ],
  reviewOrder: [
    'reviews',
    also(form(atOrder('completedOrder', 'pilgrim'), 'Rate and review', {}, 'Send review'), ({ page }) =>
      choose(page, '5 stars'),
    ),
    'Book again',
  ],
  attachOrderFile: [
    'order_files',
    also(
      form(atOrder('confirmedOrder', 'partner', '/voucher'), 'Attach', { 'What is it?': 'Visa' }, 'Attach file'),
      ({ page }) => chooseScan(page),
    ),
  ],
};
