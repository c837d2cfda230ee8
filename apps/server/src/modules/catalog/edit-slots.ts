import { and, eq } from 'drizzle-orm';
import { fieldProblems, invalidField, Refusal, type NewSlot, type Parsed, type Slot } from '@sesafar/contract';
import { onlyRow, slots } from '@sesafar/database';
import { dayInRiyadh, daysBetween, MAX_SEASON_DAYS, slotClosesAt, type SlotDates } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { lockOffering } from './lock-offering';
import { readOwnOffering } from './read-offering';
import { relist, type OfferingRow } from './relist';
import { arrangeDays, changeDays, type SlotRow } from './season-days';

export interface LockedSlot {
  offering: OfferingRow;
  slot: SlotRow;
}

/** A checkout takes its seats under the slot's lock, so `booked` stays as read. */
export async function lockSlot(tx: Transaction, id: string): Promise<LockedSlot> {
  const offering = await lockOffering(tx, (await findById(tx, slots, id)).offeringId);
  return { offering, slot: onlyRow(await tx.select().from(slots).where(eq(slots.id, id)).for('no key update')) };
}

async function lockOwnSlot(tx: Transaction, partner: Viewer, id: string): Promise<LockedSlot> {
  const locked = await lockSlot(tx, id);
  permit(locked.offering.partnerId === partner.partnerId);
  return locked;
}

const slotsOf = (tx: Transaction, offeringId: string) =>
  tx
    .select()
    .from(slots)
    .where(and(eq(slots.offeringId, offeringId), eq(slots.removed, false)));

export const lockSlotsOf = (tx: Transaction, offeringId: string): Promise<SlotRow[]> =>
  slotsOf(tx, offeringId).orderBy(slots.id).for('no key update');

export const sameDates = (one: SlotDates, other: SlotDates): boolean =>
  one.startDate === other.startDate && one.endDate === other.endDate;

const overlap = (one: SlotDates, other: SlotDates): boolean =>
  one.startDate <= other.endDate && other.startDate <= one.endDate;

/** A day has one price and one quota, so seasons never share one. */
function refuseBadSeasons(seasons: SlotDates[]): void {
  if (seasons.some(({ startDate, endDate }) => daysBetween(startDate, endDate) >= MAX_SEASON_DAYS))
    throw invalidField('endDate', `A season lasts at most ${MAX_SEASON_DAYS} days`);
  if (seasons.some((season, index) => seasons.slice(0, index).some((other) => overlap(season, other))))
    throw new Refusal('dates_taken');
}

export async function addSlots(tx: Transaction, offering: OfferingRow, added: NewSlot[]): Promise<void> {
  if (added.length === 0) return;
  const { id: offeringId, daily } = offering;
  if (daily) refuseBadSeasons([...(await slotsOf(tx, offeringId)), ...added]);
  const daysVersion = daily ? 0 : null;
  const saved = await tx
    .insert(slots)
    .values(added.map((slot) => ({ ...slot, offeringId, daysVersion, salesCloseAt: slotClosesAt(offering, slot) })))
    .returning();
  if (daily) for (const slot of saved) await arrangeDays(tx, slot);
  await relist(tx, offeringId);
}

async function saveSlot(tx: Transaction, { offering, slot }: LockedSlot, changes: Partial<SlotRow>): Promise<void> {
  const salesCloseAt = slotClosesAt(offering, { ...slot, ...changes });
  const saved = onlyRow(
    await tx
      .update(slots)
      .set({ ...changes, salesCloseAt })
      .where(eq(slots.id, slot.id))
      .returning(),
  );
  if ((saved.daysVersion ?? slot.daysVersion) !== null) await arrangeDays(tx, saved);
}

async function showChanged(tx: Transaction, { offering, slot }: LockedSlot): Promise<Slot> {
  await relist(tx, offering.id);
  return found((await readOwnOffering(tx, offering.id)).slots.filter(({ id }) => id === slot.id));
}

/** Saves changes to a locked slot and shows them in the catalog. The caller sees to the orders of one that moves. */
export async function changeSlot(tx: Transaction, locked: LockedSlot, changes: Partial<SlotRow>): Promise<Slot> {
  const { offering, slot } = locked;
  const after = { ...slot, ...changes };
  if (after.endDate < after.startDate) throw invalidField('endDate', fieldProblems.date_order);
  if (after.quota < slot.booked) throw new Refusal('quota_below_booked', { booked: slot.booked });
  if (!sameDates(slot, after)) {
    if (after.endDate < dayInRiyadh(tx.now)) throw invalidField('endDate', 'These dates have passed');
    if (after.startDate !== slot.startDate && after.startDate < dayInRiyadh(tx.now))
      throw invalidField('startDate', 'This day has passed');
    const others = (await slotsOf(tx, offering.id)).filter(({ id }) => id !== slot.id);
    if (offering.daily) refuseBadSeasons([...others, after]);
    if (others.some((other) => sameDates(other, after))) throw new Refusal('dates_taken');
  }
  await saveSlot(tx, locked, changes);
  return showChanged(tx, locked);
}

/** Turns the slots of a locked offering into seasons, or back, as its `daily` now says. */
export async function recastSlots(tx: Transaction, offering: OfferingRow): Promise<void> {
  const all = await lockSlotsOf(tx, offering.id);
  if (all.some(({ booked }) => booked > 0)) throw new Refusal('dates_frozen');
  if (offering.daily) refuseBadSeasons(all);
  for (const slot of all) await saveSlot(tx, { offering, slot }, { daysVersion: offering.daily ? 0 : null });
}

export function updateSlot(
  { transact }: Services,
  partner: Viewer,
  { id, ...changes }: Parsed<'updateSlot'>,
): Promise<Slot> {
  return transact(async (tx) => {
    const locked = await lockOwnSlot(tx, partner, id);
    const { offering, slot } = locked;
    const after = { ...slot, ...changes };
    // A season may grow or shrink around its booked days.
    const isFrozen = slot.booked > 0 && !offering.daily && after.startDate <= after.endDate;
    if (isFrozen && !sameDates(slot, after)) throw new Refusal('dates_frozen');
    return changeSlot(tx, locked, changes);
  });
}

export function setSeasonDays(
  { transact }: Services,
  partner: Viewer,
  { id, ...days }: Parsed<'setSeasonDays'>,
): Promise<Slot> {
  return transact(async (tx) => {
    const locked = await lockOwnSlot(tx, partner, id);
    const { startDate, endDate, quota } = locked.slot;
    if (!locked.offering.daily) throw invalidField('id', 'Only a daily offering has seasons');
    if (days.from < startDate || days.to > endDate)
      throw invalidField(days.from < startDate ? 'from' : 'to', `The season runs from ${startDate} to ${endDate}`);
    if ((days.quota ?? 0) > quota) throw invalidField('quota', `Cannot be above the season's quota of ${quota}`);
    await changeDays(tx, locked.slot, days);
    return showChanged(tx, locked);
  });
}

export function deleteSlot({ transact }: Services, partner: Viewer, { id }: Parsed<'deleteSlot'>): Promise<void> {
  return transact(async (tx) => {
    const locked = await lockOwnSlot(tx, partner, id);
    if (locked.slot.booked > 0) throw new Refusal('dates_frozen');
    await saveSlot(tx, locked, { closed: true, removed: true });
    await relist(tx, locked.offering.id);
  });
}
