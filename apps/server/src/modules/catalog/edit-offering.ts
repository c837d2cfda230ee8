import { eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { offerings, onlyRow, partners } from '@sesafar/database';
import { categoryUnits } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { addSlots } from './edit-slots';
import { lockOwnOffering } from './lock-offering';
import { arrangePhotos, distanceToMosque, refuseIfOfAnotherCategory } from './offering-columns';
import { readOwnOffering, type OfferingView } from './read-offering';
import { relist, type OfferingRow } from './relist';
import { copyTerms } from './terms';

export async function createOffering(
  { transact, transactOnce }: Services,
  partner: Viewer,
  { slots, ...details }: Parsed<'createOffering'>,
): Promise<OfferingView> {
  const { id } = await transactOnce(async (tx) => {
    const { id: partnerId, category } = onlyRow(
      await tx.select().from(partners).where(eq(partners.userId, partner.id)),
    );
    refuseIfOfAnotherCategory(category, details);
    const draft = {
      ...details,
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

export function updateOffering(
  { transact }: Services,
  partner: Viewer,
  { id, ...details }: Parsed<'updateOffering'>,
): Promise<OfferingView> {
  return transact(async (tx) => {
    const before = await lockOwnOffering(tx, partner, id);
    refuseIfOfAnotherCategory(before.category, details);
    const gallery = await arrangePhotos(tx, partner, before, details.photos);
    return changeOffering(tx, id, {
      ...details,
      ...gallery,
      distanceMetres: distanceToMosque({ ...before, ...details }),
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
