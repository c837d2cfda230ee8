import { sql, type SQL } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Services } from '../../apps/server/src/services';
import { outcomeOf } from './test-stack';

export const row = (which: SQL) => sql`select from ${which} for no key update`;
export const orderRow = ({ id }: { id: string }) => row(sql`orders where id = ${id}`);

/**
 * Gives a function that holds a lock while the calls start, `first` before the other, and lets go once each is waiting or
 * done. A call that waits has read whatever it reads without the lock, which is the moment at which a race does harm.
 */
export function racing({ db, transact }: Services) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return async (lock: SQL, first: string, calls: Record<string, () => Promise<unknown>>) => {
    const outcomes: Record<string, string> = {};
    const started: Promise<unknown>[] = [];
    await transact(async (tx) => {
      await tx.execute(lock);
      for (const name of new Set([first, ...Object.keys(calls)])) {
        started.push(outcomeOf(calls[name]!()).then((outcome) => (outcomes[name] = outcome)));
        await expect
          .poll(async () => Object.keys(outcomes).length + (await db.execute(waiting)).rowCount!, { interval: 10 })
          .toBeGreaterThanOrEqual(started.length);
      }
    });
    await Promise.all(started);
    return outcomes;
  };
}
