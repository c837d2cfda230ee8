import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../environment';
import type { Inbox } from './inbox';

/** A mail server on a free loopback port that delivers everything to the inbox or, without one, takes it unread. */
export async function startSmtp(inbox?: Inbox): Promise<{ url: string; close: () => Promise<void> }> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      if (!inbox) return void stream.on('end', done).resume();
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) inbox.add({ to: address, subject, text: text.trim() });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which must not end the dev tools.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, LOOPBACK);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
