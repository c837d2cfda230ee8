import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { openDatabase } from './client';

const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings our tables and the job queue's up to date. */
export async function migrateDatabase(url: string): Promise<void> {
  const db = openDatabase(url, 1);
  try {
    await migrate(db, { migrationsFolder });
    await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
  } finally {
    await db.$client.end();
  }
}
