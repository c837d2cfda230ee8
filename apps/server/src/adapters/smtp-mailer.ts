import pLimit from 'p-limit';
import { SECOND_MS } from '@sesafar/rules';
import type { Handover, Mailer } from '../outside';
import type { Settings } from '../settings';
import { mailComposer } from './compose-mail';
import { keepSmtpConnections, type SmtpError } from './smtp-connections';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
// For a message in all, its turn included. It is under the 20 seconds for which the app waits for a code to be sent.
const SEND_TIMEOUT_MS = 15 * SECOND_MS;
const CONNECTIONS = 5;

/** A status of 5.7 is about our own right to send, which the operator can put right. */
const NO_SUCH_MAILBOX = /^(501|55[013])(?![ -]5\.7\.)/;

function explain({ code, command, response = '', responseCode }: SmtpError): Handover {
  if (command === 'RCPT TO' && NO_SUCH_MAILBOX.test(response)) return 'undeliverable';
  // A mail server's reply can quote the message, sign-in code and all, so only its numbers are kept.
  throw new Error(`SMTP delivery failed (${[code, responseCode].join(' ').trim()})`);
}

export function createSmtpMailer({ url, from }: Settings['mail']): Mailer & { close: () => void } {
  const connections = keepSmtpConnections(url, {
    // A password is never sent before the connection is encrypted.
    requireTLS: new URL(url).username !== '',
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  const compose = mailComposer(from);
  const inTurn = pLimit(CONNECTIONS);

  return {
    send: (mail) =>
      new Promise((resolve, reject) => {
        let givenUp = false;
        const timer = setTimeout(() => {
          givenUp = true;
          reject(new Error('SMTP delivery timed out'));
        }, SEND_TIMEOUT_MS);
        inTurn(async () => givenUp || connections.send(compose(mail)))
          .then((): Handover => 'accepted', explain)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
    close: connections.close,
  };
}
