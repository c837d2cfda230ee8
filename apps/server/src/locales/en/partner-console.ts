import type { Message } from '..';

export const partnerConsole = {
  note: (companyName: string, title: string, note: string): Message => ({
    title: `A note from ${companyName}`,
    body: `${title}: ${note}`,
  }),
  announcement: (companyName: string, title: string, text: string): Message => ({
    title: `Announcement from ${companyName}`,
    body: `${title}: ${text}`,
  }),
  order: 'Order',
  manifest: {
    title: 'Manifest',
    number: 'No.',
    name: 'Name',
    gender: 'Gender',
    birthDate: 'Birth date',
    nationality: 'Nationality',
    changedTo: 'Changed to, not yet accepted',
    passportNo: 'Passport number',
    passportExpiry: 'Passport expiry',
    status: 'Order status',
    quantity: 'Quantity',
    notes: 'Pilgrim’s notes',
    genders: { female: 'Female', male: 'Male' },
    states: {
      uploaded: 'Being checked',
      verified: 'Verified',
      rejected: 'Rejected',
      missing: 'Missing',
      expires_too_soon: 'Expires too soon',
    },
  },
  statement: {
    title: 'Sales statement',
    byMonth: 'By month',
    entries: 'Transactions',
    month: 'Month',
    orders: 'Orders paid',
    paid: 'Paid (Rp)',
    refunded: 'Refunded (Rp)',
    net: 'Net (Rp)',
    total: 'Total',
    date: 'Date (WIB)',
    offering: 'Offering',
    startDate: 'First day',
  },
};
