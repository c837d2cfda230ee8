import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, sendOverHttp } from '@sesafar/contract';
import { inTransaction, openDatabase } from '@sesafar/database';
import { MINUTE_MS } from '@sesafar/rules';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { createDatabase, databaseName, dropDatabase } from '../../dev/database';
import { LOOPBACK } from '../../dev/environment';
import { checkoutOf } from '../support/given';
import { startServerProcess } from '../support/server-process';
import { startBookingLoad } from './booking-load';
import { startCluster } from './cluster';

const run = promisify(execFile);
const npmRun = (env: object, script: string, argument: string) =>
  run('npm', ['run', script, '--', argument], { env: { ...process.env, ...env } });

async function withBackupFolder() {
  const cluster = await startCluster(1);
  onTestFinished(cluster.close);
  const folder = await mkdtemp(path.join(tmpdir(), 'sesafar-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  /** Gives the settings of the restored copy. */
  async function restore() {
    const name = `${databaseName(cluster.env.DATABASE_URL!)}_restored`;
    const DATABASE_URL = await createDatabase(name);
    onTestFinished(() => dropDatabase(name));
    await run('pg_restore', [
      '--no-owner',
      '--exit-on-error',
      `--dbname=${DATABASE_URL}`,
      path.join(folder, 'sesafar.dump'),
    ]);
    return { ...cluster.env, DATABASE_URL, FILES_DIR: path.join(folder, 'sesafar-files') };
  }
  return { cluster, restore, backUp: () => npmRun(cluster.env, 'backup', folder) };
}

test('a backup holds the file of a document that is replaced while its dump is being made', async () => {
  const {
    cluster: { given, db },
    backUp,
    restore,
  } = await withBackupFolder();
  const count = async (rows: string) => (await db.$client.query(`select from ${rows}`)).rowCount;
  const pilgrim = await given.pilgrim();
  const { fileKey } = await given.document(pilgrim);

  // The dump waits for this table until the server has had its chance to remove the old file.
  const { backingUp } = await inTransaction(db, async ({ $client }) => {
    await $client.query('lock table videos');
    const backingUp = backUp();
    await expect.poll(() => count("pg_locks where relation = 'videos'::regclass and not granted")).toBe(1);
    await given.document(pilgrim);
    await expect.poll(() => count('outbox')).toBe(0);
    await expect.poll(() => count('graphile_worker.jobs where run_at <= now()')).toBe(0);
    return { backingUp };
  });
  await backingUp;

  const restored = await restore();
  expect(await readdir(restored.FILES_DIR)).toEqual([fileKey]);
  expect((await npmRun(restored, 'audit', '--all-files')).stdout).toContain('Every checked file is readable');
});

test('a backup taken under load opens elsewhere, with its documents, its money and its unsent mail', async () => {
  const { cluster, backUp, restore } = await withBackupFolder();
  const { given, env, inbox } = cluster;

  cluster.mail.cut();
  const { pilgrim, offering, order } = await given.paidOrder({ by: 'wallet', category: 'hotel' });
  const passport = { key: (await given.document(pilgrim)).fileKey };
  const original = await (await pilgrim.getFile(passport)).arrayBuffer();
  const load = await startBookingLoad(cluster);
  await load.more(20);
  await backUp();
  await load.stop();
  await cluster.copies[0]!.close();
  await rm(env.FILES_DIR!, { recursive: true });
  cluster.mail.mend();

  const restored = await restore();
  const server = await startServerProcess(restored);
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

  const db = openDatabase(restored.DATABASE_URL, 1);
  expect(await findBreaches(db).finally(() => db.$client.end())).toEqual([]);
});
