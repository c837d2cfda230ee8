import { setTimeout as sleep } from 'node:timers/promises';
import type { PooledDatabase } from '@sesafar/database';

const LOOK_EVERY_MS = 25;
const UNTRIED = `
  SELECT FROM outbox UNION ALL SELECT FROM graphile_worker.jobs WHERE run_at <= now() AND last_error IS NULL LIMIT 1`;

/** Waits until every e-mail, SMS and file removal that is due has been tried. */
export async function untilDelivered({ $client }: PooledDatabase): Promise<void> {
  while ((await $client.query(UNTRIED)).rowCount) await sleep(LOOK_EVERY_MS);
}
