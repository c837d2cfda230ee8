import pg from 'pg';

/** A failure whose message says what to do, and needs no stack. */
export class Advice extends Error {}

const EXAMPLE_URL = 'postgres://USER:PASSWORD@localhost:5432/sesafar_dev';

/** Says in one sentence what to do about a connection that failed. */
export function connectionAdvice({ host, port, user = '' }: pg.Client, error: unknown): Advice {
  const { code = '', message } = error as NodeJS.ErrnoException;
  // Class 28 is a refused login. The driver itself gives up, with no code, when asked for a password that it lacks.
  if (code.startsWith('28') || message.includes('password')) {
    return new Advice(
      `PostgreSQL refused the login of "${user}": create that role (sudo -u postgres createuser --createdb ${user}), or set DATABASE_URL to ${EXAMPLE_URL}.`,
    );
  }
  if (error instanceof pg.DatabaseError)
    return new Advice(
      `PostgreSQL refused the connection (${message}): put that right, or set DATABASE_URL to another server.`,
    );
  return new Advice(
    `PostgreSQL is not answering at ${host}:${port}: start it, or set DATABASE_URL to a server that is running.`,
  );
}

export function exitExplaining(error: unknown): never {
  console.error(error instanceof Advice ? error.message : error);
  process.exit(1);
}
