import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, sendOverHttp } from '@sesafar/contract';
import { openDatabase } from '@sesafar/database';
import { MINUTE_MS } from '@sesafar/rules';
import { findBreaches } from '../../apps/server/src/modules/audit/invariants';
import { createDatabase, databaseName, dropDatabase } from '../../dev/database';
import { LOOPBACK } from '../../dev/environment';
import { checkoutOf } from '../support/given';
import { startServerProcess } from '../support/server-process';
import { startBookingLoad } from './booking-load';
import { startCluster } from './cluster';

const run = promisify(execFile);

test('a backup taken under load opens elsewhere, with its documents, its money and its unsent mail', async () => {
  const cluster = await startCluster(1);
  onTestFinished(cluster.close);
  const { given, env, inbox } = cluster;
  const backup = await mkdtemp(path.join(tmpdir(), 'sesafar-backup-'));
  onTestFinished(() => rm(backup, { recursive: true }));
  const [dump, files] = [path.join(backup, 'sesafar.dump'), path.join(backup, 'files')];

  cluster.mail.cut();
  const { pilgrim, offering, order } = await given.paidOrder({ by: 'wallet', category: 'hotel' });
  const passport = { key: (await given.document(pilgrim)).fileKey };
  const original = await (await pilgrim.getFile(passport)).arrayBuffer();
  const load = await startBookingLoad(cluster);
  await load.more(20);
  await run('pg_dump', ['--format=custom', `--file=${dump}`, env.DATABASE_URL!]);
  await cp(env.FILES_DIR!, files, { recursive: true });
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
