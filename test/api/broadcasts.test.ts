import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import type { BroadcastAudience } from '@sesafar/rules';
import { broadcastsJobs, RECIPIENTS_A_SECOND } from '../../apps/server/src/modules/broadcasts/jobs';
import type { Deadline } from '../../apps/server/src/jobs/job';
import type { Transact } from '../../apps/server/src/transaction';
import { startStack } from '../../dev/stack';
import { outcomeOf, testStack, times } from './test-stack';

const { stack, services, db, given } = await testStack();
const admin = await given.admin();

async function readersOf(title: string) {
  const { rows } = await db.$client.query<{ id: string }>('select user_id as id from notifications where title = $1', [
    title,
  ]);
  return rows.map(({ id }) => id).sort();
}

async function reachedBy(audience?: BroadcastAudience) {
  const { recipientCount } = await admin.countAudience({ audience });
  const { title } = await admin.sendBroadcast({ title: randomUUID(), body: 'Drink water', audience });
  await stack.server.runDeadlines();
  const readers = await readersOf(title);
  expect(readers).toHaveLength(recipientCount);
  return readers;
}

test('each audience gets it, in the number that was shown, and a suspended account does not', async () => {
  const [away, suspended] = [await given.pilgrim(), await given.pilgrim()];
  const [companion, atHome] = [(await given.member(away)).member, (await given.member(away)).member];
  const orders = [
    await given.confirmedOrder({
      pilgrim: away,
      category: 'hotel',
      startsInDays: 1,
      checkout: { travellerIds: [away.id, companion.id] },
    }),
    await given.confirmedOrder({ category: 'visa', startsInDays: 1 }),
    await given.confirmedOrder({ startsInDays: 30 }),
  ];
  await admin.updateUser({ id: suspended.id, status: 'suspended' });
  await stack.advanceClock(48 * 60);

  expect(await reachedBy('travelling')).toEqual([away.id, companion.id].sort());
  expect(await reachedBy('partner')).toEqual(orders.map(({ partner }) => partner.id).sort());
  const everyone = await reachedBy();
  expect(everyone).toEqual(expect.arrayContaining([admin.id, away.id, atHome.id]));
  expect(everyone).not.toContain(suspended.id);
});

test('a broadcast becomes an unread notification with a link, and links only into the app', async () => {
  const [reader, other] = [await given.pilgrim(), await given.pilgrim()];
  const details = { title: 'Check your passport', body: 'Six months', target: '/documents' } as const;
  const key = { idempotencyKey: randomUUID() };
  await Promise.all(times(2, () => admin.sendBroadcast(details, key)));
  await stack.server.runDeadlines();
  await reachedBy('pilgrim');

  const { items } = await reader.listNotifications();
  expect(items).toMatchObject([{ target: '/notifications' }, { ...details, read: false }]);
  await other.markNotificationsRead({ ids: [items[0]!.id] });
  await reader.markNotificationsRead({ ids: [items[1]!.id] });
  expect(await reader.countUnreadNotifications()).toEqual({ unread: 1 });
  await reader.markNotificationsRead();
  expect([await reader.countUnreadNotifications(), await other.countUnreadNotifications()]).toEqual([
    { unread: 0 },
    { unread: 2 },
  ]);
  expect(await outcomeOf(admin.sendBroadcast({ ...details, target: 'https://example.test' as never }))).toBe(
    '400 invalid_request',
  );
});

test('everyone gets it once, though a batch dies before its commit and a newly started server joins in', async () => {
  await db.$client.query(
    `insert into users (id, created_at) select gen_random_uuid(), now() - interval '1 day' from generate_series(1, $1)`,
    [RECIPIENTS_A_SECOND * 12],
  );
  const { title, recipientCount } = await admin.sendBroadcast({ title: 'Ramadan Mubarak', body: 'From all of us' });
  await stack.server.runDeadlines();

  const transact: Transact = (work) =>
    services.transact((tx) => work(tx).then(() => Promise.reject(new Error('Killed'))));
  await expect((broadcastsJobs[0] as Deadline).run({ ...services, transact })).rejects.toThrow('Killed');
  const latecomer = await given.pilgrim();
  const second = await startStack({ databaseUrl: stack.databaseUrl });
  onTestFinished(second.close);
  const progress = async () => (await admin.listBroadcasts()).items[0]!;
  while (!(await progress()).finishedAt) await Promise.all([stack.server.runDeadlines(), second.server.runDeadlines()]);

  const readers = await readersOf(title);
  expect([readers.length, new Set(readers).size, (await progress()).sentCount]).toEqual(times(3, () => recipientCount));
  expect(readers).not.toContain(latecomer.id);
});
