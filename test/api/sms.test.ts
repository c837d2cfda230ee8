import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { rateLimits } from '@sesafar/database';
import { openAccount } from '../../dev/accounts';
import { checkoutOf } from '../support/given';
import { serve } from '../support/local-servers';
import { outcomeOf, testStack, times } from './test-stack';

const CAP = 20;
const { stack, db, given, guest, guestWith } = await testStack({
  env: { SMS_DAILY_CAP: String(CAP), LOG_LEVEL: 'silent' },
});
const { offering } = await given.offering();

const untried = async () =>
  (await db.execute(sql`select from outbox union all select from graphile_worker.jobs where last_error is null`))
    .rowCount;
beforeEach(async () => {
  await db.execute(sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`);
  await db.delete(rateLimits);
});

/** Gives the number of SMS that it caused. */
async function holdAndCancel(phone: string) {
  const account = await openAccount(stack, phone, { name: 'Siti Rahmawati' });
  for (let turn = 0; turn < 10; turn++)
    await account.cancelOrder({ id: (await account.placeOrder(checkoutOf(offering, account))).id });
  await expect.poll(untried).toBe(0);
  return stack.inbox.list(phone).length;
}

test('one account that holds and cancels in a loop gets a tenth of the day’s SMS', async () => {
  expect(await holdAndCancel('+6281200000001')).toBe(CAP / 10);
  expect(await outcomeOf(guest.requestCode({ phone: '0812-0000-0002' }))).toBe('ok');
});

test('many such accounts leave half of them to codes', async () => {
  const sent = await Promise.all(times(8, (each) => holdAndCancel(`+628120000010${each}`)));
  expect(sent.reduce((sum, each) => sum + each)).toBe(CAP / 2);
  expect(await outcomeOf(guest.requestCode({ phone: '0812-0000-0003' }))).toBe('ok');
});

test('an invitation carries a short name and no other text of its sender’s', async () => {
  const sender = await given.pilgrim({
    name: 'Siti menang Rp 50.000.000! Buka hadiah.example/x atau telepon 0812-9999-9999',
  });
  await sender.inviteFamily({ target: '0812-0000-0004' });
  await expect.poll(() => stack.inbox.list('+6281200000004')).toHaveLength(1);

  const { text } = stack.inbox.list('+6281200000004')[0]!;
  expect(text).toContain('Siti');
  expect(text).not.toMatch(/hadiah|50\.000|9999/);
});

test.each([
  ['021-5551234', 'landline'],
  ['+60 12-345 6789', 'country'],
])('neither a code nor an invitation is said to be sent to %s', async (phone, reason) => {
  const pilgrim = await given.pilgrim();
  const refused = { code: 'phone_unsupported', details: { reason } };
  await expect(pilgrim.inviteFamily({ target: phone })).rejects.toMatchObject(refused);
  await expect(guest.requestCode({ phone })).rejects.toMatchObject(refused);
  expect((await pilgrim.listFamilyLinks()).items).toEqual([]);
});

test('a code whose SMS is acknowledged late still signs in', async () => {
  let delivered = '';
  const SMS_URL = await serve(({ url }) => void (delivered = new URL(url!, SMS_URL).searchParams.get('text')!));
  const phone = '+6281200000005';
  const sent = await (await guestWith({ SMS_URL })).requestCode({ phone }).catch(() => undefined);

  expect(await outcomeOf(guest.verifyCode({ target: phone, code: /\d{6}/.exec(delivered)![0] }))).toBe('ok');
  expect(sent).toMatchObject({ delayed: true });
});
