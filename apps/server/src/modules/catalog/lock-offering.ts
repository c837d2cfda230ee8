import { eq } from 'drizzle-orm';
import { offerings } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Transaction } from '../../transaction';
import type { OfferingRow } from './relist';

/** Makes the changes to an offering, its slots and its reviews take turns. It is taken before a slot's lock. */
export async function lockOffering(tx: Transaction, id: string): Promise<OfferingRow> {
  return found(await tx.select().from(offerings).where(eq(offerings.id, id)).for('no key update'));
}

export async function lockOwnOffering(tx: Transaction, partner: Viewer, id: string): Promise<OfferingRow> {
  const offering = await lockOffering(tx, id);
  permit(offering.partnerId === partner.partnerId);
  return offering;
}
