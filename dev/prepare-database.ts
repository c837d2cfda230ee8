import { rm } from 'node:fs/promises';
import { migrateDatabase } from '@sesafar/database';
import { createDatabase, databaseName, dropDatabase, localDatabaseUrl, withClient } from './database';
import { filesFolder } from './environment';
import { Advice } from './explain-failure';
import { addSamples } from './samples';
import { devToolsSchema } from './tools/schema';

/** `other` is data that the samples did not begin, which is never added to or erased. */
type Contents = 'nothing' | 'some samples' | 'samples' | 'other';

function readContents(url: string): Promise<Contents> {
  return withClient(url, async (client) => {
    await client.query(devToolsSchema);
    const [samples] = (await client.query<{ finished: boolean }>('SELECT finished FROM dev_tools.samples')).rows;
    if (samples) return samples.finished ? 'samples' : 'some samples';
    const migrated = (await client.query("SELECT WHERE to_regclass('users') IS NOT NULL")).rowCount;
    return migrated && (await client.query('SELECT FROM users LIMIT 1')).rowCount ? 'other' : 'nothing';
  });
}

async function seed(url: string): Promise<void> {
  console.log('Adding sample data…');
  await withClient(url, (client) => client.query(`${devToolsSchema} INSERT INTO dev_tools.samples VALUES (false)`));
  await addSamples(url);
  await withClient(url, (client) => client.query('UPDATE dev_tools.samples SET finished = true; ANALYZE'));
}

/** Creates, migrates and seeds the database as far as it needs. One whose seeding was cut short is made anew. */
export function prepareDatabase(url: string, { reset }: { reset: boolean }): Promise<void> {
  const name = databaseName(url);
  return withClient(localDatabaseUrl('postgres'), async (server) => {
    // Two runs that start together take turns. The lock ends with this connection.
    await server.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    if (!(await server.query('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount)
      await createDatabase(name);

    const contents = await readContents(url);
    if (reset && contents === 'other')
      throw new Advice(
        `${name} does not hold the sample data, so --reset will not erase it: drop it yourself, or set DATABASE_URL to another database.`,
      );
    const anew = contents === 'some samples' || (reset && contents === 'samples');
    if (anew) {
      await dropDatabase(name);
      await rm(filesFolder(url), { recursive: true, force: true });
      await createDatabase(name);
    }
    await migrateDatabase(url);
    if (anew || contents === 'nothing') await seed(url);
  });
}
