import pLimit from 'p-limit';
import type pg from 'pg';
import { onlyRow } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import type { Clock } from '../../apps/server/src/outside';

/** Real time plus an offset that is kept in the database. It keeps running after it is moved. */
export interface DevClock extends Clock {
  advance: (ms: number) => Promise<void>;
  /** Sets it this far from real time, or before it if negative. */
  setOffset: (ms: number) => Promise<void>;
  stop: () => Promise<void>;
}

export async function startClock(pool: pg.Pool): Promise<DevClock> {
  let offsetMs = 0;
  const inTurn = pLimit(1);
  const follow = (statement: string, ...values: number[]): Promise<void> =>
    inTurn(async () => {
      offsetMs = onlyRow((await pool.query<{ offset_ms: number }>(statement, values)).rows).offset_ms;
    });
  const read = (): Promise<void> => follow('SELECT offset_ms FROM dev_tools.clock');

  await read();
  // Another server on this database may move it. While the database is away, the last offset stands.
  const timer = setInterval(() => inTurn.activeCount === 0 && void read().catch(() => undefined), SECOND_MS);
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (ms) => follow('UPDATE dev_tools.clock SET offset_ms = offset_ms + $1 RETURNING offset_ms', ms),
    setOffset: (ms) => follow('UPDATE dev_tools.clock SET offset_ms = $1 RETURNING offset_ms', ms),
    stop() {
      clearInterval(timer);
      return inTurn(() => undefined);
    },
  };
}
