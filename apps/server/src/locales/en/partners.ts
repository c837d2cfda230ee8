import type { Message } from '..';

export const partners = {
  approved: (companyName: string, note: string): Message => ({
    title: 'Your partner application is approved',
    body: `We have checked the licence of ${companyName}. You can now publish offerings. ${note}`.trim(),
  }),
  refused: (companyName: string, reason: string): Message => ({
    title: 'Your partner application was not approved',
    body: `We could not approve ${companyName}. You can correct the details and apply again. Reason: ${reason}`,
  }),
};
