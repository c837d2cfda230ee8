import { eq } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { documents, notifications, travellers } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { documentsPage, removeDocument } from '../documents/documents';
import { withdrawNotifications } from '../notifications/inbox';
import { activeOrdersOf, keepOnlyBookedName } from '../orders/booked-travellers';
import { lockTraveller } from '../people/travellers';

export function removeTraveller(
  { transactOnce }: Services,
  viewer: Viewer,
  { id }: Parsed<'removeTraveller'>,
): Promise<unknown> {
  return transactOnce(async (tx) => {
    const traveller = await lockTraveller(tx, id);
    permit(traveller.userId === viewer.id);
    if (id === viewer.id) throw invalidField('id', 'This is you. Delete the account instead');

    const [active] = await activeOrdersOf(tx, traveller);
    if (active) throw new Refusal('traveller_in_use', { orderId: active.id });

    for (const document of await tx.select().from(documents).where(eq(documents.travellerId, id)))
      await removeDocument(tx, document);
    await tx
      .update(travellers)
      .set({ name: '', birthDate: null, gender: null, kinship: '', removedAt: tx.now })
      .where(eq(travellers.id, id));
    await keepOnlyBookedName(tx, id);
    await withdrawNotifications(tx, viewer.id, eq(notifications.target, documentsPage(traveller)));
  });
}
