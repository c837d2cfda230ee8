import { eq } from 'drizzle-orm';
import { fieldProblems, invalidField, Refusal, type NewSlot, type Parsed, type Slot } from '@sesafar/contract';
import { onlyRow, slots } from '@sesafar/database';
import { salesCloseAt } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { lockOwnOffering } from './lock-offering';
import { readOwnOffering } from './read-offering';
import { relist, type OfferingRow } from './relist';

export async function addSlots(tx: Transaction, { id, category }: OfferingRow, added: NewSlot[]): Promise<void> {
  if (added.length === 0) return;
  await tx
    .insert(slots)
    .values(added.map((slot) => ({ ...slot, offeringId: id, salesCloseAt: salesCloseAt(category, slot) })));
  await relist(tx, id);
}

export function updateSlot(
  { transact }: Services,
  partner: Viewer,
  { id, ...changes }: Parsed<'updateSlot'>,
): Promise<Slot> {
  return transact(async (tx) => {
    const { offeringId } = found(await tx.select().from(slots).where(eq(slots.id, id)));
    const { category } = await lockOwnOffering(tx, partner, offeringId);
    // A checkout takes its seats under this lock, so `booked` stays as read.
    const before = found(await tx.select().from(slots).where(eq(slots.id, id)).for('no key update'));
    const { startDate, endDate, quota, booked } = { ...before, ...changes };
    if (endDate < startDate) throw invalidField('endDate', fieldProblems.date_order);
    if (quota < booked) throw new Refusal('quota_below_booked', { booked });
    if (booked > 0 && (startDate !== before.startDate || endDate !== before.endDate)) throw new Refusal('dates_frozen');

    await tx
      .update(slots)
      .set({ ...changes, salesCloseAt: salesCloseAt(category, { startDate, endDate }) })
      .where(eq(slots.id, id));
    await relist(tx, offeringId);
    return onlyRow((await readOwnOffering(tx, offeringId)).slots.filter((slot) => slot.id === id));
  });
}
