import type { BankAccount } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { Message } from '..';

type Transfer = BankAccount & { amountIdr: number; transferRef: string };

export const admin = {
  takenDown: (title: string, reason: string): Message => ({
    title: 'An offering was taken down',
    body: `“${title}” has left the catalog, and its orders run on. Put it right, then ask us in the Help Center to allow it again. Reason: ${reason}`,
  }),
  allowed: (title: string): Message => ({
    title: 'An offering is allowed again',
    body: `You can now publish “${title}” again.`,
  }),
  paidOut: ({ amountIdr, bankName, accountNo, transferRef }: Transfer): Message => ({
    title: 'Wallet balance paid out',
    body: `We transferred ${formatRupiah(amountIdr)} from your wallet to the ${bankName} account ending in ${accountNo.slice(-4)}. Reference: ${transferRef}`,
  }),
  orderSheet: {
    title: 'Orders',
    placedOn: 'Placed (WIB)',
    status: 'Status',
    phone: 'Phone',
    email: 'E-mail',
    offering: 'Offering',
    startDate: 'First day',
    endDate: 'Last day',
    total: 'Total (Rp)',
    paid: 'Paid (Rp)',
    refunded: 'Refunded (Rp)',
    payments: 'Payments',
    fees: 'Cancellation fees (Rp)',
    credits: 'Credits (Rp)',
    balance: 'Balance (Rp)',
    balanceDue: 'Balance due',
    commission: 'Commission taken (Rp)',
  },
};
