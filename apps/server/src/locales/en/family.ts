import type { Message } from '..';

export const family = {
  invited: (name: string, days: number): Message => ({
    title: 'An invitation to follow an umrah',
    body: `${name || 'A pilgrim'} invites you to follow their orders and trip on Sesafar. Sign in and accept within ${days} days.`,
  }),
  accepted: (name: string): Message => ({
    title: 'Invitation accepted',
    body: `${name} now follows your orders and trip.`,
  }),
};
