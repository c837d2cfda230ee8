import { openDatabase } from '@sesafar/database';
import { buildAdapters } from './adapters';
import { createServer, type RunningServer, type ServerParts } from './create-server';
import { createLog } from './log';
import type { Settings } from './settings';

export type HandedIn = Partial<Omit<ServerParts, 'settings' | 'db'>>;

/** Builds from the settings whatever is not handed in, and closes it with the server. */
export async function startServer(settings: Settings, handedIn: HandedIn = {}): Promise<RunningServer> {
  const adapters = buildAdapters(settings);
  const db = openDatabase(settings.databaseUrl, settings.databasePoolSize);
  const release = (): Promise<void> => {
    adapters.close();
    return db.$client.end();
  };
  try {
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
