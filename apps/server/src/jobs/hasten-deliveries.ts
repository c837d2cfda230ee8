import { sql } from 'drizzle-orm';
import type { Services } from '../services';

/** Longer than all the time-outs of one delivery together. */
const ABANDONED_AFTER = sql`interval '1 minute'`;
const WAIT_FOR_EACH_FAILURE = sql`interval '10 seconds'`;

/**
 * Left to itself, the queue keeps a dead server's deliveries locked for four hours and waits up to six between tries.
 * Word of a payment cannot come that late.
 */
export async function hastenDeliveries({ db }: Services): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - ${ABANDONED_AFTER} having count(*) > 0`);
  const nextTry = sql`now() + attempts * ${WAIT_FOR_EACH_FAILURE}`;
  await db.execute(sql`
    select (graphile_worker.reschedule_jobs(array_agg(id), run_at => ${nextTry})).id
    from graphile_worker.jobs where attempts > 0 and run_at > ${nextTry} group by attempts`);
}
