import type { BankAccount } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { Message } from '..';

const kinds = { email: 'e-mail address', phone: 'phone number' };
type Kind = keyof typeof kinds;

export const alerts = {
  newDevice: (kind: Kind, deviceName: string): Message => ({
    title: 'A sign-in on a new device',
    body: `Your ${kinds[kind]} was used to sign in to Sesafar on a new device${deviceName && ` (${deviceName})`}. You can sign it out under Profile.`,
  }),
  contactChanged: (kind: Kind): Message => ({
    title: `Your account has a new ${kinds[kind]}`,
    body: `A new ${kinds[kind]} now signs in to your Sesafar account.`,
  }),
  phoneRemoved: {
    title: 'Your phone number was removed',
    body: 'Only your e-mail address signs in to your Sesafar account now.',
  },
  refundAccount: (amountIdr: number, lastDigits: string): Message => ({
    title: 'A bank account was named for your refund',
    body: `Your refund of ${formatRupiah(amountIdr)} goes to the bank account ending in ${lastDigits}.`,
  }),
  payoutAccount: (companyName: string, { bankName, accountNo, accountName }: BankAccount): Message => ({
    title: 'A bank account was named for your payouts',
    body: `Payouts to ${companyName} now go to the ${bankName} account ending in ${accountNo.slice(-4)}, in the name of ${accountName}.`,
  }),
  phoneReplaced: (lastDigits: string): Message => ({
    title: 'Your phone number was replaced',
    body: `Someone asked the Sesafar team to move your account to the number ending in ${lastDigits}. We did, and signed out all its devices.`,
  }),
  notYou: (supportEmail: string): string => `If this was not you, write to ${supportEmail} at once.`,
};
