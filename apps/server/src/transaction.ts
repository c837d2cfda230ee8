import { databaseError, inTransaction, type Database, type Made, type PooledDatabase } from '@sesafar/database';
import type { Clock } from './outside';
import type { Realtime } from './realtime/rooms';

export type Transaction = Database & {
  /** One reading of the clock for all that the transaction writes. */
  now: Date;
  /** Holds its events back until the commit, and drops them on a rollback. */
  realtime: Realtime;
};

/** `work` may run more than once, so it changes nothing but through `tx`. */
export type Transact = <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;

/** Of what `work` gives, only what is `Made` comes back, since no more is kept for a repeat of the request. */
export interface TransactOnce {
  <Result extends Made>(work: (tx: Transaction) => Promise<Result>): Promise<Made>;
  (work: (tx: Transaction) => Promise<unknown>): Promise<unknown>;
}

const DEADLOCK = '40P01';
// The side that gave way can take its first lock again before the other has woken.
const MAX_TRIES = 4;

export function createTransact(db: PooledDatabase, clock: Clock, live: Realtime): Transact {
  const attempt: Transact = async (work) => {
    const heldBack: (() => void)[] = [];
    const realtime: Realtime = {
      emit: (rooms, name, event) => void heldBack.push(() => live.emit(rooms, name, event)),
      disconnect: (room) => void heldBack.push(() => live.disconnect(room)),
    };
    const result = await inTransaction(db, (connection) =>
      work(Object.assign(Object.create(connection) as Database, { now: clock.now(), realtime })),
    );
    for (const send of heldBack) send();
    return result;
  };
  // Deleting an account touches too many rows to lock them in an agreed order. Once one side has given way, the other ends.
  return async (work) => {
    for (let tries = 1; ; tries++) {
      try {
        return await attempt(work);
      } catch (error) {
        if (databaseError(error)?.code !== DEADLOCK || tries === MAX_TRIES) throw error;
      }
    }
  };
}
