import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import * as schema from './schema';

/** Runs queries: on the pool, or on the one connection of a transaction. */
export type Database = NodePgDatabase<typeof schema> & { $client: pg.Pool | pg.PoolClient };
export type PooledDatabase = NodePgDatabase<typeof schema> & { $client: pg.Pool };

const CONNECTION_WAIT_MS = 30_000;
const options = { schema, casing: 'snake_case' } as const;

// Every query here is short, and compiling one or starting workers for it would take longer than running it.
const usualSettings = { jit: 'off', max_parallel_workers_per_gather: 0, timezone: 'UTC' };

interface PoolOptions extends pg.PoolConfig {
  /** PostgreSQL's own, for each connection. */
  settings?: Record<string, string | number>;
}

export function openDatabase(url: string, poolSize = 10, { settings, ...limits }: PoolOptions = {}): PooledDatabase {
  const setUp = Object.entries({ ...usualSettings, ...settings })
    .map(([name, value]) => `set ${name} = ${pg.escapeLiteral(String(value))}`)
    .join('; ');
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    // Finds out when the other end of a quiet connection is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_WAIT_MS,
    application_name: 'sesafar',
    // Queries that do not wait for each other share a round trip. They still run one after another.
    pipeline: true,
    // Set once connected, because a pooler such as PgBouncer refuses them as startup parameters.
    onConnect: (connection) => connection.query(setUp),
    ...limits,
  });
  // A lost connection fails the query that was using it, and the pool opens another. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (connection) => connection.on('error', () => undefined));
  return drizzle(pool, options);
}

const byConnection = new WeakMap<pg.PoolClient, Database>();

/** One `Database` for each connection, so that its statements stay built. */
export function onConnection(connection: pg.PoolClient): Database {
  const bound = byConnection.get(connection) ?? drizzle(connection, options);
  byConnection.set(connection, bound);
  return bound;
}

/** Takes a write that was sent and whose result nobody reads. The commit follows it in the same round trip, or fails with it. */
export type WithCommit = (write: Promise<unknown>) => void;

/** Drizzle's own transaction would build every statement anew. */
export async function inTransaction<Result>(
  db: PooledDatabase,
  work: (db: Database, withCommit: WithCommit) => Promise<Result>,
): Promise<Result> {
  const connection = await db.$client.connect();
  const bound = onConnection(connection);
  const writes: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  let broken = false;
  try {
    await connection.query('begin');
    const result = await work(bound, (write) => writes.push(write.catch((error: unknown) => failures.push(error))));
    // After a write that failed, PostgreSQL takes a commit for a rollback.
    await Promise.all([...writes, connection.query('commit')]);
    if (failures.length > 0) throw failures[0];
    return result;
  } catch (error) {
    await Promise.all([...writes, connection.query('rollback').catch(() => (broken = true))]);
    // Whatever came after a failed write failed because of it.
    throw failures[0] ?? error;
  } finally {
    connection.release(broken);
  }
}
