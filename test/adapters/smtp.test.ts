import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { describe, expect, test } from 'vitest';
import { outcomeOf, testStack } from '../api/test-stack';
import { setting } from './peer-settings';

const { guestWith } = await testStack();
const [mailbox, email] = [path.join(setting('MAILDIR'), 'new'), 'siti@sesafar.test'];
const delivered = () => readdir(mailbox).catch((): string[] => []);

describe.each(['SMTP_URL', 'SMTPS_URL'])('through %s', (name) => {
  const urlWith = (changes: Partial<URL>) => Object.assign(new URL(setting(name)), changes).href;

  test('a code arrives over TLS, and signs in', async () => {
    const [guest, earlier] = [await guestWith({ SMTP_URL: setting(name) }), await delivered()];
    await guest.requestCode({ email });
    await expect.poll(delivered).toHaveLength(earlier.length + 1);
    const newest = (await delivered()).find((file) => !earlier.includes(file))!;
    const { headers, text } = await simpleParser(await readFile(path.join(mailbox, newest)));

    expect(String(headers.get('received'))).toMatch(/with esmtpsa\s+\(TLS1\.[23]\)/);
    expect((await guest.verifyCode({ target: email, code: /\d{6}/.exec(text!)![0] })).user.email).toBe(email);
  });

  test('an address with no mailbox is refused as such', async () => {
    const guest = await guestWith({ SMTP_URL: setting(name) });
    expect(await outcomeOf(guest.requestCode({ email: 'sitti@sesafar.test' }))).toBe('422 address_refused');
  });

  test.each([
    ['a wrong password', { password: 'wrong' }],
    ['a certificate for another name', { hostname: '127.0.0.1' }],
  ])('%s is a failure', async (_fault, changes) => {
    const guest = await guestWith({ SMTP_URL: urlWith(changes) });
    expect(await outcomeOf(guest.requestCode({ email }))).toBe('503 delivery_failed');
  });
});
