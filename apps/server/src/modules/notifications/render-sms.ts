import type { Message } from '../../locales';

// Each part of an SMS is paid for, and the link leads to the rest.
const MAX_BODY_LETTERS = 240;

export function renderSms({ body }: Message, link?: string): string {
  // One curly quote would switch the whole SMS to an alphabet in which it takes twice the parts.
  const letters = [...body.replace(/[“”]/g, '"').replace(/[‘’]/g, "'")];
  const shown = letters.slice(0, MAX_BODY_LETTERS).join('') + (letters.length > MAX_BODY_LETTERS ? '...' : '');
  return link ? `Sesafar: ${shown}\n${link}` : `Sesafar: ${shown}`;
}
