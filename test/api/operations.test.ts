import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient, sendOverHttp } from '@sesafar/contract';
import { migrateDatabase } from '@sesafar/database';
import { createLog } from '../../apps/server/src/log';
import { readSettings } from '../../apps/server/src/settings';
import { createDatabase, databaseName, dropDatabase, localDatabaseUrl, withClient } from '../../dev/database';
import { untilDelivered } from '../../dev/deliveries';
import { devSecrets, filesFolder, inProject, LOOPBACK } from '../../dev/environment';
import { startStack } from '../../dev/stack';
import { openSocket } from '../support/sockets';
import { nextEvent, testStack, times } from './test-stack';

const { stack, guest, given } = await testStack({ env: { METRICS_PORT: '0', LOG_LEVEL: 'silent' } });
const { databaseUrl } = stack;
const FILES_DIR = filesFolder(databaseUrl);
const { mail, gateway } = stack.server.services.settings;
const leastSettings = {
  ...devSecrets,
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: stack.apiUrl,
  FILES_DIR,
  SMTP_URL: mail.url,
  MAIL_FROM: mail.from,
  GATEWAY_URL: gateway.url,
};

const guestAt = (port: number) =>
  createClient((name, input) => sendOverHttp(`http://${LOOPBACK}:${port}`, name, input));
const notReady = (reason: string) => ({ status: 503, code: 'not_ready', details: { reason } });
const scrape = async () => (await fetch(`http://${LOOPBACK}:${stack.server.metricsPort}/metrics`)).text();

test('.env.example names every setting, and no other', async () => {
  const namesIn = async (file: string, name: RegExp) => new Set((await readFile(inProject(file), 'utf8')).match(name));
  expect(await namesIn('.env.example', /(?<=^(# )?)[A-Z\d_]+(?==)/gm)).toEqual(
    await namesIn('apps/server/src/settings.ts', /(?<=env\.)[A-Z\d_]+/g),
  );
});

test('on an empty database the server is alive, and ready once migrations have run, even three at once', async () => {
  const name = `sesafar_test_${randomBytes(4).toString('hex')}`;
  const emptyUrl = await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  const warnings: { port: number }[] = [];
  const log = createLog('warn', { write: (line) => warnings.push(JSON.parse(line)) });
  const starting = startStack({ databaseUrl: emptyUrl, env: { FILES_DIR }, handIn: { log } });
  onTestFinished(async () => (await starting).close());

  await expect.poll(() => warnings).toMatchObject([{ msg: expect.stringContaining('npm run db:migrate') }]);
  const probe = guestAt(warnings[0]!.port);
  expect(await probe.getLiveness()).toEqual({ status: 'alive' });
  await expect(probe.getHealth()).rejects.toMatchObject(notReady('awaiting_migrations'));

  await Promise.all(times(3, () => migrateDatabase(emptyUrl)));
  await starting;
  expect(await probe.getHealth()).toEqual({ status: 'ready' });
  expect((await probe.listFaq()).items).toHaveLength((await guest.listFaq()).items.length);
});

test('without its database the server is alive and measured but not ready, and recovers by itself', async () => {
  const name = databaseName(databaseUrl);
  await withClient(localDatabaseUrl('postgres'), async (client) => {
    await client.query(`alter database ${name} allow_connections false`);
    try {
      await client.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = user',
        [name],
      );
      await expect(guest.getHealth()).rejects.toMatchObject(notReady('no_database'));
      expect(await guest.getLiveness()).toEqual({ status: 'alive' });
      expect(await scrape()).toContain('route="/health",status="503"');
    } finally {
      await client.query(`alter database ${name} allow_connections true`);
    }
  });
  expect(await guest.getHealth()).toEqual({ status: 'ready' });
});

test('metrics count requests by route, and are not on the public port', async () => {
  const { offering } = await given.offering();
  await Promise.all(times(3, () => guest.getOffering({ id: offering.id })));

  await expect
    .poll(scrape)
    .toContain('sesafar_request_seconds_count{method="GET",route="/offerings/:id",status="200"} 3');
  await expect.poll(scrape).toContain('sesafar_deliveries_waiting 0');
  expect((await fetch(`${stack.apiUrl}/metrics`)).status).toBe(404);
});

test('a stopping server fails its health check, sends its sockets elsewhere and finishes what it began', async () => {
  // Or the server that is about to stop might take up another test's mail.
  await untilDelivered(stack.server.services.db);
  const unsent: (() => void)[] = [];
  const mail = { send: () => new Promise<void>((sent) => unsent.push(sent)) };
  const leaving = await startStack({ databaseUrl, env: { SHUTDOWN_DELAY_SECONDS: '2' }, handIn: { mail } });
  const caller = guestAt(leaving.server.port);
  const socket = await openSocket(leaving.apiUrl, (await given.pilgrim()).session.accessToken);
  const underWay = caller.requestCode({ email: 'siti@example.test' });
  await expect.poll(() => unsent).toHaveLength(1);

  const [dropped, closed] = [nextEvent(socket, 'disconnect'), leaving.close()];
  await expect(caller.getHealth()).rejects.toMatchObject(notReady('stopping'));
  // After this reason, and not after 'io server disconnect', a client reconnects by itself.
  expect(await dropped).toBe('transport close');
  unsent[0]!();
  expect(await underWay).toMatchObject({ target: 'siti@example.test' });
  await closed;
  expect(leaving.server.services.db.$client.ended).toBe(true);
});

test.each([
  [{ PUBLIC_URL: 'https://sesafar.example' }, 1],
  [{ PUBLIC_URL: 'https://sesafar.example', TRUSTED_PROXIES: '2' }, 2],
  [{ PUBLIC_URL: 'http://localhost' }, 0],
])('with %j the server trusts %i proxies', (env, trustedProxies) => {
  expect(readSettings({ ...leastSettings, ...env })).toMatchObject({ trustedProxies });
});

describe('a start that fails', () => {
  test.each([
    [{ TOKEN_SECRET: 'secret', MAIL_FROM: ' ' }, /TOKEN_SECRET: is too weak.*\n.*MAIL_FROM: is missing/],
    [{ S3_URL: stack.toolsUrl }, /S3_BUCKET: is missing.*FILES_DIR: must be empty/s],
    [{ WEB_DIR: FILES_DIR }, /WEB_DIR: .*npm run build/],
    [{ DATABASE_URL: localDatabaseUrl(`${databaseName(databaseUrl)}_not`) }, /DATABASE_URL.*does not exist/],
    [{ FILES_DIR: inProject('package.json/files') }, /FILES_DIR.*not a directory/],
  ])('names its cause (%#)', async (env, cause) => {
    await expect(startStack({ databaseUrl, env })).rejects.toThrow(cause);
  });

  test('exits with 1 and one line', async () => {
    const env = { ...process.env, ...leastSettings, PORT: String(stack.server.port) };
    const run = promisify(execFile)(process.execPath, ['--import', 'tsx', inProject('apps/server/src/main.ts')], {
      env,
    });
    await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(/^listen EADDRINUSE.*\n$/) });
  });
});
