import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';

export interface Relay {
  adapter: ReturnType<typeof createAdapter>;
  close: () => Promise<void>;
}

/**
 * Carries events between the copies of the server, through PostgreSQL. `afterGap` is called when this copy hears the
 * others again after a time in which it could not.
 */
export function openRelay(options: pg.PoolOptions, log: Logger, afterGap: () => void): Relay {
  // One connection listens, and the other sends.
  const pool = new pg.Pool({ ...options, max: 2 });
  const taken = new Set<pg.PoolClient>();
  let deaf = false;

  pool.on('error', () => undefined);
  pool.on('acquire', (connection) => taken.add(connection));
  pool.on('release', (_error, connection) => taken.delete(connection));
  pool.on('connect', (connection) => {
    connection.on('error', (error) => log.warn({ error }, 'The socket relay lost its database connection'));
    // The adapter opens another listening connection, but never gives back the one that broke.
    connection.on('end', () => {
      if (!taken.has(connection)) return;
      deaf = true;
      connection.release(true);
    });
    // Every server sends a heartbeat and hears its own, so the first one comes within seconds.
    connection.once('notification', () => deaf && afterGap());
  });

  const errorHandler = (error: Error): void => log.warn({ error }, 'Relaying a socket event failed');
  return {
    adapter: createAdapter(pool, { errorHandler }),
    close() {
      // A server that stops as it starts has closed the adapter before that got its connection.
      pool.on('acquire', (connection) => void connection.end());
      for (const connection of taken) void connection.end();
      return pool.end();
    },
  };
}
