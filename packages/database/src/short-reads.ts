import type pg from 'pg';
import { onConnection, type Database, type PooledDatabase } from './client';

const READS_PER_LOAN = 8;

interface Loan {
  connection: Promise<pg.PoolClient>;
  begun: number;
  ended: number;
}

const openLoans = new WeakMap<PooledDatabase, Loan>();

/**
 * For a read that takes about a millisecond and waits for no lock. Those under way together are pipelined on one
 * connection, since waking a PostgreSQL process for each costs more than the read.
 */
export async function shortRead<Result>(db: PooledDatabase, read: (db: Database) => Promise<Result>): Promise<Result> {
  const last = openLoans.get(db);
  const hasRoom = last && last.ended < last.begun && last.begun < READS_PER_LOAN;
  const loan = hasRoom ? last : { connection: db.$client.connect(), begun: 0, ended: 0 };
  openLoans.set(db, loan);
  loan.begun++;
  let connection: pg.PoolClient | undefined;
  try {
    connection = await loan.connection;
    return await read(onConnection(connection));
  } finally {
    if (++loan.ended === loan.begun) connection?.release();
  }
}
