import { createTransport } from 'nodemailer';
import { SECOND_MS } from '@sesafar/rules';
import type { Mailer } from '../outside';
import type { Settings } from '../settings';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const SILENCE_TIMEOUT_MS = 20 * SECOND_MS;

export function createSmtpMailer({ url, from }: Settings['mail']): Mailer & { close: () => void } {
  const transport = createTransport({
    url,
    pool: true,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail }).catch((error: unknown) => {
        // A mail server's reply can quote the message, sign-in code and all, so only its numbers are kept.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`The mail server did not take the message (${[code, responseCode].join(' ').trim()})`);
      });
    },
    close: () => transport.close(),
  };
}
