import type { Message } from '..';

export const copies = {
  sent: (pilgrim: string, code: string): Message => ({
    title: 'Copies of documents have come in',
    body: `You can now open them on ${pilgrim}’s order ${code}.`,
  }),
  opened: (partner: string): Message => ({
    title: `${partner} opened your documents`,
    body: 'You can see who opened each copy and when, and take any of them back.',
  }),
};
