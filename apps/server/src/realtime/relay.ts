import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';

/**
 * Carries events between the copies of the server, through PostgreSQL. `afterGap` is called when this copy hears the
 * others again after a time in which it could not.
 */
export function createRelay(pool: pg.Pool, log: Logger, afterGap: () => void): ReturnType<typeof createAdapter> {
  let tries = 0;

  // The adapter never gives back a listening connection that broke, so one from the pool would be lost to it for good.
  async function connect(): Promise<pg.Client & { release: () => void }> {
    const listener = new pg.Client(pool.options);
    listener.on('error', (error) => log.warn({ error }, 'This server stopped hearing the others'));
    // Every server sends a heartbeat and hears its own, so the first one comes within seconds.
    if (tries++ > 0) listener.once('notification', afterGap);
    await listener.connect();
    return Object.assign(listener, { release: () => void listener.end() });
  }

  return createAdapter({ connect, query: pool.query.bind(pool) } as unknown as pg.Pool, {
    errorHandler: (error) => log.warn({ error }, 'An event did not reach the other servers'),
  });
}
