import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { sessions } from '@sesafar/database';
import { openAccount } from '../../dev/accounts';
import { untilDelivered } from '../../dev/deliveries';
import { bankAccount, refundToTransfer } from '../support/admin-cases';
import { callerWith } from '../support/callers';
import { codesOf, otherThan } from '../support/codes';
import { outcomeOf, testStack } from './test-stack';

const { stack, db, given, guest } = await testStack();
const { codeFor } = codesOf(stack, guest);

const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
let phones = 1000;
const newPhone = () => `+628120000${++phones}`;

async function signIn(to: { email?: string; phone?: string }, deviceKey: string) {
  const headers = { 'X-Device-Key': deviceKey, 'User-Agent': FIREFOX, Authorization: '' };
  const device = callerWith(stack.apiUrl, headers);
  const session = await device.verifyCode(await codeFor(to, device));
  headers.Authorization = `Bearer ${session.accessToken}`;
  return { ...device, session };
}

async function withBothContacts() {
  const [owner, phone] = [await given.pilgrim(), newPhone()];
  await owner.changeContact(await codeFor({ phone }));
  return { ...owner, phone };
}

/** All that has been sent there, once nothing more is waiting to be. */
async function sentTo(to: string) {
  await untilDelivered(db);
  return stack.inbox.list(to).map(({ text }) => text);
}

test('a device that lost the answer to its code gets the same session with it, and nobody else gets any', async () => {
  const deviceWith = (key: string) => callerWith(stack.apiUrl, { 'X-Device-Key': key });
  const [hers, his] = [deviceWith('her phone'), deviceWith('his phone')];
  const proof = await codeFor({ phone: newPhone() }, hers);
  await hers.verifyCode(proof);
  for (const other of [his, guest]) expect(await outcomeOf(other.verifyCode(proof))).toBe('401 invalid_code');
  expect(await outcomeOf(hers.verifyCode({ ...proof, code: otherThan(proof.code) }))).toBe('401 invalid_code');

  await hers.verifyCode(proof);
  const session = await hers.verifyCode(proof);
  const signedIn = callerWith(stack.apiUrl, { Authorization: `Bearer ${session.accessToken}` });
  expect((await signedIn.listSessions()).items).toMatchObject([{ current: true }]);

  await hers.signOut(session);
  expect(await outcomeOf(hers.verifyCode(proof))).toBe('401 invalid_code');
});

/** What a device is told when it next renews its session. */
const fateOf = ({ session: { refreshToken } }: { session: { refreshToken: string } }) =>
  guest.refreshSession({ refreshToken }).then(
    () => 'live',
    ({ details }) => (details?.ended ? 'ended' : 'expired'),
  );

describe('a device is told that its session was ended', () => {
  test.each(['signOutEverywhere', 'deleteMe'] as const)('after %s', async (route) => {
    const owner = await given.pilgrim();
    const other = await openAccount(stack, owner.email);
    await owner[route]();
    expect(await fateOf(other)).toBe('ended');
  });

  test('not when it has only run out, but as soon as its owner then ends it', async () => {
    const lostPhone = await given.pilgrim();
    await db
      .update(sessions)
      .set({ usedAt: sql`now() - interval '40 days'` })
      .where(eq(sessions.userId, lostPhone.id));
    await stack.advanceClock(0);
    expect(await fateOf(lostPhone)).toBe('expired');

    await (await openAccount(stack, lostPhone.email)).signOutEverywhere();
    expect(await fateOf(lostPhone)).toBe('ended');
  });
});

describe('the owner of a recycled phone number', () => {
  test('is mailed of a sign-in on a new device, and not of its return', async () => {
    const { email, phone } = await withBothContacts();
    await signIn({ phone }, 'strangers-phone');
    await signIn({ phone }, 'strangers-phone');

    expect((await sentTo(email)).filter((text) => text.includes('new device'))).toEqual([
      expect.stringMatching(/^Your phone number was used .* \(Firefox, Windows\).*salam@sesafar\.test/s),
    ]);
  });

  test('is told at both contacts of a new bank account for a refund', async () => {
    const owner = await withBothContacts();
    const { refund } = await refundToTransfer(stack, given, owner);
    const stranger = await signIn({ phone: owner.phone }, 'strangers-phone');
    await stranger.setRefundAccount({ id: refund.id, ...bankAccount, accountNo: '9990008888' });

    for (const contact of [owner.email, owner.phone])
      expect(await sentTo(contact)).toContainEqual(expect.stringContaining('account ending in 8888'));
  });

  test('sees each session, and ends one', async () => {
    const owner = await withBothContacts();
    const stranger = await signIn({ phone: owner.phone }, 'strangers-phone');
    const { items } = await owner.listSessions();
    expect(items).toMatchObject([{ deviceName: 'Firefox, Windows', current: false }, { current: true }]);

    for (let taps = 0; taps < 2; taps++) await owner.endSession({ id: items[0]!.id });
    expect([await fateOf(stranger), await fateOf(owner)]).toEqual(['ended', 'live']);
  });

  test('ends the other sessions by replacing it, which adding a first contact does not', async () => {
    const owner = await given.pilgrim();
    const [tablet, phone] = [await openAccount(stack, owner.email), newPhone()];
    await owner.changeContact(await codeFor({ phone }));
    expect(await outcomeOf(tablet.getMe())).toBe('ok');

    const stranger = await signIn({ phone }, 'strangers-phone');
    await owner.changeContact(await codeFor({ phone: newPhone() }));
    expect(await outcomeOf(stranger.getMe())).toBe('401 unauthorized');
    expect([await fateOf(stranger), await fateOf(owner)]).toEqual(['ended', 'live']);
    expect(await sentTo(owner.email)).toContainEqual(expect.stringContaining('A new phone number now signs in'));
  });

  test('removes it, unless it is the only way in', async () => {
    const owner = await withBothContacts();
    const stranger = await signIn({ phone: owner.phone }, 'strangers-phone');
    expect(await owner.removePhone()).toMatchObject({ phone: null });
    expect(await fateOf(stranger)).toBe('ended');

    const newcomer = await signIn({ phone: owner.phone }, 'strangers-phone');
    expect(newcomer.session.user.id).not.toBe(owner.id);
    expect(await outcomeOf(newcomer.removePhone())).toBe('409 last_contact');
  });
});
