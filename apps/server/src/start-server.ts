import { randomUUID } from 'node:crypto';
import { openDatabase } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import { buildAdapters } from './adapters';
import { reasonOf } from './commands/run-command';
import { createServer, type RunningServer, type ServerParts } from './create-server';
import { createLog } from './log';
import type { FileStore } from './outside';
import { sweepScratchFolders } from './scratch-folder';
import type { Settings } from './settings';

export type HandedIn = Partial<Omit<ServerParts, 'settings' | 'db'>>;

const databaseTimeouts = {
  settings: {
    statement_timeout: 30 * SECOND_MS,
    // A server that freezes in mid-transaction must not keep a slot locked for the others.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
  },
  // For a database that has gone silent, and so cannot say that the time is up.
  query_timeout: 35 * SECOND_MS,
};

async function tryStoring(store: FileStore): Promise<void> {
  const name = `probe-${randomUUID()}`;
  await store.put(name, Buffer.from(name));
  await store.remove(name);
}

const blame =
  (what: string) =>
  (error: unknown): never => {
    throw new Error(`${what}: ${reasonOf(error)}`);
  };

/** Builds from the settings whatever is not handed in, and closes it with the server. */
export async function startServer(settings: Settings, handedIn: HandedIn = {}): Promise<RunningServer> {
  const adapters = await buildAdapters(settings);
  // The relay sends on a connection of its own, which counts towards the size.
  const db = openDatabase(settings.databaseUrl, settings.databasePoolSize - 1, databaseTimeouts);
  const release = (): Promise<void> => {
    adapters.close();
    return db.$client.end();
  };
  try {
    await db.$client.query('select').catch(blame('The database in DATABASE_URL cannot be used'));
    await tryStoring(adapters.outside.fileStore).catch(blame('Files cannot be stored in FILES_DIR or at S3_URL'));
    await sweepScratchFolders().catch(blame('The temporary folder cannot be used'));
    const server = await createServer({
      settings,
      db,
      log: createLog(settings.logLevel),
      ...adapters.outside,
      ...handedIn,
    });
    return { ...server, close: () => server.close().finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}
