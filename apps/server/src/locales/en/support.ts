import type { Message } from '..';

// These also leave by e-mail and SMS, so they hold nothing of what was written.
export const support = {
  chatReply: {
    title: 'A message from the Sesafar team',
    body: 'The team has written to you. Open the chat to read it.',
  },
  ticketReply: (number: number): Message => ({
    title: 'Your ticket has an answer',
    body: `The team has replied to ticket #${number}.`,
  }),
  ticketClosed: (number: number): Message => ({
    title: 'Your ticket is closed',
    body: `The team has closed ticket #${number}. If you still need help, reply and it opens again.`,
  }),
};
