import type { Message } from '..';

export const mail = {
  open: 'Open in Sesafar',
  footer: 'Sesafar never asks for your code, or for a transfer to a personal account.',
  code: (code: string, minutes: number): Message => ({
    title: 'Your Sesafar code',
    body: `${code} is your code. It works for ${minutes} minutes. Do not give it to anyone.`,
  }),
};
