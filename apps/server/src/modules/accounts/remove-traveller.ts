import { eq } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { documents, orders, orderTravellers, travellers } from '@sesafar/database';
import { isActive } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { removeDocument } from '../documents/documents';
import { lockTraveller } from '../people/travellers';

export function removeTraveller(
  { transact }: Services,
  viewer: Viewer,
  { id }: Parsed<'removeTraveller'>,
): Promise<void> {
  return transact(async (tx) => {
    const traveller = await lockTraveller(tx, id);
    permit(traveller.userId === viewer.id);
    if (id === viewer.id) throw invalidField('id', 'This is you. Delete the account instead');

    const trips = await tx
      .select({ id: orders.id, status: orders.status })
      .from(orderTravellers)
      .innerJoin(orders, eq(orders.id, orderTravellers.orderId))
      .where(eq(orderTravellers.travellerId, id));
    const active = trips.find(({ status }) => isActive(status));
    if (active) throw new Refusal('traveller_in_use', { orderId: active.id });

    for (const document of await tx.select().from(documents).where(eq(documents.travellerId, id)))
      await removeDocument(tx, document);
    // Past orders and their receipts go on naming who travelled.
    const name = trips.length > 0 ? traveller.name : '';
    await tx
      .update(travellers)
      .set({ name, birthDate: null, gender: null, kinship: '', removedAt: tx.now })
      .where(eq(travellers.id, id));
    markStale(tx, [viewer.id], ['listTravellers', 'prepareCheckout']);
  });
}
