import type { Message } from '..';

// These also leave by e-mail and SMS, so they hold nothing of what was written.
export const support = {
  chatReply: {
    title: 'A message from the Sesafar team',
    body: 'The team has written to you. Open the chat to read it.',
  },
  fromPartner: (partner: string): Message => ({
    title: `A message from ${partner}`,
    body: 'They have written to you about your order. Open the chat to read it.',
  }),
  fromPilgrim: (code: string): Message => ({
    title: `A message about order ${code}`,
    body: 'The pilgrim has written to you. Open the chat to read it.',
  }),
  messageRemoved: (reason: string): Message => ({
    title: 'The Sesafar team removed a message of yours',
    body: `Reason: ${reason}`,
  }),
  ticketReply: (number: number): Message => ({
    title: 'Your ticket has an answer',
    body: `The team has replied to ticket #${number}.`,
  }),
  ticketClosed: (number: number): Message => ({
    title: 'Your ticket is closed',
    body: `The team has closed ticket #${number}. If you still need help, reply and it opens again.`,
  }),
};
