import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { openDatabase } from '@sesafar/database';
import { filesFolder, inProject } from '../../dev/environment';
import facts from '../releases/1.0.0/facts.json';

const RELEASE = inProject('test/releases/1.0.0');
const ITS_MIGRATIONS = 4;

/** Makes an empty database what release 1.0.0 left, with orders in every state. */
export async function fillAsReleased(url: string) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'sesafar-migrations-'));
  await cp(inProject('packages/database/migrations'), migrationsFolder, { recursive: true });
  const journal = path.join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, ITS_MIGRATIONS) }));

  const db = openDatabase(url, 1);
  await migrate(db, { migrationsFolder });
  await db.$client.query(await readFile(path.join(RELEASE, 'rows.sql'), 'utf8'));
  await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
  for (const notice of facts.unsent)
    await db.$client.query("select graphile_worker.add_job('send_notice', $1)", [notice]);
  // These two lapse by the real clock.
  await db.$client.query('update sessions set used_at = now(); update idempotency_keys set created_at = now()');
  await cp(path.join(RELEASE, 'files'), filesFolder(url), { recursive: true });
  await Promise.all([db.$client.end(), rm(migrationsFolder, { recursive: true })]);
}
