import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, expect, test } from 'vitest';
import { migrateDatabase, openDatabase } from '@sesafar/database';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { openAccount } from '../../dev/accounts';
import { createDatabase, dropDatabase } from '../../dev/database';
import { filesFolder, inProject } from '../../dev/environment';
import { startStack } from '../../dev/stack';
import facts from '../releases/1.0.0/facts.json';

const RELEASE = inProject('test/releases/1.0.0');
const ITS_MIGRATIONS = 4;

async function fillAsReleased(url: string) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'sesafar-migrations-'));
  await cp(inProject('packages/database/migrations'), migrationsFolder, { recursive: true });
  const journal = path.join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, ITS_MIGRATIONS) }));

  const db = openDatabase(url, 1);
  await migrate(db, { migrationsFolder });
  await db.$client.query(await readFile(path.join(RELEASE, 'rows.sql'), 'utf8'));
  // These two lapse by the real clock.
  await db.$client.query('update sessions set used_at = now(); update idempotency_keys set created_at = now()');
  await cp(path.join(RELEASE, 'files'), filesFolder(url), { recursive: true });
  await Promise.all([db.$client.end(), rm(migrationsFolder, { recursive: true })]);
}

const name = `sesafar_test_${randomBytes(4).toString('hex')}`;
const databaseUrl = await createDatabase(name);
await fillAsReleased(databaseUrl);
await migrateDatabase(databaseUrl);
const stack = await startStack({ databaseUrl });
afterAll(async () => {
  await stack.close();
  await Promise.all([dropDatabase(name), rm(filesFolder(databaseUrl), { recursive: true })]);
});
const { db } = stack.server.services;
const mother = await openAccount(stack, facts.mother);

test('what 1.0.0 stored opens whole: the books, an order, a scan and a session', async () => {
  expect(await findBreaches(db)).toEqual([]);
  expect(await mother.getOrder({ id: facts.orderId })).toMatchObject({
    status: 'confirmed',
    cancelRequest: { state: 'open', reason: 'Sakit' },
  });
  expect(await (await mother.getFile({ key: facts.fileKey })).text()).toContain('IEND');
  expect((await mother.refreshSession({ refreshToken: facts.refreshToken })).user.id).toBe(mother.id);
  expect((await mother.listSessions()).items).toMatchObject([{ current: true }, { current: false }]);
});

test('a request that 1.0.0 answered is still not done twice, though its key no longer holds what it made', async () => {
  for (const { name, input, key, id } of facts.sent)
    expect(await mother[name](input, { idempotencyKey: key })).toMatchObject({ id });
  expect(await mother.getWallet()).toEqual({ balanceIdr: 4_000_000 });
  expect(JSON.stringify((await db.$client.query('select * from idempotency_keys')).rows)).not.toMatch(
    /X7654321|Maimunah/,
  );
});

test('notices go where a link had already ended, and stay where it has not', async () => {
  const aboutHerOrder = async (email: string) =>
    (await (await openAccount(stack, email)).listNotifications()).items.filter(({ target }) =>
      target.includes(facts.orderId),
    );
  expect(await aboutHerOrder(facts.son)).toHaveLength(0);
  expect(await aboutHerOrder(facts.daughter)).toHaveLength(3);
});
