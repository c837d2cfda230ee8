import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { plainSaleTerms, Refusal, type OfferingDetails, type Parsed } from '@sesafar/contract';
import { offerings, onlyRow, partners } from '@sesafar/database';
import { categoryUnits } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { addSlots, lockSlotsOf, recastSlots } from './edit-slots';
import { lockOwnOffering } from './lock-offering';
import { arrangePhotos, distanceToMosque, refuseIfOfAnotherCategory } from './offering-columns';
import { readOwnOffering, type OfferingView } from './read-offering';
import { relist, type OfferingRow } from './relist';
import { fitSaleTerms } from './sale-terms';
import { copyTerms } from './terms';

export async function createOffering(
  { transact, transactOnce }: Services,
  partner: Viewer,
  { slots, ...details }: Parsed<'createOffering'>,
): Promise<OfferingView> {
  const { id } = await transactOnce(async (tx) => {
    permit(partner.partnerId);
    const { id: partnerId, category } = await findById(tx, partners, partner.partnerId);
    refuseIfOfAnotherCategory(category, details);
    const draft = {
      ...details,
      ...fitSaleTerms({ ...plainSaleTerms, facts: {}, ...details, category }),
      ...(await arrangePhotos(tx, partner, { photos: [], placeholders: [] }, details.photos)),
      partnerId,
      category,
      unit: details.unit ?? categoryUnits[category][0],
      distanceMetres: distanceToMosque(details),
      createdAt: tx.now,
    };
    const offering = onlyRow(await tx.insert(offerings).values(draft).returning());
    await addSlots(tx, offering, slots);
    return offering;
  });
  return transact((tx) => readOwnOffering(tx, id));
}

/** Saves changes to a locked offering, and shows them in the catalog. */
export async function changeOffering(
  tx: Transaction,
  id: string,
  changes: Partial<OfferingRow>,
): Promise<OfferingView> {
  await tx.update(offerings).set(changes).where(eq(offerings.id, id));
  await copyTerms(tx, id);
  await relist(tx, id);
  return readOwnOffering(tx, id);
}

/** As stored: JSON has no `undefined`, and an unset position is null. */
const stored = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

/** Refuses to overwrite a field that someone else has changed since the editor saw it. */
function refuseIfEdited(now: OfferingRow, wanted: Partial<OfferingDetails>, seen: Partial<OfferingDetails> = {}): void {
  const fields = (Object.keys(seen) as (keyof OfferingDetails)[]).filter(
    (field) => field in wanted && ![seen, wanted].some((each) => isDeepStrictEqual(stored(each[field]), now[field])),
  );
  if (fields.length > 0) throw new Refusal('edited_meanwhile', { fields });
}

export function updateOffering(
  { transact }: Services,
  partner: Viewer,
  { id, seen, ...details }: Parsed<'updateOffering'>,
): Promise<OfferingView> {
  return transact(async (tx) => {
    const before = await lockOwnOffering(tx, partner, id);
    refuseIfOfAnotherCategory(before.category, details);
    refuseIfEdited(before, details, seen);
    const after = { ...before, ...details };
    const fitted = fitSaleTerms(after);
    if (after.daily !== before.daily) await recastSlots(tx, after);
    const gallery = await arrangePhotos(tx, partner, before, details.photos);
    return changeOffering(tx, id, {
      ...details,
      ...gallery,
      ...fitted,
      distanceMetres: distanceToMosque(after),
    });
  });
}

export function refuseIfTakenDown(reason: string | null | undefined): void {
  if (reason) throw new Refusal('offering_taken_down', { reason });
}

export function publishOffering(
  { transact }: Services,
  partner: Viewer,
  { id }: Parsed<'publishOffering'>,
): Promise<OfferingView> {
  return transact(async (tx) => {
    const { publishedAt, takedownReason } = await lockOwnOffering(tx, partner, id);
    refuseIfTakenDown(takedownReason);
    // A seat that came back meanwhile would find no listing to mark as stale.
    await lockSlotsOf(tx, id);
    return changeOffering(tx, id, { status: 'published', publishedAt: publishedAt ?? tx.now });
  });
}

export function archiveOffering(
  { transact }: Services,
  partner: Viewer,
  { id }: Parsed<'archiveOffering'>,
): Promise<OfferingView> {
  return transact(async (tx) => {
    await lockOwnOffering(tx, partner, id);
    return changeOffering(tx, id, { status: 'archived' });
  });
}
