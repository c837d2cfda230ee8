import { targetKind, type Language } from '@sesafar/rules';
import { delivery } from '../../jobs/job';
import type { Message } from '../../locales';
import type { Handover, SmsSender } from '../../outside';
import type { Services } from '../../services';
import { renderMail } from './render-mail';
import { renderSms } from './render-sms';
import { allowSms, type SmsUse } from './sms-allowance';
import { whyUnreachable } from './sms-reach';

interface Letter extends Message, SmsUse {
  /** An e-mail address or a phone number. */
  to: string;
  language: Language;
  /** A path in the app. */
  target?: string;
}

async function sendSms(services: Services, sms: SmsSender, letter: Letter, link?: string): Promise<Handover> {
  const takeBack = await allowSms(services, letter);
  if (!takeBack) return 'undeliverable';
  return sms.send({ to: letter.to, text: renderSms(letter, link) }).catch(async (error: unknown) => {
    // Otherwise the retries of an outage would use up the day's SMS.
    await takeBack();
    throw error;
  });
}

/** Sends an e-mail or an SMS at once. It rejects only where another try may work. */
export async function sendMessage(services: Services, letter: Letter): Promise<Handover> {
  const { mail, sms, settings } = services;
  const { to, title, body, target } = letter;
  const link = target && settings.appUrl + target;
  if (targetKind(to) === 'email')
    return mail.send({ to, subject: title, text: link ? `${body}\n${link}` : body, html: renderMail(letter, link) });
  return sms && !whyUnreachable(services, to) ? sendSms(services, sms, letter, link) : 'undeliverable';
}

/** The same after the commit, to an address that may have no account. */
export const sendLetter = delivery<Letter>('send_letter', sendMessage);
