import { sql } from 'drizzle-orm';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { onlyRow, type PooledDatabase } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import { createHttpServer, listen } from './http/listen';
import type { Answered } from './http/observe-requests';

export interface Metrics {
  port: number;
  count: (answered: Answered) => void;
  close: () => void;
}

const waitingDeliveries = sql`
  select created_at from graphile_worker.jobs where attempts < max_attempts
  union all
  select created_at from outbox join notifications on notifications.user_id = outbox.user_id and id = notification_id`;

const ofDeliveries = (db: PooledDatabase, figure: string) => async (): Promise<number> => {
  const query = sql`select ${sql.raw(figure)} as figure from (${waitingDeliveries}) as waiting`;
  return Number(onlyRow((await db.execute(query)).rows).figure);
};

/** Serves Prometheus's `/metrics` on a port of its own, which is not meant for the public. */
export async function serveMetrics(
  address: { host: string; port: number },
  db: PooledDatabase,
  openSockets: () => number,
): Promise<Metrics> {
  const register = new Registry();
  collectDefaultMetrics({ register });

  function gauge(name: string, help: string, read: () => Promise<number> | number): Gauge {
    return new Gauge({
      name: `sesafar_${name}`,
      help,
      registers: [register],
      // The other figures are wanted most while the database is away.
      async collect() {
        this.set(await Promise.resolve(read()).catch(() => NaN));
      },
    });
  }
  const pool = db.$client;
  gauge('sockets', 'Open sockets', openSockets);
  gauge('database_connections_busy', 'Connections in use', () => pool.totalCount - pool.idleCount);
  gauge('database_queries_waiting', 'Queries waiting for a connection', () => pool.waitingCount);
  gauge(
    'deliveries_waiting',
    'Queued mail, SMS and file deletion jobs. A batch counts as one',
    ofDeliveries(db, 'count(*)'),
  );
  gauge(
    'oldest_delivery_seconds',
    'Age of the oldest queued job',
    ofDeliveries(db, 'extract(epoch from now() - min(created_at))'),
  );
  const requests = new Histogram({
    name: 'sesafar_request_seconds',
    help: 'Request duration',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [register],
  });

  const server = createHttpServer(
    express().get('/metrics', async (_request, response) => {
      response.set('Content-Type', register.contentType).end(await register.metrics());
    }),
  );
  return {
    port: await listen(server, address),
    count: ({ ms, ...labels }) => requests.observe(labels, ms / SECOND_MS),
    close: () => server.close().closeAllConnections(),
  };
}
