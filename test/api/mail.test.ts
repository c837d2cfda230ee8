import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../apps/server/src/adapters/smtp-mailer';
import { newEmail } from '../support/given';
import { addressOf } from '../support/local-servers';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { guestWith } = await testStack();

async function smtpUrlOf(options: SMTPServerOptions, login = '') {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    ...options,
  });
  smtp.on('error', () => undefined);
  return `smtp://${login}${await addressOf(smtp.server)}`;
}

const guestMailedBy = async (options: SMTPServerOptions, login?: string) =>
  guestWith({ SMTP_URL: await smtpUrlOf(options, login) });

async function mailerWith(options?: SMTPServerOptions) {
  const received: ParsedMail[] = [];
  const url = await smtpUrlOf({
    ...options,
    onData: (stream, _session, done) => void simpleParser(stream).then((mail) => received.push(mail) && done()),
  });
  const mailer = createSmtpMailer({ url, from: '"Sesafar, Umrah" <salam@example.test>' });
  onTestFinished(mailer.close);
  return { mailer, received };
}

const plainMail = { to: 'siti@example.test', subject: 'Salam', text: 'Salam', html: '<p>Salam</p>' };

test('a mail arrives as written, and no text in it can add a header or a recipient', async () => {
  const { mailer, received } = await mailerWith();
  const subject = `مكة ${'“Ziarah” 🕋 '.repeat(20)}=?UTF-8?B?eA==?=`;
  const [text, html] = [`${'é'.repeat(2000)}\n.\n--sesafar-part--`, '<p>السلام</p>'];
  await mailer.send({ ...plainMail, subject: `${subject}\r\nBcc: x@example.test`, text, html });
  await expect(mailer.send({ ...plainMail, to: 'a@example.test\r\nBcc: x@example.test' })).rejects.toThrow('EENVELOPE');

  const from = { value: [{ name: 'Sesafar, Umrah', address: 'salam@example.test' }] };
  expect(received).toMatchObject([
    { from, to: { text: plainMail.to }, subject: `${subject} Bcc: x@example.test`, text, html },
  ]);
  const lines = received[0]!.headerLines.flatMap(({ line }) => line.split('\r\n'));
  expect(lines.filter((line) => line.length > 78 || line.startsWith('Bcc'))).toEqual([]);
});

test('mail shares a connection, and goes on a new one when the server will take no more on it', async () => {
  const sessions: string[] = [];
  const { mailer, received } = await mailerWith({
    onMailFrom(_address, { id }, done) {
      sessions.push(id);
      const tooMany = sessions.filter((each) => each === id).length > 2;
      done(tooMany ? Object.assign(new Error('Too many messages'), { responseCode: 421 }) : undefined);
    },
  });
  for (const mail of times(5, () => plainMail)) expect(await mailer.send(mail)).toBe('accepted');
  expect([received.length, new Set(sessions).size]).toEqual([5, 3]);
});

test('a mail server that hangs is given up on before the app stops waiting, however many wait their turn', async () => {
  const guest = await guestMailedBy({ onRcptTo: () => undefined });
  const asked = times(20, () => guest.requestCode({ email: newEmail() }, { signal: AbortSignal.timeout(20_000) }));
  expect(await tally(asked)).toEqual({ '503 delivery_failed': 20 });
});

test.each([
  [550, '5.1.1 No such user', '422 address_refused'],
  [550, '5.7.1 Relaying denied', '503 delivery_failed'],
  [451, '4.3.0 Try later', '503 delivery_failed'],
])('"%i %s" about the recipient is %s', async (responseCode, words, outcome) => {
  const guest = await guestMailedBy({
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(words), { responseCode })),
  });
  expect(await outcomeOf(guest.requestCode({ email: newEmail() }))).toBe(outcome);
});

test('a mail server that offers no encryption is never sent the password', async () => {
  const onAuth = vi.fn((_login, _session, done) => done(null, { user: 'sesafar' }));
  const guest = await guestMailedBy({ allowInsecureAuth: true, onAuth }, 'sesafar:rahasia@');
  expect(await outcomeOf(guest.requestCode({ email: newEmail() }))).toBe('503 delivery_failed');
  expect(onAuth).not.toHaveBeenCalled();
});
