import { setTimeout as wait } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { books, onlyRow, type Database } from '@sesafar/database';
import { monthInJakarta, SECOND_MS } from '@sesafar/rules';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { spanOf } from '../ledger/sales';
import { monthChanges, partnerChanges } from '../ledger/sums';

const TRANSFERS_AT_ONCE = 50_000;
const LONGEST_WAIT_MS = SECOND_MS;
const LOOK_EVERY_MS = 10;

async function ledgerWriters(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select virtualtransaction as id from pg_locks
    where relation = 'ledger'::regclass and mode = 'RowExclusiveLock'
      and database = (select oid from pg_database where datname = current_database())`);
  return rows.map(({ id }) => id);
}

/** Waits, holding up nobody, until the transactions that are writing to the ledger now have ended. Gives whether they did. */
async function outlastWriters(db: Database): Promise<boolean> {
  let awaited = await ledgerWriters(db);
  for (let waitedMs = 0; awaited.length > 0 && waitedMs < LONGEST_WAIT_MS; waitedMs += LOOK_EVERY_MS) {
    await wait(LOOK_EVERY_MS);
    const writing = await ledgerWriters(db);
    awaited = awaited.filter((id) => writing.includes(id));
  }
  return awaited.length === 0;
}

/** Gives how far the sums then go. */
async function sumNextStretch(tx: Transaction, lastSeq: number): Promise<number> {
  const { summedSeq: after } = onlyRow(await tx.select().from(books).for('no key update'));
  const upTo = Math.min(lastSeq, after + TRANSFERS_AT_ONCE);
  if (upTo <= after) return after;
  await tx.execute(sql`
    insert into month_sums as sums ${monthChanges({ after, upTo })}
    on conflict on constraint one_sum_a_movement do update set amount_idr = sums.amount_idr + excluded.amount_idr`);
  await tx.execute(sql`
    insert into partner_sums as sums ${partnerChanges({ after, upTo })}
    on conflict (partner_id) do update set held_idr = sums.held_idr + excluded.held_idr,
      payable_idr = sums.payable_idr + excluded.payable_idr, paid_out_idr = sums.paid_out_idr + excluded.paid_out_idr`);
  await tx.update(books).set({ summedSeq: upTo });
  return upTo;
}

/** Closes the months that are over, and adds new transfers to the sums. A job does it so that checkout need not. */
export async function keepBooks(services: Services): Promise<void> {
  const { db, clock, transact } = services;
  const { since } = spanOf(monthInJakarta(clock.now()));
  await db.execute(sql`
    update books set open_from = ${since} where coalesce(open_from, (select min(at) from ledger)) < ${since}`);
  const { summedSeq, openFrom, closedBefore } = books;
  const newest = sql`coalesce((select max(seq) from ledger), 0)`.mapWith(Number);
  const seen = onlyRow(await db.select({ summedSeq, openFrom, closedBefore, lastSeq: newest }).from(books));
  const closing = Number(seen.openFrom) > Number(seen.closedBefore);
  if (!closing && seen.summedSeq >= seen.lastSeq) return;

  // Only a transaction that is writing now can still add an earlier `seq`, or a transfer of the month that is closing.
  if (!(await outlastWriters(db))) return;
  for (let summed = seen.summedSeq; summed < seen.lastSeq;)
    summed = await transact((tx) => sumNextStretch(tx, seen.lastSeq));
  if (!closing) return;
  await db.update(books).set({ closedBefore: sql`greatest(closed_before, ${seen.openFrom})` });
  markStaleForAdmins(services, 'payouts');
}
