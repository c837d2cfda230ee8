import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { PaymentPage } from '../types/payment-page';

export const paymentPage: PaymentPage = {
  returnTo: 'app',
  async open(url) {
    // An auth session closes itself at the app's link. Unless it is ephemeral, iOS first asks about "signing in".
    await openAuthSessionAsync(url, createURL(''), { preferEphemeralSession: true });
  },
};
