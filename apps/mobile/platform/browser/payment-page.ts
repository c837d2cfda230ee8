import type { PaymentPage } from '../types/payment-page';

export const paymentPage: PaymentPage = {
  returnTo: 'browser',
  // In the same tab, because a new one opened after a request is blocked as a pop-up.
  open: (url) => Promise.resolve(window.location.assign(url)),
};
