import { and, eq, inArray } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { documents, sharedDocuments } from '@sesafar/database';
import { HOUR_MS, isActive, stillGoing } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, permit } from '../../http/records';
import { countUse, type RateLimit } from '../../rate-limit';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { partnerOf, requireReader } from '../orders/audience';
import { lockOrder, pilgrimNameOf } from '../orders/load-order';
import { orderPage } from '../orders/pages';
import { isCopyOf, listSharedDocuments } from './read-copies';

// Each one notifies the partner.
const SENDINGS: RateLimit = { name: 'document_copies', times: 60, perMs: HOUR_MS };

export async function shareDocuments(
  services: Services,
  owner: Viewer,
  { id, documentIds }: Parsed<'shareDocuments'>,
): Promise<Answer<'shareDocuments'>> {
  await services.transact(async (tx) => {
    // Before the order's lock, as a replacement takes them. It then waits, and its new version is not shared.
    const own = and(inArray(documents.id, documentIds), eq(documents.userId, owner.id));
    const chosen = await tx.select().from(documents).where(own).for('key share');
    const order = await lockOrder(tx, id);
    await requireReader(tx, owner, order);
    if (chosen.length < new Set(documentIds).size) {
      permit((await tx.$count(documents, inArray(documents.id, documentIds))) === chosen.length);
      throw new Refusal('document_replaced');
    }
    if (!isActive(order.status)) throw new Refusal('invalid_transition', { status: order.status });
    const going = stillGoing(order).map(({ travellerId }) => travellerId);
    if (!chosen.every(({ travellerId }) => going.includes(travellerId)))
      throw invalidField('documentIds', 'Choose documents of those who travel on this order');

    await countUse(tx, SENDINGS, owner.id);
    const sent = { orderId: id, ownerId: owner.id, sharedAt: tx.now };
    const { rowCount } = await tx
      .insert(sharedDocuments)
      .values(chosen.map(({ id: documentId, travellerId, type }) => ({ ...sent, documentId, travellerId, type })))
      .onConflictDoNothing();
    if (!rowCount) return;
    notify(tx, {
      userIds: partnerOf(order),
      target: orderPage(order),
      text: ({ copies }) => copies.sent(pilgrimNameOf(order), order.code),
    });
    markStale(tx, partnerOf(order), 'sharedDocuments');
  });
  return listSharedDocuments(services, owner, { id });
}

/** Whatever has become of the order, or of the family link by which the owner saw it. */
export function takeBackDocument(
  { transact }: Services,
  owner: Viewer,
  which: Parsed<'takeBackDocument'>,
): Promise<void> {
  return transact(async (tx) => {
    permit((await findById(tx, documents, which.documentId)).userId === owner.id);
    const order = await lockOrder(tx, which.id);
    const { rowCount } = await tx.update(sharedDocuments).set({ documentId: null }).where(isCopyOf(which));
    if (rowCount) markStale(tx, partnerOf(order), 'sharedDocuments');
  });
}
