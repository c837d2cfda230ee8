import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { categories } from '@sesafar/rules';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { openAccount } from '../../dev/accounts';
import { withClient } from '../../dev/database';
import { testLogins } from '../../dev/logins';
import { prepareDatabase } from '../../dev/prepare-database';
import { sampleOfferings } from '../../dev/samples/offerings';
import { createScratchDatabase, startStack, type Stack } from '../../dev/stack';
import { devToolsSchema } from '../../dev/tools/schema';

const addStranger =
  "INSERT INTO users (id, email, language, created_at) VALUES (gen_random_uuid(), 'stranger@example.test', 'id', now())";
const run = (url: string, statement: string) => withClient(url, (client) => client.query(statement));
const emailsIn = async (url: string) => (await run(url, 'SELECT email FROM users')).rows.map(({ email }) => email);

const database = await createScratchDatabase('test');
let stack: Stack;

beforeAll(async () => {
  await run(database.url, `${devToolsSchema} INSERT INTO dev_tools.samples VALUES (false); ${addStranger}`);
  await prepareDatabase(database.url, { reset: false });
  stack = await startStack({ databaseUrl: database.url });
}, 300_000);
afterAll(() => stack.close().finally(database.remove));

test('nothing is left of a seed that was cut short', async () => {
  expect(await emailsIn(database.url)).not.toContain('stranger@example.test');
});

test('the samples keep every invariant and leave no mail waiting', async () => {
  expect(await findBreaches(stack.server.services.db)).toEqual([]);
  expect((await run(database.url, 'SELECT FROM graphile_worker.jobs')).rowCount).toBe(0);
  expect(stack.inbox.list()).toEqual([]);
});

test('each test login has the role that it is listed with', async () => {
  for (const login of Object.values(testLogins)) {
    const { user } = (await openAccount(stack, login.email)).session;
    expect(user).toMatchObject({
      name: login.name,
      role: login.role,
      status: login === testLogins.pendingPartner ? 'pending' : 'active',
    });
  }
});

test('every sample offering is on sale, and the pilgrim has an order in each state that lasts', async () => {
  const pilgrim = await openAccount(stack, testLogins.pilgrim.email);
  const catalog = await pilgrim.listOfferings({ limit: 100 });
  const titlesOf = (offerings: { title: string }[]) => offerings.map(({ title }) => title);
  expect(titlesOf(catalog.items)).toEqual(expect.arrayContaining(titlesOf(sampleOfferings)));
  expect(new Set(catalog.items.map(({ category }) => category))).toEqual(new Set(categories));
  expect(new Set((await pilgrim.listOrders()).items.map(({ status }) => status))).toEqual(
    new Set(['awaiting_payment', 'paid', 'confirmed', 'in_progress', 'completed', 'cancelled', 'refunded']),
  );
});

test('every queue of the Admin Console has something in it', async () => {
  const queues = await (await openAccount(stack, testLogins.admin.email)).getQueues();
  expect(Object.entries(queues).filter(([, { count }]) => count === 0)).toEqual([]);
});

test('a second run keeps the data', async () => {
  await openAccount(stack, 'later@example.test');
  const before = await emailsIn(database.url);
  await prepareDatabase(database.url, { reset: false });
  expect(await emailsIn(database.url)).toEqual(before);
});

test('a database with accounts of its own is neither seeded nor erased', async () => {
  const own = await createScratchDatabase('test');
  onTestFinished(own.remove);
  await run(own.url, addStranger);
  await prepareDatabase(own.url, { reset: false });
  await expect(prepareDatabase(own.url, { reset: true })).rejects.toThrow('will not erase it');
  expect(await emailsIn(own.url)).toEqual(['stranger@example.test']);
});
