import type { Logger } from 'pino';
import type { PooledDatabase } from '@sesafar/database';
import type { Outside } from './outside';
import type { Realtime } from './realtime/rooms';
import type { Settings } from './settings';
import type { Transact, TransactOnce } from './transaction';
import type { Workshop } from './workshop/workshop';

export type Phase = 'awaiting_migrations' | 'running' | 'stopping';

export interface Services extends Outside {
  settings: Settings;
  /** Never use it inside a transaction: waiting for a second connection while holding one can stall the whole pool. */
  db: PooledDatabase;
  log: Logger;
  phase: () => Phase;
  realtime: Realtime;
  workshop: Workshop;
  transact: Transact;
  /**
   * The transaction in which a `creates` route does its work. It saves the request's Idempotency-Key with the id of what
   * was made, and a repeat of the request gets that id with no second effect.
   */
  transactOnce: TransactOnce;
}
