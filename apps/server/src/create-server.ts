import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { isMigrated, type PooledDatabase } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import { createApp } from './http/create-app';
import { createHttpServer, listen } from './http/listen';
import { startJobs, type RunningJobs } from './jobs/start-jobs';
import { serveMetrics, type Metrics } from './metrics';
import { jobs } from './modules';
import { relistCardless } from './modules/catalog/relist';
import { checkFileSecret } from './modules/files/file-secret';
import type { Outside } from './outside';
import { boundSockets } from './realtime/bound-sockets';
import { admitSockets, createSockets } from './realtime/sockets';
import { spreadEvents } from './realtime/spread-events';
import type { Phase, Services } from './services';
import type { Settings } from './settings';
import { createTransact } from './transaction';
import { openWorkshop } from './workshop/workshop';

const IDLE_SWEEP_MS = 100;
/** For the events of the last requests to leave for the other servers. */
const LAST_EVENTS_MS = 100;

export interface ServerParts extends Outside {
  settings: Settings;
  db: PooledDatabase;
  log: Logger;
}

export interface RunningServer {
  services: Services;
  port: number;
  metricsPort?: number;
  /** Does all that has fallen due by the clock, and resolves when it is done. */
  runDeadlines: () => Promise<void>;
  /** Finishes the requests and jobs under way. The database is its opener's to close. */
  close: () => Promise<void>;
}

async function untilMigrated({ db, log }: Services, port: number): Promise<void> {
  if (await isMigrated(db)) return;
  log.warn({ port }, 'Not ready until `npm run db:migrate` has run');
  while (!(await isMigrated(db))) await sleep(SECOND_MS);
}

/** Resolves once the server is ready. Until then it listens, and its health check says what it waits for. */
export async function createServer(parts: ServerParts): Promise<RunningServer> {
  const { settings, db, clock, log } = parts;
  let phase: Phase = 'awaiting_migrations';
  let metrics: Metrics | undefined;
  let work: RunningJobs | undefined;

  const { io, relay } = createSockets(db, log);
  const realtime = spreadEvents(io);
  const transact = createTransact(db, clock, realtime);
  const workshop = openWorkshop();
  const services: Services = { ...parts, phase: () => phase, realtime, workshop, transact, transactOnce: transact };
  const server = createHttpServer(createApp(services, (answered) => metrics?.count(answered)));
  admitSockets(io.attach(server), services);
  boundSockets(io);

  async function close(): Promise<void> {
    const wasRunning = phase === 'running';
    phase = 'stopping';
    // Time for a load balancer to see that the health check fails.
    if (wasRunning) await sleep(settings.shutdownDelayMs);
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    await Promise.all([work?.stop(), io.close()]).finally(() => {
      clearInterval(sweep);
      metrics?.close();
    });
    await Promise.all([sleep(LAST_EVENTS_MS).then(relay.close), workshop.close()]);
  }

  try {
    metrics = settings.metrics && (await serveMetrics(settings.metrics, db, () => io.sockets.sockets.size));
    const port = await listen(server, settings);
    await untilMigrated(services, port);
    await checkFileSecret(services);
    await relistCardless(services);
    work = await startJobs(services, jobs);
    phase = 'running';
    return { services, port, metricsPort: metrics?.port, runDeadlines: work.runDeadlines, close };
  } catch (error) {
    await close();
    throw error;
  }
}
