import { DAY_MS, targetKind, type Language } from '@sesafar/rules';
import { delivery } from '../../jobs/job';
import type { Message } from '../../locales';
import { spend } from '../../rate-limit';
import type { Services } from '../../services';
import { renderMail } from './render-mail';

interface Letter extends Message {
  /** An e-mail address or a phone number. */
  to: string;
  language: Language;
  /** A path in the app. */
  target?: string;
}

export function smsPrefixes({ sms, settings }: Services): string[] {
  return sms ? settings.sms.prefixes : [];
}

export function canReach(services: Services, to: string): boolean {
  return targetKind(to) === 'email' || smsPrefixes(services).some((prefix) => to.startsWith(prefix));
}

/** Sends an e-mail or an SMS at once. A phone that SMS does not reach gets nothing. */
export async function sendMessage(services: Services, letter: Letter): Promise<void> {
  const { db, mail, sms, settings } = services;
  const { to, title, body, target } = letter;
  const link = target && settings.appUrl + target;
  const text = link ? `${body}\n${link}` : body;
  if (targetKind(to) === 'email') {
    await mail.send({ to, subject: title, text, html: renderMail(letter, link) });
  } else if (canReach(services, to)) {
    const takeBack = await spend(db, { name: 'sms', times: settings.sms.dailyCap, perMs: DAY_MS }, 'all');
    await sms?.send({ to, text: `Sesafar: ${text}` }).catch(async (error: unknown) => {
      // Otherwise the retries of an outage would use up the day's sign-in codes.
      await takeBack();
      throw error;
    });
  }
}

/** The same after the commit, to an address that may have no account. */
export const sendLetter = delivery<Letter>('send_letter', sendMessage);
