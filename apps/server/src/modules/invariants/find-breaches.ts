import { sql } from 'drizzle-orm';
import type { Database } from '@sesafar/database';
import { invariants } from './invariants';

export interface Breach {
  invariant: string;
  /** Some of the records that break it. */
  ids: string[];
}

export const IDS_SHOWN = 20;

export async function findBreaches(db: Database): Promise<Breach[]> {
  const breaches: Breach[] = [];
  for (const [invariant, offenders] of Object.entries(invariants)) {
    const { rows } = await db.execute<{ id: string }>(
      sql`select distinct id from (${offenders}) as offender limit ${IDS_SHOWN}`,
    );
    if (rows.length > 0) breaches.push({ invariant, ids: rows.map(({ id }) => id) });
  }
  return breaches;
}
