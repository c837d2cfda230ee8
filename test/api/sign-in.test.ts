import { eq, sql } from 'drizzle-orm';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { sendOverHttp } from '@sesafar/contract';
import { sessions, signInCodes } from '@sesafar/database';
import { codesOf, otherThan } from '../support/codes';
import { newEmail } from '../support/given';
import { nextEvent, outcomeOf, tally, testStack, times } from './test-stack';

const { stack, services, db, given, guest, socketOf } = await testStack();

const { age, codeFor } = codesOf(stack, guest);
const me = (token: string) => sendOverHttp(stack.apiUrl, 'getMe', undefined, { token });

describe('a code', () => {
  test('makes a new account a pilgrim, may be pasted with a space, and works once', async () => {
    const { target, code } = await codeFor({ email: '  Siti.Baru@Example.TEST ' });
    const { user, accessToken } = await guest.verifyCode({
      target: 'SITI.BARU@example.test',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(user).toMatchObject({
      role: 'pilgrim',
      status: 'active',
      email: 'siti.baru@example.test',
      name: '',
      walletEnabled: false,
    });
    expect(await me(accessToken)).toEqual(user);
    expect(await outcomeOf(guest.verifyCode({ target, code }))).toBe('401 invalid_code');
  });

  test('finds one account however its phone is typed', async () => {
    const users = [];
    for (const phone of ['0812-0000-0001', '+62 812 0000 0001', '6281200000001']) {
      users.push((await guest.verifyCode({ target: phone, code: (await codeFor({ phone })).code })).user);
    }
    expect(new Set(users.map(({ id }) => id)).size).toBe(1);
    expect(users[0]!.phone).toBe('+6281200000001');
  });

  test('is stored only as a hash', async () => {
    const { code } = await codeFor({ email: 'hashed@example.test' });
    expect(
      JSON.stringify(await db.select().from(signInCodes).where(eq(signInCodes.target, 'hashed@example.test'))),
    ).not.toContain(code);
  });

  test.each([
    [4, 'ok'],
    [5, '401 invalid_code'],
  ])('after %i wrong tries at once is %s', async (wrongTries, outcome) => {
    const { target, code } = await codeFor({ email: newEmail() });
    await tally(times(wrongTries, () => guest.verifyCode({ target, code: otherThan(code) })));
    expect(await outcomeOf(guest.verifyCode({ target, code }))).toBe(outcome);
  });

  test('lapses after 10 minutes', async () => {
    const sent = await codeFor({ email: newEmail() });
    await age(sent.target, 601);
    expect(await outcomeOf(guest.verifyCode(sent))).toBe('401 invalid_code');
  });

  test('is sent again only after 60 seconds, and ten times an hour', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 10; sent++) {
      await guest.requestCode({ email });
      expect(await outcomeOf(guest.requestCode({ email }))).toBe('429 rate_limited');
      await age(email, 61);
    }
    await expect(guest.requestCode({ email })).rejects.toSatisfy((refusal) => refusal.details.retryAfterSeconds > 60);
  });

  test('goes by SMS only to the countries in the settings', async () => {
    expect(await outcomeOf(guest.requestCode({ phone: '+966 50 123 4567' }))).toBe('ok');
    expect(await outcomeOf(guest.requestCode({ phone: '+1 213 373 4253' }))).toBe('422 phone_unsupported');
  });

  test('that could not be sent can be asked for again at once, however often', async () => {
    const email = newEmail();
    const down = vi.spyOn(services.mail, 'send').mockRejectedValue(new Error('down'));
    for (let tries = 0; tries < 10; tries++)
      expect(await outcomeOf(guest.requestCode({ email }))).toBe('503 delivery_failed');
    down.mockRestore();
    expect(await outcomeOf(guest.verifyCode(await codeFor({ email })))).toBe('ok');
  });
});

test('a suspended account is told where to write, at every door', async () => {
  const { id, email, session, getMe } = await given.pilgrim();
  await (await given.admin()).updateUser({ id, status: 'suspended' });
  const support = { email: 'salam@sesafar.test', phone: '+6281200000000' };
  const suspended = { code: 'account_suspended', details: { support } };
  await expect(getMe()).rejects.toMatchObject(suspended);
  await expect(guest.refreshSession(session)).rejects.toMatchObject(suspended);
  await expect(guest.verifyCode(await codeFor({ email }))).rejects.toMatchObject(suspended);
  expect((await guest.getSignInOptions()).support).toEqual(support);
});

describe('a session', () => {
  const refresh = ({ refreshToken }: { refreshToken: string }) => guest.refreshSession({ refreshToken });

  test('lives when a refresh reply is lost and the same token is sent again', async () => {
    const { session } = await given.pilgrim();
    await refresh(session);
    expect(await outcomeOf(me((await refresh(await refresh(session))).accessToken))).toBe('ok');
  });

  test('ends when a token is used after its successor was', async () => {
    const { session } = await given.pilgrim();
    const newest = await refresh(await refresh(session));
    expect(await outcomeOf(refresh(session))).toBe('401 unauthorized');
    expect(await tally([refresh(newest), me(newest.accessToken)])).toEqual({ '401 unauthorized': 2 });
  });

  test.each([
    ['pilgrim', '29 days', 'ok'],
    ['pilgrim', '31 days', '401 unauthorized'],
    ['admin', '11 hours', 'ok'],
    ['admin', '13 hours', '401 unauthorized'],
  ] as const)('of a %s, unused for %s, is %s', async (role, idle, outcome) => {
    const { id, session } = await given[role]();
    await db
      .update(sessions)
      .set({ usedAt: sql`now() - ${idle}::interval` })
      .where(eq(sessions.userId, id));
    expect(await outcomeOf(refresh(session))).toBe(outcome);
  });

  test('ends at sign-out, and its socket is dropped', async () => {
    const pilgrim = await given.pilgrim();
    const dropped = nextEvent(await socketOf(pilgrim), 'disconnect');
    await guest.signOut({ refreshToken: pilgrim.session.refreshToken });
    expect(await dropped).toBe('io server disconnect');
    expect(await tally([pilgrim.getMe(), refresh(pilgrim.session)])).toEqual({ '401 unauthorized': 2 });
  });
});

describe('an access token', () => {
  const resign = (token: string, life: string, secret = services.settings.tokenSecret) =>
    new SignJWT(decodeJwt(token))
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(life)
      .sign(Buffer.from(secret));

  test('lasts 15 minutes, and is refused when expired, unsigned or signed by someone else', async () => {
    const { accessToken } = (await given.pilgrim()).session;
    const claims = decodeJwt(accessToken);
    expect(claims.exp! - claims.iat!).toBeCloseTo(900, -1);
    const bad = [
      await resign(accessToken, '-1 s'),
      await resign(accessToken, '1 h', 'x'.repeat(32)),
      new UnsecuredJWT(claims).encode(),
      'nonsense',
    ];
    expect(await tally(bad.map(me))).toEqual({ '401 unauthorized': 4 });
  });

  test('takes its socket with it when it expires', async () => {
    const { session } = await given.pilgrim();
    const socket = await socketOf({ session: { ...session, accessToken: await resign(session.accessToken, '3 s') } });
    expect(await nextEvent(socket, 'disconnect')).toBe('io server disconnect');
    await expect(socketOf({ session: { ...session, accessToken: '' } })).rejects.toThrow('unauthorized');
  });
});
