import type { Message } from '..';

export const staff = {
  invited: (companyName: string, days: number): Message => ({
    title: 'An invitation to join a company’s staff',
    body: `${companyName} invites you to its Partner Console on Sesafar. Sign in and accept within ${days} days.`,
  }),
  joined: (name: string): Message => ({
    title: 'A new member of staff',
    body: `${name} has accepted your invitation, and can now work in the Partner Console.`,
  }),
  removed: (companyName: string): Message => ({
    title: 'You are no longer on the staff',
    body: `${companyName} has ended your access to its Partner Console. Your own account stays as it is.`,
  }),
  changeApproved: (companyName: string, licenseNo: string): Message => ({
    title: 'Your company’s new details are approved',
    body: `Pilgrims now see ${companyName}, licence ${licenseNo}.`,
  }),
  changeRefused: (companyName: string, reason: string): Message => ({
    title: 'Your company’s new details were not approved',
    body: `${companyName} keeps its name and licence number. Reason: ${reason}`,
  }),
};
