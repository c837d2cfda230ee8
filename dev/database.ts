import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { Advice, connectionAdvice } from './explain-failure';

/** Where Linux distributions and Homebrew put PostgreSQL's socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const NOT_ALLOWED = '42501';

/** A database beside the one in DATABASE_URL or, without that, on the server that `psql` would reach. */
export function localDatabaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);

  const port = PGPORT || '5432';
  const host = PGHOST || SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`)) || 'localhost';
  // The driver reads PGPASSWORD and ~/.pgpass by itself.
  const query = new URLSearchParams({ host, port, user: PGUSER || userInfo().username });
  return `postgres:///${encodeURIComponent(name)}?${query.toString()}`;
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

export function dropDatabase(name: string): Promise<void> {
  return administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
