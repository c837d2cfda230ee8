import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { PooledDatabase } from '@sesafar/database';
import { createApp } from './http/create-app';
import { startJobs } from './jobs/start-jobs';
import { jobs } from './modules';
import type { Outside } from './outside';
import { admitSockets, createSockets, toRealtime } from './realtime/sockets';
import type { Services } from './services';
import type { Settings } from './settings';
import { createTransact } from './transaction';

export interface ServerParts extends Outside {
  settings: Settings;
  db: PooledDatabase;
  log: Logger;
}

export interface RunningServer {
  services: Services;
  port: number;
  /** Does all that has fallen due by the clock, and resolves when it is done. */
  runDeadlines: () => Promise<void>;
  /** Finishes the requests and jobs under way. The database is its opener's to close. */
  close: () => Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<RunningServer> {
  const { settings, db, clock, log } = parts;
  const io = createSockets(db, log);
  const realtime = toRealtime(io);
  const transact = createTransact(db, clock, realtime);
  const services: Services = { ...parts, realtime, transact, transactOnce: transact };

  const server = http.createServer(createApp(services));
  admitSockets(io.attach(server), services);
  await once(server.listen(settings.port, settings.host), 'listening');
  const work = await startJobs(services, jobs);

  return {
    services,
    port: (server.address() as AddressInfo).port,
    runDeadlines: work.runDeadlines,
    async close() {
      await work.stop();
      await io.close();
    },
  };
}
