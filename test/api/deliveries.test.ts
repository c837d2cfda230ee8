import { expect, test, vi } from 'vitest';
import { notify } from '../../apps/server/src/modules/notifications/notify';
import { untilDelivered } from '../../dev/deliveries';
import { outcomeOf, testStack } from './test-stack';

const { stack, services, db, guest, given } = await testStack({ env: { SMS_DAILY_CAP: '2' } });
const query = async (text: string) => (await db.$client.query(text)).rows;

test('a failed delivery waits minutes and not hours, and one that a dead server held is taken over', async () => {
  const mailAway = vi.spyOn(services.mail, 'send').mockRejectedValue(new Error('Away'));
  await (await given.pilgrim()).inviteFamily({ target: 'ahmad@example.test' });
  await expect.poll(() => query('select from graphile_worker.jobs where last_error is not null')).toHaveLength(1);
  const change = (columns: string) =>
    expect
      .poll(() => query(`update graphile_worker._private_jobs set ${columns} where locked_at is null returning id`))
      .toHaveLength(1);

  await change("attempts = 12, run_at = now() + interval '6 hours'");
  await stack.server.runDeadlines();
  expect(await query("select from graphile_worker.jobs where run_at <= now() + interval '2 minutes'")).toHaveLength(1);

  await change("run_at = now(), locked_by = 'dead', locked_at = now() - interval '61 seconds'");
  mailAway.mockRestore();
  await stack.server.runDeadlines();
  await expect.poll(() => stack.inbox.list('ahmad@example.test')).toHaveLength(1);
});

test("an SMS that could not be sent does not count towards the day's cap", async () => {
  const ask = (last: number) => outcomeOf(guest.requestCode({ phone: `0812-3456-789${last}` }));
  const smsAway = vi.spyOn(services.sms!, 'send').mockRejectedValue(new Error('Away'));
  for (const last of [1, 2, 3]) expect(await ask(last)).toBe('503 delivery_failed');

  smsAway.mockRestore();
  expect([await ask(4), await ask(5), await ask(6)]).toEqual(['ok', 'ok', '429 rate_limited']);
});

test('of a batch of notices, only the one that failed is sent again', async () => {
  const readers = [await given.pilgrim(), await given.pilgrim(), await given.pilgrim()];
  const send = vi.spyOn(services.mail, 'send').mockRejectedValueOnce(new Error('To siti@example.test'));
  const text = () => ({ title: 'Salam', body: 'Kumpul' });
  await services.transact(async (tx) =>
    notify(tx, { userIds: readers.map(({ id }) => id), target: '/', urgent: true, text }),
  );
  await untilDelivered(db);
  expect(await query('select last_error from graphile_worker.jobs')).toEqual([
    { last_error: expect.not.stringContaining('@') },
  ]);

  await query('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())');
  await expect.poll(() => readers.map(({ email }) => stack.inbox.list(email).length)).toEqual([1, 1, 1]);
  expect(send).toHaveBeenCalledTimes(4);
});
