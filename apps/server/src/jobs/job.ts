import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { sqlStatement, type Database } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import type { Services } from '../services';

/** Work that leaves after a commit, through the queue, which retries it. After a crash it may be done twice. */
export interface Delivery<Payload> {
  kind: 'delivery';
  name: string;
  /** For a list, it may give a promise for each item. Only those that fail are then tried again. */
  run: (services: Services, payload: Payload) => Promise<unknown>;
  enqueue: (tx: Database, payload: Payload, notBefore?: Date) => Promise<void>;
}

/** Work that finds what has fallen due by the clock. Every copy of the server runs it, so it must be safe to repeat. */
export interface Deadline {
  kind: 'deadline';
  run: (services: Services) => Promise<unknown>;
  everyMs: number;
}

export type Job = Delivery<never> | Deadline;

// With the waits of `hastenDeliveries`, these last a little over two days.
const MAX_TRIES = 200;

const addJob = sqlStatement<{ name: string; payload: string; notBefore: Date | undefined }>(
  ({ name, payload, notBefore }) =>
    sql`select 1 from graphile_worker.add_job(${name}, ${payload}::json, run_at => ${notBefore}, max_attempts => ${MAX_TRIES})`,
);

export function delivery<Payload>(name: string, run: Delivery<Payload>['run']): Delivery<Payload> {
  return {
    kind: 'delivery',
    name,
    run,
    enqueue: async (tx, payload, notBefore) =>
      void (await addJob(tx, { name, payload: JSON.stringify(payload), notBefore })),
  };
}

export function deadline(run: Deadline['run'], everyMs = 3 * SECOND_MS): Deadline {
  return { kind: 'deadline', run, everyMs };
}

const DUE_AT_ONCE = 4;

/** A few at a time, so that requests still get connections. One that fails is logged and holds up no other. */
export async function forEachDue<Item>(
  { log }: Services,
  due: Item[],
  handle: (item: Item) => Promise<unknown>,
): Promise<void> {
  await pLimit(DUE_AT_ONCE).map(due, (item) =>
    handle(item).catch((error: unknown) => log.warn({ error }, 'A scheduled task failed and will be retried')),
  );
}
