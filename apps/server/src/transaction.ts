import {
  databaseError,
  inTransaction,
  writeTogether,
  type Database,
  type Made,
  type PooledDatabase,
  type WithCommit,
  type Write,
} from '@sesafar/database';
import type { Clock } from './outside';
import type { Realtime } from './realtime/rooms';

export type Transaction = Database & {
  /** One reading of the clock for all that the transaction writes. */
  now: Date;
  /** Holds its events back until the commit, and drops them on a rollback. */
  realtime: Realtime;
  withCommit: WithCommit;
};

/** As one statement, in the commit's round trip. */
export function saveWithCommit(tx: Transaction, ...writes: Write[]): void {
  tx.withCommit(writeTogether(tx, writes));
}

/** `work` may run more than once, so it changes nothing but through `tx`. */
export type Transact = <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;

/** Of what `work` gives, only what is `Made` comes back, since no more is kept for a repeat of the request. */
export interface TransactOnce {
  <Result extends Made>(work: (tx: Transaction) => Promise<Result>): Promise<Made>;
  (work: (tx: Transaction) => Promise<unknown>): Promise<unknown>;
}

// Deleting an account touches too many rows to lock them in an agreed order. Once one side has given way, the other ends.
const DEADLOCK = '40P01';
// Seats and balances are read without a lock. If they have gone by the save, the next try sees that and says why.
const GUARDS = [
  'booked_within_quota',
  'day_within_quota',
  'balance_not_negative',
  'one_seat_a_traveller',
  'orders_code_unique',
];
// The side that gave way can take its first lock again before the other has woken.
const MAX_TRIES = 8;

function lostARace(error: unknown): boolean {
  const { code, constraint = '' } = databaseError(error) ?? {};
  return code === DEADLOCK || GUARDS.includes(constraint);
}

export function createTransact(db: PooledDatabase, clock: Clock, live: Realtime): Transact {
  const attempt: Transact = async (work) => {
    const heldBack: (() => void)[] = [];
    const realtime: Realtime = {
      emit: (rooms, name, event) => void heldBack.push(() => live.emit(rooms, name, event)),
      stale: (rooms, topics) => void heldBack.push(() => live.stale(rooms, topics)),
      disconnect: (room) => void heldBack.push(() => live.disconnect(room)),
    };
    const result = await inTransaction(db, (connection, withCommit) =>
      work(Object.assign(Object.create(connection) as Database, { now: clock.now(), realtime, withCommit })),
    );
    for (const send of heldBack) send();
    return result;
  };
  return async (work) => {
    for (let tries = 1; ; tries++) {
      try {
        return await attempt(work);
      } catch (error) {
        if (!lostARace(error) || tries === MAX_TRIES) throw error;
      }
    }
  };
}
