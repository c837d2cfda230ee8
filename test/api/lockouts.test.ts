import { beforeEach, expect, test } from 'vitest';
import type { ApiClient } from '@sesafar/contract';
import { rateLimits } from '@sesafar/database';
import { callerWith } from '../support/callers';
import { codesOf, otherThan } from '../support/codes';
import { newEmail } from '../support/given';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, db, given, guest } = await testStack({ env: { TRUSTED_PROXIES: '1' } });
const { age, codeFor } = codesOf(stack, guest);
beforeEach(async () => void (await db.delete(rateLimits)));

const from = (address: string, headers?: object) =>
  callerWith(stack.apiUrl, { 'X-Forwarded-For': address, ...headers });

async function signIn(email: string, caller = guest) {
  await age(email, 61);
  return outcomeOf(codeFor({ email }, caller).then(caller.verifyCode));
}

/** Five wrong guesses at each of so many live codes. */
async function guessAt(email: string, codes: number, guesser: (code: number) => ApiClient) {
  for (let sent = 0; sent < codes; sent++) {
    await age(email, 61);
    const code = otherThan((await codeFor({ email })).code);
    expect(await tally(times(5, () => guesser(sent).verifyCode({ target: email, code })))).toEqual({
      '401 invalid_code': 5,
    });
  }
}

test('a hundred guesses with no code outstanding lock nobody out', async () => {
  const { email } = await given.admin();
  const guesses = times(100, (turn) => from(`203.0.113.${turn % 5}`).verifyCode({ target: email, code: '000000' }));
  expect(await tally(guesses)).toEqual({ '401 invalid_code': 100 });
  expect(await signIn(email)).toBe('ok');
});

test('of twenty requests for a code at once one is sent, and the others spend nothing', async () => {
  const email = newEmail();
  expect(await tally(times(20, () => guest.requestCode({ email })))).toEqual({ ok: 1, '429 rate_limited': 19 });
  for (let sent = 1; sent < 10; sent++) expect(await signIn(email)).toBe('ok');
});

test('twenty wrong guesses at live codes lock out their address, whatever it says of itself, and end no session', async () => {
  const { email, getMe } = await given.pilgrim();
  await guessAt(email, 4, () => from('203.0.113.1'));

  expect(await signIn(email, from('203.0.113.1'))).toBe('429 rate_limited');
  expect(await signIn(email, from('203.0.113.2, 203.0.113.1'))).toBe('429 rate_limited');
  expect(await signIn(email, from('203.0.113.2'))).toBe('ok');
  expect(await outcomeOf(getMe())).toBe('ok');
});

test('IPv6 addresses count by their /64', async () => {
  const email = newEmail();
  await guessAt(email, 4, (code) => from(`2001:db8:0:1::${code + 1}`));

  expect(await signIn(email, from('2001:db8:0:1:ffff::9'))).toBe('429 rate_limited');
  expect(await signIn(email, from('2001:db8:0:2::1'))).toBe('ok');
});

test('a device that has signed in before still can when strangers at its address have used up codes and guesses', async () => {
  const { email } = await given.admin();
  const [hers, strangers] = ['her-phone', 'a-stranger'].map((key) => from('203.0.113.1', { 'X-Device-Key': key }));
  expect(await signIn(email, hers)).toBe('ok');

  await guessAt(email, 4, () => strangers!);
  for (let sent = 5; sent < 10; sent++) expect(await signIn(email, strangers)).toBe('429 rate_limited');
  await age(email, 61);
  expect(await outcomeOf(guest.requestCode({ email }))).toBe('429 rate_limited');

  expect(await signIn(email, hers)).toBe('ok');
});
