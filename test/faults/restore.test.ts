import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, sendOverHttp } from '@sesafar/contract';
import { inTransaction, openDatabase } from '@sesafar/database';
import { MINUTE_MS } from '@sesafar/rules';
import { findBreaches } from '../../apps/server/src/modules/audit/invariants';
import { createDatabase, databaseName, dropDatabase } from '../../dev/database';
import { LOOPBACK } from '../../dev/environment';
import { checkoutOf } from '../support/given';
import { startServerProcess } from '../support/server-process';
import { startBookingLoad } from './booking-load';
import { startCluster } from './cluster';

const run = promisify(execFile);

test('a backup taken under load opens elsewhere, with a document that was replaced meanwhile, its money and its unsent mail', async () => {
  const cluster = await startCluster(1);
  onTestFinished(cluster.close);
  const { given, env, inbox } = cluster;
  const backup = await mkdtemp(path.join(tmpdir(), 'sesafar-backup-'));
  onTestFinished(() => rm(backup, { recursive: true }));
  const [dump, files] = [path.join(backup, 'sesafar.dump'), path.join(backup, 'sesafar-files')];

  cluster.mail.cut();
  const { pilgrim, offering, order } = await given.paidOrder({ by: 'wallet', category: 'hotel' });
  const passport = { key: (await given.document(pilgrim)).fileKey };
  const original = await (await pilgrim.getFile(passport)).arrayBuffer();
  const load = await startBookingLoad(cluster);
  await load.more(20);
  // A table that the dump must wait for keeps it open while the passport is replaced and its bytes fall due.
  const { backingUp } = await inTransaction(cluster.db, async ({ $client }) => {
    await $client.query('lock table videos');
    const backingUp = run('npm', ['run', 'backup', '--', backup], { env: { ...process.env, ...env } });
    const count = async (rows: string) => (await cluster.db.$client.query(`select from ${rows}`)).rowCount;
    await expect.poll(() => count("pg_locks where relation = 'videos'::regclass and not granted")).toBe(1);
    await given.document(pilgrim);
    await expect
      .poll(() => count("graphile_worker.jobs where task_identifier = 'remove_bytes' and run_at <= now()"))
      .toBe(0);
    return { backingUp };
  });
  await backingUp;
  await load.stop();
  await cluster.copies[0]!.close();
  await rm(env.FILES_DIR!, { recursive: true });
  cluster.mail.mend();

  const name = `${databaseName(env.DATABASE_URL!)}_restored`;
  const databaseUrl = await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  await run('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`, dump]);
  const server = await startServerProcess({ ...env, DATABASE_URL: databaseUrl, FILES_DIR: files });
  onTestFinished(async () => void (await server.stop()));
  const there = createClient((route, input) =>
    sendOverHttp(`http://${LOOPBACK}:${server.port}`, route, input, { token: pilgrim.session.accessToken }),
  );

  expect(Buffer.from(await (await there.getFile(passport)).arrayBuffer())).toEqual(Buffer.from(original));
  expect(await there.getOrder({ id: order.id })).toEqual(order);
  expect((await there.listOfferings({ q: 'syawal', category: 'hotel' })).total).toBe(1);
  await there.placeOrder(checkoutOf(offering, pilgrim, { paymentMethod: 'wallet' }));
  expect(await there.getWallet()).toEqual({ balanceIdr: 3_000_000 });
  await expect
    .poll(() => inbox.list(pilgrim.email).some(({ text }) => text.includes(order.id)), { timeout: 3 * MINUTE_MS })
    .toBe(true);

  const db = openDatabase(databaseUrl, 1);
  expect(await findBreaches(db).finally(() => db.$client.end())).toEqual([]);
});
