import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { onlyRow, tripEntries } from '@sesafar/database';
import { addDays, dayInRiyadh, MAX_TRIP_ENTRIES, WELCOME_HOME_DAYS, type CalendarDate } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { readTies } from '../family/ties';
import { lockUser } from '../people/users';

type EntryRow = typeof tripEntries.$inferSelect;
type EntryDetails = Omit<EntryRow, 'id' | 'userId' | 'revision' | 'removedAt'>;

/** An entry that ends before this may be on no trip that is still shown, and could then never be corrected. */
const earliestShown = ({ now }: Transaction): CalendarDate => addDays(dayInRiyadh(now), -WELCOME_HOME_DAYS);

function detailsOf(tx: Transaction, form: Parsed<'addTripEntry'>): EntryDetails {
  const { kind, title, note, startDate, endDate = startDate, time = null, city = null } = form;
  if (endDate < earliestShown(tx)) throw invalidField('startDate', 'This lies too far in the past');
  return { kind, title, note, startDate, endDate, time, city };
}

async function tellFamily(tx: Transaction, { id }: Viewer): Promise<void> {
  const { followers, followed } = await readTies(tx, id);
  markStale(tx, [...followers, ...followed], 'trips');
}

export async function addTripEntry(
  { db, transactOnce }: Services,
  viewer: Viewer,
  form: Parsed<'addTripEntry'>,
): Promise<EntryRow> {
  const { id } = await transactOnce(async (tx) => {
    await lockUser(tx, viewer.id);
    const shown = and(
      eq(tripEntries.userId, viewer.id),
      isNull(tripEntries.removedAt),
      gte(tripEntries.endDate, earliestShown(tx)),
    );
    if ((await tx.$count(tripEntries, shown)) >= MAX_TRIP_ENTRIES)
      throw new Refusal('limit_reached', { limit: MAX_TRIP_ENTRIES });
    await tellFamily(tx, viewer);
    return onlyRow(
      await tx
        .insert(tripEntries)
        .values({ ...detailsOf(tx, form), userId: viewer.id })
        .returning(),
    );
  });
  return findById(db, tripEntries, id);
}

/** Gives no row for an entry that has been removed. */
async function changeEntry(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  changes: Partial<EntryRow>,
): Promise<EntryRow[]> {
  permit((await findById(tx, tripEntries, id)).userId === viewer.id);
  await tellFamily(tx, viewer);
  return tx
    .update(tripEntries)
    .set({ ...changes, revision: sql`revision + 1` })
    .where(and(eq(tripEntries.id, id), isNull(tripEntries.removedAt)))
    .returning();
}

export function updateTripEntry(
  { transact }: Services,
  viewer: Viewer,
  form: Parsed<'updateTripEntry'>,
): Promise<EntryRow> {
  return transact(async (tx) => found(await changeEntry(tx, viewer, form.id, detailsOf(tx, form))));
}

export async function removeTripEntry(
  { transact }: Services,
  viewer: Viewer,
  { id }: Parsed<'removeTripEntry'>,
): Promise<void> {
  await transact((tx) =>
    changeEntry(tx, viewer, id, { title: '', note: '', time: null, city: null, removedAt: tx.now }),
  );
}
