import { createRequire } from 'node:module';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { openDatabase, type Database } from './client';
import { databaseError } from './errors';

// Found by the package's name, since the server's bundle lies elsewhere.
const manifest = createRequire(import.meta.url).resolve('@sesafar/database/package.json');
const migrationsFolder = path.join(manifest, '../migrations');
const NO_SUCH_TABLE = '42P01';

/** Brings the job queue's tables and ours up to date, all or nothing. Runs that start together take turns. */
export async function migrateDatabase(url: string, onProgress?: (step: string) => void): Promise<void> {
  const [turn, db] = [openDatabase(url, 1, { idleTimeoutMillis: 0 }), openDatabase(url, 1)];
  // A long migration says what it is at with RAISE INFO.
  db.$client.on('connect', (connection) =>
    connection.on('notice', ({ severity, message = '' }) => severity === 'INFO' && onProgress?.(message)),
  );
  try {
    await turn.$client.query("select pg_advisory_lock(hashtext('sesafar migrations'))");
    await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
    // Ours go last, so that `isMigrated` speaks for both.
    await migrate(db, { migrationsFolder });
  } finally {
    await Promise.all([db.$client.end(), turn.$client.end()]);
  }
}

/** A database that is ahead counts too, because the old servers keep running while a release is rolled out. */
export async function isMigrated({ $client }: Database): Promise<boolean> {
  const newest = Math.max(...readMigrationFiles({ migrationsFolder }).map(({ folderMillis }) => folderMillis));
  try {
    const { rows } = await $client.query('select from drizzle.__drizzle_migrations where created_at >= $1', [newest]);
    return rows.length > 0;
  } catch (error) {
    if (databaseError(error)?.code === NO_SUCH_TABLE) return false;
    throw error;
  }
}
