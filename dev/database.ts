import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { Advice, connectionAdvice } from './explain-failure';

/** Where Linux distributions and Homebrew put PostgreSQL's socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const DEFAULT_PORT = 5432;
const NOT_ALLOWED = '42501';

/** A database beside the one in DATABASE_URL. What that leaves out, or all without it, is found as `psql` would. */
export function localDatabaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  const url = new URL(DATABASE_URL || 'postgres:///');
  const query = url.searchParams;
  url.pathname = `/${encodeURIComponent(name)}`;
  // The driver reads PGPORT, PGPASSWORD and ~/.pgpass by itself, but does not look for the socket or ask who we are.
  if (!url.hostname && !query.has('host')) {
    const socket = `.s.PGSQL.${query.get('port') ?? (PGPORT || DEFAULT_PORT)}`;
    query.set('host', PGHOST || SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/${socket}`)) || 'localhost');
  }
  if (!url.username && !query.has('user')) query.set('user', PGUSER || userInfo().username);
  return url.href;
}

export function databaseName(url: string): string {
  return new pg.Client(url).database ?? '';
}

export async function withClient<Result>(url: string, work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: unknown) => {
    throw connectionAdvice(client, error);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

async function administer(statement: string): Promise<void> {
  await withClient(localDatabaseUrl('postgres'), (client) =>
    client.query(statement).catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError) || error.code !== NOT_ALLOWED) throw error;
      throw new Advice(
        `PostgreSQL refused "${client.user}" (${error.message}): have its administrator run ALTER ROLE "${client.user}" CREATEDB, or set DATABASE_URL to another login.`,
      );
    }),
  );
}

/** Makes an empty database, or a copy of `template`, and gives its address. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
  return localDatabaseUrl(name);
}

export function commitWithoutWaiting(name: string): Promise<void> {
  return administer(`ALTER DATABASE ${pg.escapeIdentifier(name)} SET synchronous_commit = off`);
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
