import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { PooledDatabase } from '@sesafar/database';

/** Five invented people, as an office would keep them. */
export const sampleRoster = readFileSync(new URL('../fixtures/roster.csv', import.meta.url), 'utf8');

export const sheetFile = (contents: string | Uint8Array | Blob, name = 'jemaah.csv') =>
  new File([contents as string], name);

/** So many different people. The first is a man, and then they alternate. */
export function manyPilgrims(count: number) {
  const rows = Array.from({ length: count }, (_, index) => {
    const serial = String(index + 1).padStart(5, '0');
    return `Jemaah ${serial};${'LP'[index % 2]};17/08/${1950 + (index % 50)};X70${serial};14/06/2045;'99010101010${serial}`;
  });
  return sheetFile(['Nama;L/P;Tgl Lahir;No Paspor;Berlaku s/d;NIK', ...rows].join('\n'));
}

/** Starts each call in turn, and lets them all go once each has read the slot and is waiting on a lock. */
export async function behindSlotLock<Result>(db: PooledDatabase, slotId: string, calls: (() => Promise<Result>)[]) {
  const holder = await db.$client.connect();
  const started: Promise<Result>[] = [];
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  try {
    await holder.query('begin');
    await holder.query('select from slots where id = $1 for no key update', [slotId]);
    for (const call of calls) {
      started.push(call());
      while ((await db.$client.query(waiting)).rows.length < started.length) await setTimeout(5);
    }
  } finally {
    await holder.query('commit').finally(() => holder.release());
  }
  return Promise.all(started);
}
