import type { Message } from '..';

const kinds = { email: 'e-mail address', phone: 'phone number' };

export const profile = {
  contactChanged: (kind: keyof typeof kinds): Message => ({
    title: `Your account has a new ${kinds[kind]}`,
    body: `A new ${kinds[kind]} now signs in to your Sesafar account. If this was not you, contact the Sesafar team at once.`,
  }),
};
