import { and, between, desc, eq, gt, ne, not, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { slotDays, slots } from '@sesafar/database';
import type { SeasonDay } from '@sesafar/rules';
import type { Transaction } from '../../transaction';

export type SlotRow = typeof slots.$inferSelect;

export const todayInRiyadh = (now: Date | SQL): SQL => sql`(${now}::timestamptz at time zone interval '+03:00')::date`;

/** Of a row of `slots`: a season's days that pass `which` and are not plain and empty. Null for any other slot. */
export const notableDays = (which: SQL): SQL<SeasonDay[] | null> => sql`case when slots.days_version is not null then (
  select coalesce(json_agg(json_build_object('date', day, 'quota', quota, 'booked', booked, 'extraIdr', extra_idr) order by day), '[]')
  from slot_days where slot_id = slots.id and ${which} and (booked > 0 or quota < slots.quota or extra_idr > 0)) end`;

/** Of a season: what the emptiest of its days that pass `which` has left. One untouched day spares reading the rest. */
export const mostLeftOn = (which: SQL): SQL<number> => sql`coalesce(
  (select quota from slot_days where slot_id = slots.id and ${which} and quota - booked = slots.quota order by day limit 1),
  (select max(quota - booked) from slot_days where slot_id = slots.id and ${which}), 0)`;

/** Of a row of `slots`: what a season's emptiest day from today on has left. Null for any other slot. */
export const mostLeft = (now: Date | SQL): SQL<number | null> =>
  sql`case when slots.days_version is not null then ${mostLeftOn(sql`day >= ${todayInRiyadh(now)}`)} end`;

async function fullestDay(
  tx: Transaction,
  which: SQL | undefined,
): Promise<{ booked: number; date: string } | undefined> {
  const { booked, day: date } = slotDays;
  return (await tx.select({ booked, date }).from(slotDays).where(which).orderBy(desc(booked), date).limit(1))[0];
}

/** Gives a locked slot, as just saved, the days that its dates and quota call for. */
export async function arrangeDays(
  tx: Transaction,
  { id, startDate, endDate, quota, daysVersion, removed }: SlotRow,
): Promise<void> {
  const hasDays = daysVersion !== null && !removed;
  const dropped = and(eq(slotDays.slotId, id), hasDays ? not(between(slotDays.day, startDate, endDate)) : undefined);
  if (await fullestDay(tx, and(dropped, gt(slotDays.booked, 0)))) throw new Refusal('dates_frozen');
  await tx.delete(slotDays).where(dropped);
  if (!hasDays) return;
  await tx.execute(sql`
    insert into slot_days (slot_id, day, quota)
    select ${id}, ${startDate}::date + step, ${quota} from generate_series(0, ${endDate}::date - ${startDate}::date) as step
    on conflict (slot_id, day) do update set quota = least(slot_days.own_quota, excluded.quota)`);
}

interface DaysChange {
  from: string;
  to: string;
  quota?: number;
  extraIdr?: number;
}

/** Changes some days of a locked season. */
export async function changeDays(
  tx: Transaction,
  season: SlotRow,
  { from, to, quota, extraIdr }: DaysChange,
): Promise<void> {
  const named = and(eq(slotDays.slotId, season.id), between(slotDays.day, from, to));
  if (quota !== undefined) {
    const overfull = await fullestDay(tx, and(named, gt(slotDays.booked, quota)));
    if (overfull) throw new Refusal('quota_below_booked', overfull);
    await tx
      .update(slotDays)
      .set({ quota, ownQuota: quota < season.quota ? quota : null })
      .where(named);
  }
  if (extraIdr === undefined) return;
  const { rowCount } = await tx
    .update(slotDays)
    .set({ extraIdr })
    .where(and(named, ne(slotDays.extraIdr, extraIdr)));
  if (rowCount)
    await tx
      .update(slots)
      .set({ daysVersion: sql`days_version + 1` })
      .where(eq(slots.id, season.id));
}
