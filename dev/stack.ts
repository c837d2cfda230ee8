import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { migrateDatabase } from '@sesafar/database';
import { MINUTE_MS } from '@sesafar/rules';
import type { RunningServer } from '../apps/server/src/create-server';
import { readSettings } from '../apps/server/src/settings';
import { startServer, type HandedIn } from '../apps/server/src/start-server';
import { bundleServer } from '../scripts/bundle-server';
import { commitWithoutWaiting, createDatabase, dropDatabase } from './database';
import { filesFolder } from './environment';
import { startDevTools, type DevTools, type DevToolsOptions } from './tools';

export interface StackOptions extends Omit<DevToolsOptions, 'port' | 'server'> {
  /** Free ones where left out. */
  ports?: { api?: number; tools?: number };
  /** More settings for the server, by their names in the environment. */
  env?: Record<string, string | undefined>;
  /** Takes the place of an adapter or of the log. */
  handIn?: HandedIn;
}

export interface Stack extends Pick<DevTools, 'clock' | 'inbox' | 'charges'> {
  apiUrl: string;
  toolsUrl: string;
  databaseUrl: string;
  server: RunningServer;
  /** Moves the clock, and resolves when all that fell due is done. */
  advanceClock: (minutes: number) => Promise<void>;
  close: () => Promise<void>;
}

let threadsBundled: Promise<unknown> | undefined;

/** The real server with its real adapters, pointed at the dev tools, on a database that is already migrated. */
export async function startStack({ ports, env, handIn, ...options }: StackOptions): Promise<Stack> {
  await (threadsBundled ??= bundleServer());
  let server: RunningServer;
  const tools = await startDevTools({ ...options, port: ports?.tools, server: () => server });
  const settingsAt = (port: number): ReturnType<typeof readSettings> =>
    readSettings({
      ...tools.env,
      PORT: String(port),
      PUBLIC_URL: `http://${options.lanAddress ?? 'localhost'}:${port}`,
      APP_URL: options.appUrl,
      LOG_LEVEL: 'warn',
      ...env,
    });

  try {
    server = await startServer(settingsAt(ports?.api ?? 0), { clock: tools.clock, ...handIn });
  } catch (error) {
    await tools.close();
    throw error;
  }
  // A free port is known only now. Choosing one beforehand would race with stacks that start at the same moment.
  const settings = Object.assign(server.services.settings, settingsAt(server.port));

  return {
    apiUrl: settings.publicUrl,
    toolsUrl: tools.url,
    databaseUrl: options.databaseUrl,
    server,
    clock: tools.clock,
    inbox: tools.inbox,
    charges: tools.charges,
    async advanceClock(minutes) {
      await tools.clock.advance(minutes * MINUTE_MS);
      await server.runDeadlines();
    },
    close: () => server.close().finally(tools.close),
  };
}

interface ScratchOptions {
  /** A migrated database to copy. */
  template?: string;
  /** Commits wait for the disk, as in production. That matters only to timings, and if PostgreSQL itself crashes. */
  isDurable?: boolean;
}

/** A migrated, empty database that `remove` drops together with its files. */
export async function createScratchDatabase(
  purpose: string,
  { template, isDurable }: ScratchOptions = {},
): Promise<{ url: string; remove: () => Promise<void> }> {
  const name = `sesafar_${purpose}_${randomBytes(4).toString('hex')}`;
  const url = await createDatabase(name, template);
  if (!isDurable) await commitWithoutWaiting(name);
  if (!template) await migrateDatabase(url);
  return {
    url,
    async remove() {
      await dropDatabase(name);
      await rm(filesFolder(url), { recursive: true, force: true });
    },
  };
}
