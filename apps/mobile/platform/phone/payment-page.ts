import { APP_SCHEME } from '@sesafar/rules';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { PaymentPage } from '../types/payment-page';

export const paymentPage: PaymentPage = {
  returnTo: 'app',
  async open(url) {
    // An auth session closes itself at the app's link. Unless it is ephemeral, iOS first asks about "signing in".
    await openAuthSessionAsync(url, `${APP_SCHEME}://`, { preferEphemeralSession: true });
  },
};
