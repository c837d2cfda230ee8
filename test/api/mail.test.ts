import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, test, vi } from 'vitest';
import { newEmail } from '../support/given';
import { addressOf } from '../support/local-servers';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { guestWith } = await testStack();

async function guestMailedBy(options: SMTPServerOptions, login = '') {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    ...options,
  });
  smtp.on('error', () => undefined);
  return guestWith({ SMTP_URL: `smtp://${login}${await addressOf(smtp.server)}` });
}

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
