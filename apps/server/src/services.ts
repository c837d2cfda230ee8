import type { Logger } from 'pino';
import type { PooledDatabase } from '@sesafar/database';
import type { Outside } from './outside';
import type { Realtime } from './realtime/rooms';
import type { Settings } from './settings';
import type { Transact } from './transaction';

export type Phase = 'awaiting_migrations' | 'running' | 'stopping';

export interface Services extends Outside {
  settings: Settings;
  /** Never use it inside a transaction: waiting for a second connection while holding one can stall the whole pool. */
  db: PooledDatabase;
  log: Logger;
  phase: () => Phase;
  realtime: Realtime;
  transact: Transact;
  /**
   * The transaction in which a `creates` route does its work. It saves the request's Idempotency-Key with its result,
   * which must be JSON, and a repeat of the request gets that result with no second effect.
   */
  transactOnce: Transact;
}
